import { createUnreadGrid } from '../../src/domain/hazards/hazardGrid';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { buildHazardReading, buildSale, buildZoningReading, NOW } from '../factories';
import { createFakeGeocoder } from './geocoder';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakePhotoFiles } from './photoFiles';

/** By default: five comparables with a median of ¥800,000/m², residential zoning and level 0 everywhere. */
export function createFakePublicDataClient({
  sales = Array.from({ length: 5 }, () => buildSale()),
  zoning = buildZoningReading(),
  hazardLevels = {},
} = {}) {
  return {
    fetchSales: jest.fn(async (_apiKey, _municipalityCode, year) => {
      const yearSales = sales.filter(({ quarter }) => quarter.startsWith(String(year)));
      const quarters = yearSales.map(({ quarter }) => quarter).sort();
      return { latestQuarter: quarters.at(-1) ?? null, sales: yearSales };
    }),
    fetchZoning: jest.fn(async () => zoning),
    fetchHazard: jest.fn(async (_apiKey, { hazard }) => ({
      reading: buildHazardReading(hazard, hazard in hazardLevels ? hazardLevels[hazard] : 0),
      grid: createUnreadGrid(),
    })),
    fetchSurroundings: jest.fn(async (_apiKey, _query, grid) => grid),
    verifyApiKey: jest.fn(async () => {}),
  };
}

function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
}

export function createFakeConnectivity(isOnline = true) {
  const listeners = createListenerSet();
  return {
    subscribe(listener) {
      listener(isOnline);
      return listeners.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.notify(value);
    },
  };
}

function createFakeAppLifecycle() {
  const listeners = createListenerSet();
  return { subscribeToForeground: listeners.subscribe, enterForeground: listeners.notify };
}

export function createFakeApiKeyStorage(storedKey = 'test-api-key') {
  return {
    readKey: async () => storedKey,
    saveKey: async (apiKey) => void (storedKey = apiKey),
    deleteKey: async () => void (storedKey = null),
  };
}

export function createFakeClock(timestamp = NOW) {
  return { getNow: () => new Date(timestamp), setNow: (value) => void (timestamp = value) };
}

export function createFakeServices(overrides = {}) {
  return {
    propertyStore: createPropertyStore(createFakeKeyValueStorage()),
    publicDataClient: createFakePublicDataClient(),
    listingClient: { fetchListing: jest.fn(async () => ({ kind: 'failure', reason: 'unreachable' })) },
    geocoder: createFakeGeocoder(),
    photoFiles: createFakePhotoFiles(),
    imagePicker: {
      takePhoto: jest.fn(async () => ({ kind: 'cancelled' })),
      pickFromLibrary: jest.fn(async () => ({ kind: 'cancelled' })),
    },
    sharing: { shareText: jest.fn(async () => 'shared'), shareFile: jest.fn(async () => 'shared') },
    documentPicker: { pickDocuments: jest.fn(async () => []) },
    clipboard: { readText: jest.fn(async () => '') },
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeAppLifecycle(),
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    apiKeyStorage: createFakeApiKeyStorage(),
    locale: { getLanguage: () => 'en' },
    buildConfig: { appVersion: '1.0.0', publisherApiKey: null },
    clock: createFakeClock(),
    ...overrides,
  };
}
