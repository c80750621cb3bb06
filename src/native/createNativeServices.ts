import { createPublicDataClient } from '../api/mlit/publicDataClient';
import { createListingClient } from '../api/suumo/listingClient';
import { createGeocoder } from '../domain/address/geocoder';
import { createPropertyStore } from '../services/propertyStore.service';
import type { Services } from '../types/services.types';
import { apiKeyStorage } from './apiKeyStorage';
import { appLifecycle } from './appLifecycle';
import { readBuildConfig } from './buildConfig';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { links } from './links';
import { locale } from './locale';
import { photoFiles } from './photoFiles';
import { sharing } from './sharing';
import { townTable } from './townTable';

export function createNativeServices(): Services {
  return {
    propertyStore: createPropertyStore(createKeyValueStorage()),
    publicDataClient: createPublicDataClient(),
    listingClient: createListingClient(),
    geocoder: createGeocoder(townTable),
    photoFiles,
    imagePicker,
    sharing,
    documentPicker,
    clipboard,
    connectivity: createConnectivity(),
    appLifecycle,
    links,
    apiKeyStorage,
    locale,
    buildConfig: readBuildConfig(),
    clock: { getNow: () => new Date() },
  };
}
