import { buildExportSettings, buildRecords } from '../../../test/backupFactories';
import { buildProperty, NOW, PROPERTY_IDS } from '../../../test/factories';
import { previewImport } from './previewImport';

const EARLIER = '2026-08-01T00:00:00.000Z';

function buildFile({ records = {}, ...overrides } = {}) {
  return {
    exportedAt: NOW,
    partNumber: 1,
    partCount: 1,
    omittedPhotoCount: 0,
    unreadableRecordCount: 0,
    records: buildRecords(records),
    ...overrides,
  };
}

it('counts new, newer and unchanged properties apart', () => {
  const properties = PROPERTY_IDS.map((id) => buildProperty({ id }));
  const existing = buildRecords({
    properties: [properties[0], properties[1], { ...properties[2], updatedAt: EARLIER }],
  });

  const preview = previewImport(existing, [buildFile({ records: { properties: properties.slice(0, 4) } })]);

  expect(preview.properties).toEqual({ addedCount: 1, updatedCount: 1, keptCount: 2 });
});

it('counts a property that two parts repeat once', () => {
  const records = { properties: [buildProperty()] };
  const files = [1, 2].map((partNumber) => buildFile({ records, partNumber, partCount: 2 }));

  expect(previewImport(buildRecords(), files).properties.addedCount).toBe(1);
});

it('names the missing parts', () => {
  const files = [1, 3].map((partNumber) => buildFile({ partNumber, partCount: 4 }));

  expect(previewImport(buildRecords(), files).exports).toEqual([
    { exportedAt: NOW, partCount: 4, missingPartNumbers: [2, 4] },
  ]);
});

it('does not complete one export with a part of another', () => {
  const files = [
    buildFile({ partCount: 2, exportedAt: EARLIER }),
    buildFile({ partNumber: 2, partCount: 2 }),
  ];

  const { exports } = previewImport(buildRecords(), files);

  expect(exports.map(({ missingPartNumbers }) => missingPartNumbers)).toEqual([[2], [1]]);
});

it('counts the omitted photos of a file that was picked twice once', () => {
  const file = buildFile({ omittedPhotoCount: 3 });

  expect(previewImport(buildRecords(), [file, file]).omittedPhotoCount).toBe(3);
});

it.each([
  ['older', '2026-07-01T00:00:00.000Z', true],
  ['newer', NOW, false],
])('reports whether %s stored settings are replaced', (_age, updatedAt, expected) => {
  const existing = buildRecords({
    properties: [buildProperty()],
    settings: buildExportSettings({ updatedAt }),
  });
  const file = buildFile({ records: { settings: buildExportSettings({ updatedAt: EARLIER }) } });

  expect(previewImport(existing, [file]).replacesSettings).toBe(expected);
});
