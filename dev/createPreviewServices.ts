import dayjs from 'dayjs';
import { createPropertyStore } from '../src/services/propertyStore.service';
import type { KeyValueStorage } from '../src/types/device.types';
import type { Services } from '../src/types/services.types';
import { injectPhotoFaults, injectStorageFaults } from './injectFaults';
import { seedNotebook } from './sampleNotebook/seedNotebook';
import { parseScenario, type Scenario } from './scenarios';
import {
  createApiKeyStorage,
  createClipboard,
  createConnectivity,
  documentPicker,
  links,
  sharing,
} from './standIns/browserDevice';
import { createSampleGeocoder } from './standIns/geocoder';
import { createImagePicker } from './standIns/imagePicker';
import { createSampleListingClient, SAMPLE_LISTING_URLS } from './standIns/listingClient';
import { createSamplePublicDataClient, SAMPLE_API_KEY } from './standIns/publicDataClient';
import { createBrowserPhotoFiles, createBrowserStorage } from './standIns/storage';
import { version } from '../package.json';

const API_KEYS = { missing: null, rejected: 'withdrawn-sample-key', valid: SAMPLE_API_KEY };

function createStandIns(
  scenario: Scenario,
  storage: KeyValueStorage,
  photoFiles: Services['photoFiles'],
): Services {
  const isOnline = (): boolean => !scenario.isOffline && navigator.onLine;
  return {
    propertyStore: createPropertyStore(injectStorageFaults(storage, scenario)),
    photoFiles: injectPhotoFaults(photoFiles, scenario),
    publicDataClient: createSamplePublicDataClient({ ...scenario.publicData, isOnline }),
    listingClient: createSampleListingClient(
      scenario.isOffline ? { outcome: 'unreachable' } : scenario.listing,
    ),
    geocoder: createSampleGeocoder(),
    imagePicker: createImagePicker(scenario.cameraResult),
    sharing,
    documentPicker,
    links,
    clipboard: createClipboard(scenario.isClipboardEmpty ? [] : SAMPLE_LISTING_URLS),
    connectivity: createConnectivity(isOnline),
    appLifecycle: {
      subscribeToForeground: (listener) => {
        window.addEventListener('focus', listener);
        return () => window.removeEventListener('focus', listener);
      },
    },
    apiKeyStorage: createApiKeyStorage(API_KEYS[scenario.apiKey ?? 'valid']),
    locale: { getLanguage: () => (navigator.language.startsWith('ja') ? 'ja' : 'en') },
    buildConfig: { appVersion: version, publisherApiKey: null },
    clock: {
      getNow: () =>
        dayjs()
          .add(scenario.elapsedDays ?? 0, 'day')
          .toDate(),
    },
  };
}

/** Each scenario keeps its own notebook in IndexedDB, so it survives a reload. */
export async function createPreviewServices(scenarioNames: string): Promise<Services> {
  const scenario = parseScenario(scenarioNames);
  const storage = createBrowserStorage(`sumikurabe-records:${scenarioNames}`);
  const photoFiles = await createBrowserPhotoFiles(`sumikurabe-photos:${scenarioNames}`);

  if (scenario.notebook !== undefined && (await storage.getAllKeys()).length === 0) {
    const seedScenario: Scenario = scenario.isUnfetched ? { apiKey: 'missing' } : {};
    await seedNotebook(createStandIns(seedScenario, storage, photoFiles), scenario.notebook);
  }
  return createStandIns(scenario, storage, photoFiles);
}
