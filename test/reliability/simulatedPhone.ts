import { createUnreadGrid } from '../../src/domain/hazards/hazardGrid';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { createStores } from '../../src/stores/createStores';
import { PublicDataError } from '../../src/utils/errors';
import { buildHazardReading, buildSale, buildZoningReading, NOW } from '../factories';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakePhotoFiles } from '../fakes/photoFiles';

/** Shorter than the delay of the automatic retry. */
const SETTLE_DURATION_MS = 1_000;

export const COMPLETE_GRID = { cells: createUnreadGrid().cells.replaceAll('?', '4') };

/** Runs all background work that can proceed. Needs Jest's fake timers. */
export function settleBackgroundWork() {
  return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
}

/** Each year has two sales at `unitPriceYen`; flood is at `floodLevel` and the other hazards at 0. */
function createFakeMinistry() {
  /** Decides the response when the request is sent, and delivers it after `beforeResponse`. */
  async function deliverResponse(request, response) {
    ministry.requests.push(request);
    await ministry.beforeResponse(request);
    return response;
  }

  const ministry = {
    requests: [],
    unitPriceYen: 800_000,
    floodLevel: 3,
    beforeResponse: () => {},

    failRequests(reason, matchesRequest = () => true) {
      ministry.beforeResponse = (request) => {
        if (matchesRequest(request)) throw new PublicDataError(reason, reason);
      };
    },

    /** Holds the matching responses. The result delivers them, or fails them with its argument as the reason. */
    holdResponses(matchesRequest = () => true) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      ministry.beforeResponse = async (request) => {
        const reason = matchesRequest(request) && (await released);
        if (reason) throw new PublicDataError(reason, reason);
      };
      return (reason) => {
        ministry.restoreService();
        release(reason);
        return settleBackgroundWork();
      };
    },

    restoreService() {
      ministry.beforeResponse = () => {};
    },

    client: {
      fetchSales(apiKey, municipalityCode, year) {
        const quarter = year === 2026 ? '2026Q1' : `${year}Q4`;
        const sale = buildSale({ quarter, priceYen: ministry.unitPriceYen * 70 });
        const response = { latestQuarter: quarter, sales: [sale, sale] };
        return deliverResponse({ kind: 'sales', apiKey, municipalityCode, year }, response);
      },
      fetchZoning: (apiKey, point) =>
        deliverResponse({ kind: 'zoning', apiKey, point }, buildZoningReading()),
      fetchHazard(apiKey, { hazard, point }) {
        const reading = buildHazardReading(hazard, hazard === 'flood' ? ministry.floodLevel : 0);
        return deliverResponse({ kind: hazard, apiKey, point }, { reading, grid: createUnreadGrid() });
      },
      fetchSurroundings: (apiKey, { hazard }) =>
        deliverResponse({ kind: 'surroundings', apiKey, hazard }, COMPLETE_GRID),
      verifyApiKey: (apiKey) => deliverResponse({ kind: 'verification', apiKey }),
    },
  };
  return ministry;
}

/** A phone whose storage, files and keychain outlive the app process, with a ministry under test control. */
export function createSimulatedPhone({
  entries,
  files,
  userApiKey = 'user-key',
  publisherApiKey = null,
} = {}) {
  let connectivityListener = () => {};
  let foregroundListener = () => {};
  let isOnline = true;
  let stopApp = () => {};

  function createServices() {
    return {
      propertyStore: createPropertyStore(phone.storage),
      photoFiles: phone.photoFiles,
      publicDataClient: phone.ministry.client,
      clock: { getNow: () => new Date(phone.now) },
      buildConfig: { appVersion: '1.0.0', publisherApiKey },
      apiKeyStorage: {
        readKey: async () => phone.userApiKey,
        saveKey: async (apiKey) => void (phone.userApiKey = apiKey),
        deleteKey: async () => void (phone.userApiKey = null),
      },
      connectivity: {
        subscribe(listener) {
          connectivityListener = listener;
          listener(isOnline);
          return () => (connectivityListener = () => {});
        },
      },
      appLifecycle: {
        subscribeToForeground(listener) {
          foregroundListener = listener;
          return () => (foregroundListener = () => {});
        },
      },
    };
  }

  const phone = {
    storage: createFakeKeyValueStorage(entries),
    photoFiles: createFakePhotoFiles(files),
    ministry: createFakeMinistry(),
    now: NOW,
    userApiKey,

    /** Starts a new app process, after stopping the running one. */
    async startApp(serviceOverrides = {}) {
      stopApp();
      const stores = createStores({ ...createServices(), ...serviceOverrides });
      stopApp = stores.start();
      await settleBackgroundWork();
      return {
        ...stores.actions,
        stop: stopApp,
        getState: stores.notebook.getState,
        getConnection: stores.connection.getState,
        getPublicData: (propertyId) => stores.notebook.getState().publicData[propertyId],
        async addProperty(propertyId, details) {
          await stores.actions.createProperty(propertyId, details);
          await settleBackgroundWork();
        },
      };
    },

    setOnline(newValue) {
      isOnline = newValue;
      connectivityListener(isOnline);
      return settleBackgroundWork();
    },

    enterForeground() {
      foregroundListener();
      return settleBackgroundWork();
    },

    listKeys: (prefix) => [...phone.storage.entries.keys()].filter((key) => key.startsWith(prefix)),

    /** The keys of every logged storage operation called `name`. */
    listOperationKeys: (name) =>
      phone.storage.operations.filter((operation) => operation.name === name).flatMap(({ keys }) => keys),

    clearLogs() {
      phone.storage.operations.length = 0;
      phone.ministry.requests.length = 0;
    },
  };
  return phone;
}

/** The distinct states of Market, Zoning and the five hazards. */
export function listStates({ market, zoning, hazards }) {
  return [...new Set([market, zoning, ...Object.values(hazards)].map(({ state }) => state))];
}
