import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { ARCHIVE_BASE_URL, downloadArchives, readArchives } from './geodata/archives';
import { GENERATED_MODULE_PATH, readGeodataSource, writeGeodataModule } from './geodata/generatedModule';
import { TOWN_FIXTURE } from './geodata/townFixture';

const CACHE_DIRECTORY = resolve(__dirname, '../.cache/towns');
const FIXTURE_WARNING =
  'The town table holds only the test fixture. Run `npm run build:geodata` before building a release.';

async function buildGeodata(): Promise<void> {
  const { values: options } = parseArgs({
    options: { source: { type: 'string' }, fixture: { type: 'boolean' }, 'if-missing': { type: 'boolean' } },
  });
  if (options.fixture && options.source !== undefined)
    throw new Error('Pass --fixture or --source, not both.');

  const existingSource = readGeodataSource(GENERATED_MODULE_PATH);
  if (options['if-missing'] && existingSource) {
    if (existingSource === 'fixture') console.warn(FIXTURE_WARNING);
    return;
  }
  if (options.fixture) {
    writeGeodataModule(GENERATED_MODULE_PATH, TOWN_FIXTURE, 'fixture');
    console.warn(FIXTURE_WARNING);
    return;
  }

  if (options.source === undefined) {
    console.log(`Downloading any missing town archives from ${ARCHIVE_BASE_URL} to ${CACHE_DIRECTORY}`);
    await downloadArchives(ARCHIVE_BASE_URL, CACHE_DIRECTORY);
  }
  const townsByCode = readArchives(options.source ?? CACHE_DIRECTORY);
  writeGeodataModule(GENERATED_MODULE_PATH, townsByCode, 'archives');
  console.log(`Wrote ${Object.values(townsByCode).flat().length} towns to ${GENERATED_MODULE_PATH}`);
}

buildGeodata().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
