import { screen } from '@testing-library/react-native';
import { StorageError } from '../../src/utils/errors';
import { buildDocument, buildExportSettings, buildExportText, buildUuid } from '../backupFactories';
import { buildNote, buildPhoto, buildProperty, NOW, PROPERTY_IDS } from '../factories';
import { createFakeApiKeyStorage } from '../fakes/services';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { loadRecords } from '../support/storedRecords';

const PHOTOS = [101, 102].map((index) => buildPhoto({ id: buildUuid(index) }));
const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));

async function exportNotebook() {
  await openTab('Settings');
  await pressButton(/^Export all data/);
}

function getSharedTexts(services) {
  return services.sharing.shareFile.mock.calls.map(([file]) => file.text);
}

async function chooseFiles(services, texts) {
  services.documentPicker.pickDocuments.mockResolvedValue(texts.map((text) => buildDocument(text)));
  await openTab('Settings');
  await pressButton(/^Import data/);
  await pressButton('Choose files');
}

/** Without an API key the new install fetches nothing, so its public data comes from the files. */
async function importIntoFreshInstall(texts) {
  screen.unmount();
  const { services } = await renderApp({ apiKeyStorage: createFakeApiKeyStorage(null) });
  await chooseFiles(services, texts);
  await pressButton('Import');
  return services;
}

it('restores every record and photo file from an export on a fresh install', async () => {
  const { services } = await renderApp({
    properties: [
      buildProperty({ rating: 4, checklist: { daylight: 'good', noise: 'concern' } }),
      buildProperty({ id: PROPERTY_IDS[1], name: '𠮷田 "Tower" \\ 🏢', status: 'archived' }),
    ],
    notes: [buildNote({ text: '南向き\r\nBright' })],
    photos: PHOTOS,
    settings: buildExportSettings({ compareIds: [PROPERTY_IDS[0]] }),
  });
  await services.photoFiles.writeBase64(PHOTOS[0].fileName, EVERY_BYTE.toString('base64'));
  const expectedRecords = await loadRecords(services);

  await exportNotebook();
  const restored = await importIntoFreshInstall(getSharedTexts(services));

  expect(await loadRecords(restored)).toEqual(expectedRecords);
  expect(restored.photoFiles.files).toEqual(services.photoFiles.files);
});

describe('export', () => {
  it('never contains the API key', async () => {
    const apiKeyStorage = createFakeApiKeyStorage('secret-ministry-key');
    const { services } = await renderApp({ properties: [buildProperty()], apiKeyStorage });

    await exportNotebook();

    expect(getSharedTexts(services)).toEqual([expect.not.stringContaining('secret-ministry-key')]);
  });

  it('carries the disclaimer and the source credit', async () => {
    const { services } = await renderApp();

    await exportNotebook();

    const notices = JSON.parse(getSharedTexts(services)[0]).notices.join('\n');
    expect(notices).toMatch(/for reference only[^]*出典：国土交通省/);
  });

  it('shows its date in Settings', async () => {
    await renderApp();

    await exportNotebook();

    expect(screen.getByText(/^Last export: 1[45] Aug 2026$/)).toBeOnTheScreen();
  });

  it('has no date when the share sheet is cancelled', async () => {
    const { services } = await renderApp();
    services.sharing.shareFile.mockResolvedValue('cancelled');

    await exportNotebook();

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    const { services } = await renderApp();
    services.sharing.shareFile.mockRejectedValue(new StorageError('diskFull', 'ENOSPC'));

    await exportNotebook();

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('succeeds and reports a photo whose file is missing', async () => {
    const { services } = await renderApp({ properties: [buildProperty()], photos: PHOTOS });
    await services.photoFiles.deleteFile(PHOTOS[1].fileName);

    await exportNotebook();

    expect(screen.getByText('Your data was exported')).toBeOnTheScreen();
    expect(screen.getByText(/^1 photo was left out/)).toBeOnTheScreen();
  });
});

describe('an export above 40 MB', () => {
  async function startLargeExport() {
    const { services } = await renderApp({ properties: [buildProperty()], photos: PHOTOS, settings: {} });
    for (const { id, fileName } of PHOTOS) {
      await services.photoFiles.writeBase64(fileName, Buffer.alloc(16_000_000, id).toString('base64'));
    }
    await exportNotebook();
    return services;
  }

  it('gets its date only when every part was shared', async () => {
    const services = await startLargeExport();

    await pressButton(/^Part 1 of 2/);
    expect((await loadRecords(services)).settings.lastExportedAt).toBeNull();

    await pressButton(/^Part 2 of 2/);
    expect((await loadRecords(services)).settings.lastExportedAt).toBe(NOW);
  });

  it('restores every photo from its parts in any order', async () => {
    const services = await startLargeExport();
    await pressButton(/^Part 2 of 2/);
    await pressButton(/^Part 1 of 2/);

    const restored = await importIntoFreshInstall(getSharedTexts(services));

    const isRestored = ({ fileName }) =>
      restored.photoFiles.files.get(fileName) === services.photoFiles.files.get(fileName);
    expect(PHOTOS.map(isRestored)).toEqual([true, true]);
  });
});

describe('import', () => {
  it('previews the counts before it writes anything', async () => {
    const { services } = await renderApp();

    await chooseFiles(services, [buildExportText()]);

    expect(screen.getAllByText('1 new')).toHaveLength(3);
    expect((await loadRecords(services)).properties).toEqual([]);
  });

  it('names the missing parts', async () => {
    const { services } = await renderApp();

    await chooseFiles(services, [buildExportText({ partNumber: 2, partCount: 3 })]);

    expect(screen.getByText('Parts 1, 3 of 3 are not among these files')).toBeOnTheScreen();
  });

  it('lists the imported property beside the existing one', async () => {
    const { services } = await renderApp({
      properties: [buildProperty({ id: PROPERTY_IDS[1], name: 'Existing' })],
    });
    await chooseFiles(services, [buildExportText()]);

    await pressButton('Import');
    await pressButton('View properties');

    expect(screen.getByText('パークサイド木場')).toBeOnTheScreen();
    expect(screen.getByText('Existing')).toBeOnTheScreen();
  });

  it('keeps a property that was edited after the export', async () => {
    const edited = buildProperty({ name: 'Renamed', updatedAt: '2026-08-15T04:00:00.000Z' });
    const { services } = await renderApp({ properties: [edited] });
    await chooseFiles(services, [buildExportText()]);

    await pressButton('Import');

    expect(screen.getByText('0 properties, 1 note, 1 photo added or updated.')).toBeOnTheScreen();
    expect((await loadRecords(services)).properties).toEqual([edited]);
  });

  it.each([
    ['an empty file', '', /^It is empty/],
    ['another kind of file', 'name,price', /^It is not a Sumikurabe export/],
    ['a truncated file', buildExportText().slice(0, 300), /^It is cut off/],
    ['a newer version', buildExportText({ formatVersion: 2 }), /newer version of Sumikurabe/],
    [
      'an invalid record',
      buildExportText({ notes: [buildNote({ id: '../x' })] }),
      /^Note no\. 1 in it is damaged/,
    ],
  ])('names the cause and imports no file when one is %s', async (_variant, text, expectedMessage) => {
    const { services } = await renderApp();

    await chooseFiles(services, [buildExportText(), text]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await loadRecords(services)).properties).toEqual([]);
  });

  it('returns to the start when the picker is cancelled', async () => {
    const { services } = await renderApp();

    await chooseFiles(services, []);

    expect(screen.getByText('Restore from an export')).toBeOnTheScreen();
  });

  it('can be repeated after the disk was full', async () => {
    const { services } = await renderApp();
    await chooseFiles(services, [buildExportText()]);
    jest
      .spyOn(services.photoFiles, 'writeBase64')
      .mockRejectedValueOnce(new StorageError('diskFull', 'ENOSPC'));

    await pressButton('Import');
    expect(screen.getByRole('alert', { name: /out of storage/ })).toBeOnTheScreen();

    await pressButton('Import');
    expect(screen.getByText('Import complete')).toBeOnTheScreen();
  });
});
