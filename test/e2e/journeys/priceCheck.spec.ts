import { createSampleSalesBody } from '../../../dev/standIns/sampleSales';
import { importListing } from '../support/journeySteps';
import { expect, test } from '../support/preview';

const TODAY = new Date('2026-08-15T03:00:00Z');
const SAMPLE_UNIT_PRICE_YEN = 74_800_000 / 70;

/** The specification's rule on the raw sample rows, without the app's code. */
function calculateExpectedMarket() {
  const rows = [2024, 2025, 2026].flatMap((year) => JSON.parse(createSampleSalesBody('13108', year)).data);
  const unitPrices = rows
    .filter(
      (row) => row.Type === '中古マンション等' && row.PriceCategory === '成約価格情報' && row.Remarks === '',
    )
    .filter((row) => row.Period >= '2024年第2四半期' && row.Period <= '2026年第1四半期')
    .filter((row) => Math.abs(parseInt(row.BuildingYear, 10) - 2005) <= 10)
    .map((row) => row.TradePrice / row.Area)
    .sort((first, second) => first - second);
  const middle = (unitPrices.length - 1) / 2;
  const median = Math.round((unitPrices[Math.floor(middle)] + unitPrices[Math.ceil(middle)]) / 2);
  const valueScore = Math.round(50 - ((SAMPLE_UNIT_PRICE_YEN - median) / median) * 250);
  return { median, saleCount: unitPrices.length, valueScore };
}

test('a pasted listing gets its median, count and value score', async ({ preview }) => {
  const { page, findText, findByRole } = preview;
  const { median, saleCount, valueScore } = calculateExpectedMarket();
  await page.clock.setSystemTime(TODAY);
  await preview.openScenario();

  await importListing(preview);

  await expect(findText(`median of ¥${median.toLocaleString('en-US')}/m²`)).toBeVisible();
  await expect(findByRole('button', `See all ${saleCount} sales`)).toBeVisible();
  await expect(findByRole('group', `Value: ${valueScore}`)).toBeVisible();
});

test('a pasted listing gets its zoning and hazards', async ({ preview }) => {
  await preview.openScenario();
  await importListing(preview);

  await expect(preview.findText('Category 1 residential')).toBeVisible();
  await expect(preview.findByRole('group', 'Disaster: 60')).toBeVisible();
});

test('the notebook survives a reload', async ({ preview }) => {
  await preview.openScenario();
  await importListing(preview);

  await preview.openScenario();

  await expect(preview.findByRole('button', /パークサイド木場/)).toBeVisible();
});
