import { buildExportText, buildUuid } from '../../backupFactories';
import { buildPhoto } from '../../factories';
import { openSettingsRow, uploadFiles } from '../support/journeySteps';

async function chooseFiles(preview, textsByFileName) {
  await openSettingsRow(preview, 'backup.import.title');
  const files = Object.entries(textsByFileName).map(([name, text]) => ({
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  }));
  await uploadFiles(preview.page, files, () => preview.pressButton(preview.t('backup.import.choose')));
}

async function importFile(preview, text) {
  await chooseFiles(preview, { 'export.json': text });
  await preview.pressButton(preview.t('backup.import.confirm'));
}

/** Two 16 MB photos: within the import limit as one file, above the export limit. */
function buildLargeExportText() {
  const base64 = Buffer.alloc(16_000_000).toString('base64');
  return buildExportText({
    photos: [101, 102].map((index) => ({ ...buildPhoto({ id: buildUuid(index) }), base64 })),
  });
}

const PART_TEXT = buildExportText({
  partCount: 3,
  photos: [{ ...buildPhoto(), base64: null }],
  unreadableRecords: [{}, {}],
});

export const states = [
  { name: 'import-intro', steps: (preview) => openSettingsRow(preview, 'backup.import.title') },
  {
    name: 'import-checking',
    steps: async (preview) => {
      await preview.page.evaluate(() => void (File.prototype.text = () => new Promise(() => {})));
      await chooseFiles(preview, { 'part-1.json': PART_TEXT, 'part-2.json': PART_TEXT });
    },
  },
  { name: 'import-preview', steps: (preview) => chooseFiles(preview, { 'export.json': buildExportText() }) },
  {
    name: 'import-missing-parts',
    scenario: 'populated',
    height: 1000,
    steps: (preview) => chooseFiles(preview, { 'part-1.json': PART_TEXT }),
  },
  {
    name: 'import-refused',
    steps: (preview) =>
      chooseFiles(preview, {
        'sumikurabe-2026-08-15-1200-part-1-of-2.json': PART_TEXT.slice(0, 200),
        'sumikurabe-2027-03-01-0930.json': buildExportText({ formatVersion: 2 }),
        '物件リスト.csv': 'name,price',
      }),
  },
  {
    name: 'import-disk-full',
    scenario: 'disk-full',
    steps: (preview) => importFile(preview, buildExportText()),
  },
  { name: 'import-done', steps: (preview) => importFile(preview, buildExportText()) },
  { name: 'import-done-partly', steps: (preview) => importFile(preview, PART_TEXT) },
  {
    name: 'export-omitted-photos',
    scenario: 'populated,missing-photos',
    steps: (preview) => openSettingsRow(preview, 'backup.export.title'),
  },
  {
    name: 'export-parts',
    steps: async (preview) => {
      const { pressButton, findText, t } = preview;
      await importFile(preview, buildLargeExportText());
      await pressButton(t('backup.import.viewProperties'));
      await openSettingsRow(preview, 'backup.export.title');
      await pressButton(new RegExp(t('backup.export.part', { partNumber: 1, partCount: 2 })));
      await findText(new RegExp(`^${t('backup.export.partShared')}$`)).waitFor();
    },
  },
];
