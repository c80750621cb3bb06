import { readFile } from 'node:fs/promises';
import { SCORE_AXES } from '../../../src/types/score.types';

/** Imports the next sample listing from the clipboard and ends on its Detail screen. */
export async function importListing({ page, pressButton, findByRole }) {
  if (await page.getByRole('button', { name: 'Add a property' }).isVisible())
    await pressButton('Add a property');
  await pressButton(/^Paste URL/);
  await pressButton('Fetch');
  await pressButton('Save');
  await findByRole('heading', 'Scores').waitFor();
}

export async function openSettingsRow({ openTab, pressButton, t }, titleKey) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${t(titleKey)}`));
}

/** Clicks the left end of the slider on the open Settings screen. */
export function setWeightToZero({ page }, axis) {
  return page.getByTestId(`weight-slider-${axis}`).click({ position: { x: 4, y: 22 }, delay: 100 });
}

export async function setEveryWeightToZero(preview) {
  await preview.openTab('Settings');
  for (const axis of SCORE_AXES) await setWeightToZero(preview, axis);
}

export async function downloadFile(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function uploadFiles(page, files, openChooser) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(files);
}

export function exportNotebook(preview) {
  return downloadFile(preview.page, () => openSettingsRow(preview, 'backup.export.title'));
}

export async function importNotebook(preview, file) {
  const { page, pressButton } = preview;
  await openSettingsRow(preview, 'backup.import.title');
  await uploadFiles(page, [{ ...file, mimeType: 'application/json' }], () => pressButton('Choose files'));
  await pressButton('Import');
  await pressButton('View properties');
}
