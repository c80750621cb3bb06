import { delay } from 'es-toolkit';
import { parseListingPage } from '../../src/api/suumo/parseListingPage';
import { createGeocoder } from '../../src/domain/address/geocoder';
import { createTownTable } from '../../src/domain/address/townTable';
import { selectRecords } from '../../src/stores/selectRecords';
import type { Geocoder } from '../../src/types/location.types';
import type { MarketSubject } from '../../src/types/market.types';
import type { Respond } from '../benchmarks/inputs/memoryDevice';
import {
  createDevice,
  type DeviceContents,
  exportNotebook,
  importDocuments,
  loadAndScore,
  loadNotebook,
  readLevelAndGrid,
  summarizeBodies,
} from '../benchmarks/workloads';

/** The strings of a `Geodata`, by municipality code. */
export interface GeodataRows {
  municipalityRows: string;
  townNameRows: Record<string, string>;
  townPointRows: Record<string, string>;
}

/** Serializable, because it is compiled into the program that the VM runs. */
export type Task =
  | { kind: 'listing'; html: string }
  | { kind: 'geocoder'; geodata: GeodataRows; earlierAddresses: string[]; addresses: string[] }
  | { kind: 'market'; bodies: string[]; subject: MarketSubject }
  | { kind: 'hazardTile'; body: string }
  | { kind: 'startup' | 'export'; contents: DeviceContents }
  | { kind: 'import'; texts: string[] };

/** A native call ends the current slice on the phone. */
const resolveAfterTimer: Respond = (result) => delay(0).then(() => result);

function loadGeocoder({ municipalityRows, townNameRows, townPointRows }: GeodataRows): Geocoder {
  return createGeocoder(
    createTownTable({
      readMunicipalityRows: () => municipalityRows,
      readTownNameRows: (code) => townNameRows[code] ?? '',
      readTownPointRows: (code) => townPointRows[code] ?? '',
    }),
  );
}

/** Does the untimed set-up and returns the function to time, whose result both engines must agree on. */
export async function prepareTask(task: Task): Promise<() => unknown> {
  switch (task.kind) {
    case 'listing':
      return () => parseListingPage(task.html);
    case 'geocoder': {
      const { geocodeAddress } = loadGeocoder(task.geodata);
      task.earlierAddresses.forEach(geocodeAddress);
      return () => task.addresses.map(geocodeAddress);
    }
    case 'market':
      return () => summarizeBodies(task.bodies, task.subject, resolveAfterTimer);
    case 'hazardTile':
      return () => readLevelAndGrid(task.body, resolveAfterTimer);
    case 'startup': {
      const device = createDevice(task.contents, resolveAfterTimer);
      return () => loadAndScore(device);
    }
    case 'export': {
      const device = createDevice(task.contents, resolveAfterTimer);
      const notebook = await loadNotebook(device);
      return () => exportNotebook(device, notebook);
    }
    case 'import': {
      const device = createDevice({ storedValues: {} }, resolveAfterTimer);
      const notebook = await loadNotebook(device);
      const documents = task.texts.map((text) => ({
        fileName: 'export.json',
        byteCount: text.length,
        readText: () => resolveAfterTimer(text),
      }));
      return () =>
        importDocuments(device, notebook, documents).then(() => selectRecords(notebook.store.getState()));
    }
  }
}
