import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { createTownTable } from '../../src/domain/address/townTable';
import {
  respondWith,
  respondWithTruncatedBody,
  setUpLoopbackServers,
} from '../../test/support/loopbackServer';
import { ARCHIVE_NAMES, downloadArchives, readArchives } from './archives';
import { readGeodataSource, writeGeodataModule } from './generatedModule';
import { TOWN_FIXTURE } from './townFixture';

// CP932 of "市区町村コード","大字町丁目名","緯度","経度" and "01101","中央","43.05","141.35", with CRLF line ends.
const CSV_BYTES = Buffer.from(
  '228e738be692ac91ba8352815b8368222c2291e58e9a92ac929a96da96bc222c2288dc9378222c228c6f9378220d0a223031313031222c229286899b222c2234332e3035222c223134312e3335220d0a',
  'hex',
);
const ARCHIVE = Buffer.from(
  zipSync({ '01000-19.0b': { 'metadata.xml': Buffer.from('<a/>'), '01_2025.csv': CSV_BYTES } }),
);

const startServer = setUpLoopbackServers();
let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'geodata-test-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('town archives', () => {
  it('decodes the downloaded rows from CP932 and keeps leading zeros', async () => {
    const server = await startServer(respondWith(200, ARCHIVE));
    await downloadArchives(server.origin, directory);
    expect(readArchives(directory)['01101'][0]).toMatchObject({ name: '中央', lat: 43.05, lon: 141.35 });
  });

  it('downloads only the archives that are missing', async () => {
    for (const name of ARCHIVE_NAMES.slice(0, -1)) writeFileSync(join(directory, name), ARCHIVE);
    const server = await startServer(respondWith(200, ARCHIVE));
    await downloadArchives(server.origin, directory);
    expect(server.requests.map(({ url }) => url)).toEqual(['/47000-19.0b.zip']);
  });

  it.each([
    ['a 404', respondWith(404), /GET .*01000-19.0b.zip failed/],
    ['a truncated body', respondWithTruncatedBody(ARCHIVE), /GET .*01000-19.0b.zip failed/],
    ['an HTML page', respondWith(200, '<html></html>'), /01000-19.0b.zip is not a ZIP archive/],
  ])('caches nothing after %s', async (_failure, handleRequest, message) => {
    const server = await startServer(handleRequest);
    await expect(downloadArchives(server.origin, directory)).rejects.toThrow(message);
    expect(readdirSync(directory)).toEqual([]);
  });

  it('refuses a directory that lacks a prefecture', () => {
    for (const name of ARCHIVE_NAMES.slice(1)) writeFileSync(join(directory, name), ARCHIVE);
    expect(() => readArchives(directory)).toThrow('lacks 1 of the town archives, such as 01000-19.0b.zip');
  });
});

describe('generated module', () => {
  it('gives the town table the towns that were written', () => {
    const path = join(directory, 'index.js');
    writeGeodataModule(path, TOWN_FIXTURE, 'fixture');
    const townTable = createTownTable(jest.requireActual(path).geodata);
    expect(townTable.readTowns('34101')).toEqual([{ name: '住吉町', lat: 34.384, lon: 132.449 }]);
  });

  it.each(['archives', 'fixture'])('records that it was built from the %s', (source) => {
    const path = join(directory, 'index.js');
    writeGeodataModule(path, TOWN_FIXTURE, source);
    expect(readGeodataSource(path)).toBe(source);
  });
});
