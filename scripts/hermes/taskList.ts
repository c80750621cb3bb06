import { join } from 'node:path';
import { compact, mapValues } from 'es-toolkit';
import { createSampleSalesBody } from '../../dev/standIns/sampleSales';
import { getSalesYears } from '../../src/domain/market/salesWindow';
import {
  createMarketInput,
  findLargestMunicipality,
  readListingPages,
  readMarketInputs,
} from '../benchmarks/inputs/dataFiles';
import {
  createFloodTileBody,
  LARGE_POLYGON_COUNT,
  SMALL_POLYGON_COUNT,
} from '../benchmarks/inputs/floodTile';
import { createStoredValues } from '../benchmarks/inputs/notebook';
import { createDevice, exportNotebook, loadNotebook } from '../benchmarks/workloads';
import { encodeGeodata } from '../geodata/encodeGeodata';
import { loadRealTownTable } from '../geodata/realTownTable';
import type { GeodataRows, Task } from './tasks';

const SYNTHETIC_SALE_COUNT = 10_000;
/** A typical JPEG of 1,600 × 1,200 pixels. */
const PHOTO_BYTE_COUNT = 300_000;
/** Keeps 1,000 properties in one file, the worst case for the work per record. */
const TINY_PHOTO_BYTE_COUNT = 300;

async function createGeocoderTasks(dataDirectory: string): Promise<Record<string, Task>> {
  const townTable = await loadRealTownTable(join(dataDirectory, 'towns'));
  const townsByCode = Object.fromEntries(
    townTable.listMunicipalities().map(({ code }) => [code, townTable.readTowns(code)]),
  );
  const { readMunicipalityRows, readTownNameRows, readTownPointRows } = encodeGeodata(townsByCode);
  const geodata: GeodataRows = {
    municipalityRows: readMunicipalityRows(),
    townNameRows: mapValues(townsByCode, (_towns, code) => readTownNameRows(String(code))),
    townPointRows: mapValues(townsByCode, (_towns, code) => readTownPointRows(String(code))),
  };
  const createTask = (addresses: string[], earlierAddresses: string[] = []): Task => ({
    kind: 'geocoder',
    geodata,
    earlierAddresses,
    addresses,
  });
  const { addresses } = findLargestMunicipality(townTable);
  return {
    geocoderFirst: createTask(['東京都江東区木場3-1-1']),
    geocoderFirstWithoutPrefecture: createTask(['江東区木場3-1-1']),
    geocoderFirstTownOnly: createTask(['南烏山5-1-1']),
    geocoderFirstLargest: createTask(addresses.slice(0, 1)),
    geocoderLaterLargest: createTask(addresses.slice(1, 2), addresses.slice(0, 1)),
  };
}

async function createMarketTasks(dataDirectory: string): Promise<Record<string, Task>> {
  const { smallest, largest } = await readMarketInputs(dataDirectory);
  const years = getSalesYears(new Date());
  const saleCount = Math.ceil(SYNTHETIC_SALE_COUNT / years.length);
  const bodies = compact(years.map((year) => createSampleSalesBody('13108', year, { saleCount })));
  return {
    marketSmallest: { kind: 'market', ...smallest },
    marketLargest: { kind: 'market', ...largest },
    market10000: { kind: 'market', ...(await createMarketInput(bodies)) },
  };
}

async function createNotebookTasks(
  propertyCount: number,
  photoByteCount: number,
): Promise<Record<string, Task>> {
  const storedValues = await createStoredValues(propertyCount);
  const contents = { storedValues, photoBase64: Buffer.alloc(photoByteCount, 'photo').toString('base64') };
  const device = createDevice(contents);
  const texts = await exportNotebook(device, await loadNotebook(device));
  return {
    [`startup${propertyCount}`]: { kind: 'startup', contents },
    [`export${propertyCount}`]: { kind: 'export', contents },
    [`import${propertyCount}`]: { kind: 'import', texts },
  };
}

export async function createTasks(dataDirectory: string): Promise<Record<string, Task>> {
  const pages = readListingPages(dataDirectory);
  return {
    listingSmallest: { kind: 'listing', html: pages.at(0) ?? '' },
    listingLargest: { kind: 'listing', html: pages.at(-1) ?? '' },
    ...(await createGeocoderTasks(dataDirectory)),
    ...(await createMarketTasks(dataDirectory)),
    hazardTileSmall: { kind: 'hazardTile', body: createFloodTileBody(SMALL_POLYGON_COUNT) },
    hazardTileLarge: { kind: 'hazardTile', body: createFloodTileBody(LARGE_POLYGON_COUNT) },
    ...(await createNotebookTasks(20, PHOTO_BYTE_COUNT)),
    ...(await createNotebookTasks(1_000, TINY_PHOTO_BYTE_COUNT)),
  };
}
