import fc from 'fast-check';
import { range, uniqBy } from 'es-toolkit';
import { buildExportContents, buildUuid } from '../../test/backupFactories';
import {
  buildNote,
  buildPhoto,
  buildProperty,
  buildPublicData,
  NOW,
  PROPERTY_IDS,
} from '../../test/factories';
import { createFakePhotoFiles } from '../../test/fakes/photoFiles';
import { parseExport } from '../domain/backup/parseExport';
import { prepareExport } from './backupExport.service';

const PHOTO = buildPhoto();

function createServices(files = { [PHOTO.fileName]: '/9j/2Q==' }) {
  return {
    photoFiles: createFakePhotoFiles(files),
    clock: { getNow: () => new Date(NOW) },
    buildConfig: { appVersion: '1.2.3', publisherApiKey: null },
  };
}

async function buildParts(services, contents, options = {}) {
  const { partBuilders } = await prepareExport(services, contents, { notices: [], ...options });
  return Promise.all(partBuilders.map((buildPart) => buildPart()));
}

function createPhotoNotebook(photoCount, photoByteCount) {
  const photos = range(photoCount).map((index) => buildPhoto({ id: buildUuid(100 + index) }));
  const base64 = Buffer.alloc(photoByteCount, 7).toString('base64');
  const services = createServices(Object.fromEntries(photos.map(({ fileName }) => [fileName, base64])));
  return { services, contents: buildExportContents({ photos }) };
}

it('writes the derived scores of each property', async () => {
  const [{ file }] = await buildParts(createServices(), buildExportContents());

  expect(JSON.parse(file.text).scores).toEqual([
    { propertyId: PROPERTY_IDS[0], value: 75, building: 87, location: 88, disaster: 100, overall: 90 },
  ]);
});

it('writes unreadable records unchanged', async () => {
  const unreadableRecords = [{ key: 'property/1', reason: 'corrupt', rawValue: '{"name":"木' }];

  const [{ file }] = await buildParts(createServices(), buildExportContents({ unreadableRecords }));

  expect(JSON.parse(file.text).unreadableRecords).toEqual(unreadableRecords);
});

it('lists a photo whose file is missing without its image, and counts it', async () => {
  const [{ file, omittedPhotoCount }] = await buildParts(createServices({}), buildExportContents());

  expect(JSON.parse(file.text).photos).toEqual([{ ...PHOTO, base64: null }]);
  expect(omittedPhotoCount).toBe(1);
});

it('omits a photo that no file can hold', async () => {
  const { services, contents } = createPhotoNotebook(1, 100_000);

  const parts = await buildParts(services, contents, { maxFileByteCount: 100_000 });

  expect(parts.map(({ omittedPhotoCount }) => omittedPhotoCount)).toEqual([1]);
});

it('keeps every file under 40 MB when one property has 45 MB of photos', async () => {
  const { services, contents } = createPhotoNotebook(45, 1_000_000);

  const parts = await buildParts(services, contents);

  expect(parts.map(({ file }) => Math.floor(Buffer.byteLength(file.text) / 1_000_000))).toEqual([38, 21]);
});

it('states the part number in each file name', async () => {
  const { services, contents } = createPhotoNotebook(2, 50_000);

  const parts = await buildParts(services, contents, { maxFileByteCount: 100_000 });

  expect(parts.map(({ file }) => file.fileName)).toEqual([
    expect.stringMatching(/^sumikurabe-2026-08-1\d-\d{4}-part-1-of-2\.json$/),
    expect.stringMatching(/-part-2-of-2\.json$/),
  ]);
});

it('reads only the photos of the part that it builds', async () => {
  const { services, contents } = createPhotoNotebook(2, 50_000);
  const readFileNames = [];
  services.photoFiles.beforeOperation = ({ name, fileName }) => {
    if (name === 'readBase64') readFileNames.push(fileName);
  };

  const { partBuilders } = await prepareExport(services, contents, {
    notices: [],
    maxFileByteCount: 100_000,
  });
  await partBuilders[0]();

  expect(readFileNames).toEqual([contents.photos[0].fileName]);
});

describe('any notebook', () => {
  const MAX_FILE_BYTE_COUNT = 60_000;
  const textArbitrary = (maxLength) =>
    fc.string({ unit: 'binary', maxLength }).map((text) => `木"\\${text}\u2028場`);
  const notebookArbitrary = fc.array(
    fc.record({
      name: textArbitrary(25),
      areaM2: fc.double({ min: 10, max: 500, noNaN: true }),
      noteTexts: fc.array(textArbitrary(900), { maxLength: 4 }),
      photoByteCounts: fc.array(fc.integer({ min: 1, max: 30_000 }), { maxLength: 5 }),
    }),
    { maxLength: 8 },
  );

  function buildNotebook(entries) {
    const contents = buildExportContents({ properties: [], notes: [], photos: [], publicData: [] });
    const files = {};
    let idCount = 0;
    const createUuid = () => buildUuid((idCount += 1));
    for (const { name, areaM2, noteTexts, photoByteCounts } of entries) {
      const propertyId = createUuid();
      contents.properties.push(buildProperty({ id: propertyId, name, areaM2 }));
      contents.publicData.push(buildPublicData({ propertyId }));
      contents.notes.push(...noteTexts.map((text) => buildNote({ id: createUuid(), propertyId, text })));
      for (const byteCount of photoByteCounts) {
        const photo = buildPhoto({ id: createUuid(), propertyId });
        contents.photos.push(photo);
        files[photo.fileName] = Buffer.alloc(byteCount, photo.id).toString('base64');
      }
    }
    return { contents, files };
  }

  function assertForAnyNotebook(check) {
    const property = fc.asyncProperty(notebookArbitrary, async (entries) => {
      const { contents, files } = buildNotebook(entries);
      const parts = await buildParts(createServices(files), contents, {
        maxFileByteCount: MAX_FILE_BYTE_COUNT,
      });
      await check({ contents, files, texts: parts.map(({ file }) => file.text) });
    });
    return fc.assert(property, { seed: 1, numRuns: 50 });
  }

  it('is split into files under the size limit', () =>
    assertForAnyNotebook(({ texts }) => {
      expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(MAX_FILE_BYTE_COUNT);
    }));

  it('survives a round trip through UTF-8 files', () =>
    assertForAnyNotebook(async ({ contents, files, texts }) => {
      const parts = await Promise.all(
        texts.map(async (text) => (await parseExport(Buffer.from(text).toString())).parsed),
      );
      const collectRecords = (section) => parts.flatMap(({ records }) => records[section]);
      const photoFiles = parts.flatMap(({ records, photoContents }) =>
        records.photos.map(({ id, fileName }) => [fileName, photoContents.get(id)]),
      );

      expect({
        properties: uniqBy(collectRecords('properties'), ({ id }) => id),
        publicData: uniqBy(collectRecords('publicData'), ({ propertyId }) => propertyId),
        notes: collectRecords('notes'),
        photos: collectRecords('photos'),
        settings: parts[0].records.settings,
        unreadableRecords: [],
      }).toEqual(contents);
      expect(Object.fromEntries(photoFiles)).toEqual(files);
    }));
});
