import { readFile } from 'node:fs/promises';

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
