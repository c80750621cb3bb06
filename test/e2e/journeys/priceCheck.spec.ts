import { createSampleSalesBody } from '../../../dev/standIns/sampleSales';
import { importListing } from '../support/journeySteps';
import { expect, test } from '../support/preview';

const SAMPLE_UNIT_PRICE_YEN = 74_800_000 / 70;

/** The specification's rule on the raw sample rows, without the app's code. */
function calculateExpectedMarket() {
  const currentYear = new Date().getFullYear();
  const bodies = [3, 2, 1, 0].map((yearsAgo) => createSampleSalesBody('13108', currentYear - yearsAgo));
  const rows = bodies.flatMap((body) => (body === null ? [] : JSON.parse(body).data));
  const latestPeriods = [...new Set(rows.map((row) => row.Period))].sort().slice(-8);
  const unitPrices = rows
    .filter(
      (row) => row.Type === '中古マンション等' && row.PriceCategory === '成約価格情報' && row.Remarks === '',
    )
    .filter((row) => latestPeriods.includes(row.Period))
    .filter((row) => Math.abs(parseInt(row.BuildingYear, 10) - 2005) <= 10)
    .map((row) => row.TradePrice / row.Area)
    .sort((first, second) => first - second);
  const middle = (unitPrices.length - 1) / 2;
  const median = Math.round((unitPrices[Math.floor(middle)] + unitPrices[Math.ceil(middle)]) / 2);
  const valueScore = Math.round(50 - ((SAMPLE_UNIT_PRICE_YEN - median) / median) * 250);
  return { median, saleCount: unitPrices.length, valueScore };
}

test('a pasted listing gets its median, count and value score', async ({ preview }) => {
  const { findText, findByRole } = preview;
  const { median, saleCount, valueScore } = calculateExpectedMarket();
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
  await expect(preview.findByRole('group', 'Disaster: 60, partial')).toBeVisible();
});

test('the notebook survives a reload', async ({ preview }) => {
  await preview.openScenario();
  await importListing(preview);

  await preview.openScenario();

  await expect(preview.findByRole('button', /パークサイド木場/)).toBeVisible();
});
