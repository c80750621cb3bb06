import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildExportText } from '../../../test/backupFactories';
import { buildNote, buildPhoto, buildProperty, PROPERTY_IDS } from '../../../test/factories';
import { parseExport } from './parseExport';

const exportText = buildExportText();
const indentedText = JSON.stringify(JSON.parse(exportText), null, '\t');

function escapeNonAscii(text) {
  return text.replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseWithPhoto(overrides) {
  return parseExport(buildExportText({ photos: [{ ...buildPhoto(), base64: '/9j/2Q==', ...overrides }] }));
}

describe('format version 1', () => {
  const text = readFileSync(join(__dirname, '../../../test/fixtures/export-v1.json'), 'utf8');
  const file = JSON.parse(text);

  it('imports every record of the committed export unchanged', async () => {
    const { settings, properties, notes, publicData } = file;

    expect((await parseExport(text)).parsed.records).toMatchObject({
      settings,
      properties,
      notes,
      publicData,
    });
  });

  it('imports the photo of the committed export', async () => {
    const { records, photoContents } = (await parseExport(text)).parsed;

    expect(records.photos[0].caption).toBe('バルコニーから');
    expect(photoContents.get('00000000-0000-4000-8000-0000000000c1')).toBe(file.photos[0].base64);
  });
});

describe('a re-saved file', () => {
  it.each([
    ['a byte order mark', `\uFEFF${exportText}`],
    ['tab indentation', indentedText],
    ['CRLF line ends', `${indentedText.replaceAll('\n', '\r\n')}\r\n`],
    ['escaped Japanese text', escapeNonAscii(exportText)],
    ['a decomposed app name', buildExportText({ appName: '住みくらべ'.normalize('NFD') })],
    ['an unknown field', buildExportText({ comment: 'Checked' })],
  ])('imports the same with %s', async (_variant, text) => {
    expect(await parseExport(text)).toEqual({
      kind: 'parsed',
      parsed: (await parseExport(exportText)).parsed,
    });
  });
});

describe('a refused file', () => {
  const nestedArrays = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;

  it.each([
    ['no content', '', 'empty'],
    ['only a byte order mark and a line end', '\uFEFF\r\n', 'empty'],
    ['CSV content', 'name,price\nA,4980', 'notAnExport'],
    ["another app's JSON", '{"properties":[]}', 'notAnExport'],
    ['an array of exports', `[${exportText}]`, 'notAnExport'],
    ['its end cut off', exportText.slice(0, -40), 'truncated'],
    ['a trailing comma', `${exportText.slice(0, -1)},}`, 'invalidSyntax'],
    ['a newer format version', buildExportText({ formatVersion: 2, properties: {} }), 'newerVersion'],
    ['deep nesting', `${exportText.slice(0, -1)},"extra":${nestedArrays}}`, 'tooDeep'],
    ['UTF-16 encoding', Buffer.from(`\uFEFF${exportText}`, 'utf16le').toString(), 'wrongEncoding'],
    ['Japanese text lost to an ASCII encoding', exportText.replace(/[^ -~]/g, '?'), 'wrongEncoding'],
  ])('names the cause of a file with %s', async (_variant, text, reason) => {
    expect(await parseExport(text)).toEqual({ kind: 'refused', refusal: { reason } });
  });

  it.each([
    [{ notes: undefined }, 'notes'],
    [{ partNumber: 3, partCount: 2 }, 'partNumber'],
    [{ partCount: 1e9 }, 'partCount'],
  ])('names the invalid field of %p', async (overrides, fieldName) => {
    expect((await parseExport(buildExportText(overrides))).refusal).toEqual({
      reason: 'invalidField',
      fieldName,
    });
  });

  it('names the position of an invalid record', async () => {
    const properties = [buildProperty(), buildProperty({ id: PROPERTY_IDS[1], areaM2: '70' })];

    expect((await parseExport(buildExportText({ properties }))).refusal).toEqual({
      reason: 'invalidRecord',
      section: 'properties',
      recordNumber: 2,
    });
  });

  it('refuses a repeated id', async () => {
    const text = buildExportText({ notes: [buildNote(), buildNote({ text: 'Second' })] });

    expect((await parseExport(text)).refusal).toMatchObject({ section: 'notes', recordNumber: 2 });
  });

  it('refuses a note whose property is not in the file', async () => {
    const text = buildExportText({ notes: [buildNote({ propertyId: PROPERTY_IDS[4] })] });

    expect((await parseExport(text)).refusal).toMatchObject({ section: 'notes', recordNumber: 1 });
  });
});

describe('values that reach the file system or the browser', () => {
  it.each(['../escape.jpg', '/etc/escape.jpg', `${PROPERTY_IDS[4]}.jpg`])(
    'refuses the file name %s',
    async (fileName) => {
      expect((await parseWithPhoto({ fileName })).refusal).toMatchObject({ section: 'photos' });
    },
  );

  it.each(['../escape', '__proto__'])('refuses the photo id %s', async (id) => {
    expect((await parseWithPhoto({ id, fileName: `${id}.jpg` })).refusal).toMatchObject({
      section: 'photos',
    });
  });

  it.each([
    'tel:0300000000',
    'https://other.example/@suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/',
    'https://suumo.jp.other.example/ms/chuko/tokyo/sc_koto/nc_12345678/',
  ])('refuses the listing URL %s', async (listingUrl) => {
    const text = buildExportText({ properties: [buildProperty({ listingUrl })] });

    expect((await parseExport(text)).refusal).toMatchObject({ section: 'properties' });
  });
});

describe('photo contents', () => {
  it.each(['/9j/2Q=', '/9j/2Q*=', '/9==2Q==', 'data:image/jpeg;base64,/9j/2Q=='])(
    'refuses %s',
    async (base64) => {
      expect((await parseWithPhoto({ base64 })).refusal).toMatchObject({ section: 'photos' });
    },
  );

  it('accepts 20 million base64 characters', async () => {
    expect((await parseWithPhoto({ base64: 'QUJD'.repeat(5_000_000) })).kind).toBe('parsed');
  });

  it('keeps the record of a photo that was exported without its image', async () => {
    const { records, photoContents } = (await parseWithPhoto({ base64: null })).parsed;

    expect(records.photos).toEqual([buildPhoto()]);
    expect(photoContents.size).toBe(0);
  });
});

it.each([
  [[{ key: 'property/1', reason: 'corrupt', rawValue: '{"na' }, 7], 2],
  ['not a list', 0],
])('imports a file whose unreadableRecords is %j', async (unreadableRecords, expectedCount) => {
  expect((await parseExport(buildExportText({ unreadableRecords }))).parsed.unreadableRecordCount).toBe(
    expectedCount,
  );
});
