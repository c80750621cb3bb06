import Papa from 'papaparse';
import { downloadFile, openSettingsRow } from '../support/journeySteps';
import { expect, test } from '../support/preview';

async function setLoan(preview) {
  await openSettingsRow(preview, 'settings.loan.title');
  await preview.fillField('Interest rate', '0');
  await preview.fillField('Term', '25');
  await preview.fillField('Down payment', '25');
  await preview.pressButton('Save');
}

async function fillChecklist({ pressButton, findByRole, chooseOption }) {
  await pressButton(/^Viewing checklist/);
  await findByRole('checkbox', 'Noise: concern').click();
  await chooseOption('3 of 5');
  await pressButton('Done');
}

async function recordPriceCut({ pressButton, findText }) {
  await pressButton('Check listing again');
  await pressButton('Update 2 fields');
  await findText('Updated from the listing').waitFor();
}

test('a loan, a checklist and a price cut reach Compare and the CSV', async ({ preview }) => {
  const { page, openTab, pressButton, findByRole } = preview;
  await preview.openScenario('populated,listing-price-cut');
  await setLoan(preview);
  await openTab('Properties');
  await preview.openDetail();
  await fillChecklist(preview);
  await recordPriceCut(preview);
  await pressButton('See in Compare');

  // ¥71,800,000 × 75% over 300 months is ¥179,500, plus fees of ¥15,000 and ¥16,500.
  await expect(findByRole('img', /^Monthly total, パークサイド木場: ¥211,000/)).toBeVisible();
  await expect(findByRole('img', /^Viewing concerns, パークサイド木場: 2/)).toBeVisible();
  await expect(findByRole('img', /^Asking price, パークサイド木場: ¥71,800,000/)).toBeVisible();

  await pressButton('Share comparison');
  const { buffer } = await downloadFile(page, () => pressButton('Export CSV'));
  const rows = Papa.parse(buffer.toString('utf8')).data;
  const columnIndex = rows[0].indexOf('パークサイド木場');
  expect(Object.fromEntries(rows.map((row) => [row[0], row[columnIndex]]))).toMatchObject({
    'Asking price': '71800000',
    'Monthly total': '211000',
    'Viewing concerns': '2',
    'My rating': '3',
  });
});
