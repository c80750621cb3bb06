import { range } from 'es-toolkit';
import { buildExportContents, buildExportSettings, buildUuid } from '../../../test/backupFactories';
import { buildNote, buildPhoto, buildProperty, buildPublicData, PROPERTY_IDS } from '../../../test/factories';
import { splitExport } from './splitExport';

const MAX_BYTE_COUNT = 40_000_000;

/** 12 MB is 16 MB in base64, so two photos fit in one part. */
function splitWithLargePhotos(photoCount, overrides = {}) {
  const photos = range(photoCount).map((index) => buildPhoto({ id: buildUuid(100 + index) }));
  return splitExport(buildExportContents({ photos, ...overrides }), () => 12_000_000, MAX_BYTE_COUNT);
}

it('keeps a small notebook in one part', () => {
  const contents = buildExportContents();

  expect(splitExport(contents, () => 300_000, MAX_BYTE_COUNT)).toEqual([contents]);
});

it('gives an empty notebook one part', () => {
  const contents = buildExportContents({ properties: [], notes: [], photos: [], publicData: [] });

  expect(splitExport(contents, () => 0, MAX_BYTE_COUNT)).toEqual([contents]);
});

it('spreads the photos of one property over several parts', () => {
  expect(splitWithLargePhotos(5).map(({ photos }) => photos.length)).toEqual([2, 2, 1]);
});

it('repeats a property and its public data beside each of its photos', () => {
  const [, secondPart] = splitWithLargePhotos(3);

  expect(secondPart).toMatchObject({ properties: [buildProperty()], publicData: [buildPublicData()] });
});

it('puts every property, every note and the settings in part 1', () => {
  const properties = [buildProperty(), buildProperty({ id: PROPERTY_IDS[1] })];
  const notes = [buildNote({ propertyId: PROPERTY_IDS[1] })];

  const [firstPart] = splitWithLargePhotos(3, { properties, notes });

  expect(firstPart).toMatchObject({ properties, notes, settings: buildExportSettings() });
});

it('puts the compared properties beside the settings when the properties alone fill several parts', () => {
  const properties = range(30).map((index) => buildProperty({ id: buildUuid(index + 1) }));
  const settings = buildExportSettings({ compareIds: [buildUuid(30)] });

  const parts = splitExport(buildExportContents({ properties, settings }), () => 0, 30_000);

  expect(parts.length).toBeGreaterThan(1);
  expect(parts[0].properties.map(({ id }) => id)).toContain(buildUuid(30));
});
