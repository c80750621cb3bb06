import { existsSync } from 'node:fs';
import { createTownTable } from '../../src/domain/address/townTable';
import type { TownTable } from '../../src/types/location.types';
import { readArchives } from './archives';
import { encodeGeodata } from './encodeGeodata';
import { GENERATED_MODULE_PATH, readGeodataSource } from './generatedModule';

/** Loads the nationwide table from `archiveDirectory`, or else from the generated module. Never the fixture. */
export async function loadRealTownTable(archiveDirectory: string): Promise<TownTable> {
  if (existsSync(archiveDirectory)) return createTownTable(encodeGeodata(readArchives(archiveDirectory)));
  if (readGeodataSource(GENERATED_MODULE_PATH) === 'archives') {
    const { townTable } = await import('../../src/native/townTable');
    return townTable;
  }
  throw new Error(
    `No nationwide town table: ${archiveDirectory} does not exist, and the generated table is missing or holds ` +
      'only the fixture. Put the town archives in that directory or run `npm run build:geodata`.',
  );
}
