import sharp from 'sharp';
import {
  exportNotebook,
  importListing,
  importNotebook,
  setWeightToZero,
  uploadFiles,
} from '../support/journeySteps';
import { expect, test } from '../support/preview';

const NOTE_TEXT = '南向きで明るい。給湯器は要交換。';

async function addNote({ pressButton, fillField }) {
  await pressButton('Add note');
  await fillField('Note', NOTE_TEXT);
  await pressButton('Save');
}

async function addPhotos({ page, pressButton, findByRole, t }) {
  const buffer = await sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await pressButton('Add photo');
  await uploadFiles(page, [{ name: 'room.png', mimeType: 'image/png', buffer }], () =>
    pressButton(/^Choose from library/),
  );
  await findByRole('button', t('photos.label', { number: 1 })).waitFor();
  await pressButton('Add photo');
  await pressButton(/^Take photo/);
  await findByRole('button', t('photos.label', { number: 2 })).waitFor();
}

async function readComparison({ page, openTab, findByRole }) {
  await openTab('Compare');
  await findByRole('switch', 'Differences only').waitFor();
  return page
    .getByRole('img', { name: /^.+, .+: / })
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel));
}

test('a fresh install shows the same comparison after importing an export', async ({ preview }) => {
  const { page, pressButton, findByRole, findText, t } = preview;
  await preview.openScenario();
  for (let listingIndex = 0; listingIndex < 3; listingIndex++) {
    await importListing(preview);
    if (listingIndex === 0) {
      await addNote(preview);
      await addPhotos(preview);
    }
    await pressButton('Add to compare');
    await pressButton('Back');
  }
  await expect(page.getByText('Checking…')).toHaveCount(0);
  const equallyWeightedComparison = await readComparison(preview);

  await preview.openTab('Settings');
  await setWeightToZero(preview, 'value');
  await findText('Not counted').waitFor();
  const exportedComparison = await readComparison(preview);
  expect(exportedComparison).not.toEqual(equallyWeightedComparison);
  const exportFile = await exportNotebook(preview);

  // Each scenario has its own storage. Offline, nothing can come from anywhere but the file.
  await preview.openScenario('offline');
  await expect(findText('No properties yet')).toBeVisible();
  await importNotebook(preview, exportFile);

  expect(await readComparison(preview)).toEqual(exportedComparison);
  await pressButton('Open パークサイド木場');
  await expect(findText(NOTE_TEXT)).toBeVisible();
  await expect(findByRole('button', t('photos.label', { number: 2 }))).toBeVisible();
});
