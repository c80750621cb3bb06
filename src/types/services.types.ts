import type {
  ApiKeyStorage,
  AppLifecycle,
  BuildConfig,
  Clipboard,
  Clock,
  Connectivity,
  DocumentPicker,
  ImagePicker,
  Links,
  Locale,
  PhotoFiles,
  Sharing,
} from './device.types';
import type { ListingClient } from './listing.types';
import type { Geocoder } from './location.types';
import type { PropertyStore } from './propertyStore.types';
import type { PublicDataClient } from './publicData.types';

/** Everything outside the JavaScript heap. The phone entry, the preview and the tests each supply one. */
export interface Services {
  propertyStore: PropertyStore;
  publicDataClient: PublicDataClient;
  listingClient: ListingClient;
  geocoder: Geocoder;
  photoFiles: PhotoFiles;
  imagePicker: ImagePicker;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  clipboard: Clipboard;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  links: Links;
  apiKeyStorage: ApiKeyStorage;
  locale: Locale;
  buildConfig: BuildConfig;
  clock: Clock;
}
