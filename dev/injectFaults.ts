import { mapValues, noop } from 'es-toolkit';
import type { KeyValueStorage, PhotoFiles } from '../src/types/device.types';
import { StorageError } from '../src/utils/errors';
import { getSamplePropertyId } from './sampleNotebook/sampleProperties';
import type { Scenario } from './scenarios';

function rejectAsDiskFull(): Promise<never> {
  return Promise.reject(new StorageError('diskFull', 'The disk-full scenario refuses every write.'));
}

function neverResolve(): Promise<never> {
  return new Promise(noop);
}

function isSalesKey(key: string): boolean {
  return key.includes('cache:sales:');
}

function isDamagedKey(key: string): boolean {
  return key.endsWith(`property:${getSamplePropertyId(3)}`);
}

/** Reads `replacement` for every key that satisfies `isAffected`. */
function replaceValues(
  storage: KeyValueStorage,
  isAffected: (key: string) => boolean,
  replacement: string | null,
): KeyValueStorage {
  return {
    ...storage,
    getMany: async (keys) =>
      mapValues(await storage.getMany(keys), (value, key) => (isAffected(key) ? replacement : value)),
  };
}

export function injectStorageFaults(storage: KeyValueStorage, { storageFault }: Scenario): KeyValueStorage {
  switch (storageFault) {
    case 'diskFull':
      return { ...storage, setMany: rejectAsDiskFull };
    case 'loadFailed':
      return {
        ...storage,
        getAllKeys: () => Promise.reject(new Error('The load-failed scenario lists no keys.')),
      };
    case 'loadStalled':
      return { ...storage, getAllKeys: neverResolve };
    case 'damagedRecord':
      return replaceValues(storage, isDamagedKey, '{"trunc');
    case 'missingSales':
      return replaceValues(storage, isSalesKey, null);
    case 'salesReadStalled':
      return {
        ...storage,
        getMany: (keys) => (keys.some(isSalesKey) ? neverResolve() : storage.getMany(keys)),
      };
    default:
      return storage;
  }
}

export function injectPhotoFaults(
  photoFiles: PhotoFiles,
  { storageFault, hasRenderFault }: Scenario,
): PhotoFiles {
  if (hasRenderFault) {
    return {
      ...photoFiles,
      getUri: () => {
        throw new Error('The render-fault scenario throws from getUri.');
      },
    };
  }
  if (storageFault === 'diskFull')
    return { ...photoFiles, moveFile: rejectAsDiskFull, writeBase64: rejectAsDiskFull };
  if (storageFault === 'missingPhotos') {
    const resolveMissing = (): Promise<null> => Promise.resolve(null);
    return {
      ...photoFiles,
      getUri: () => 'data:,',
      readBase64: resolveMissing,
      getByteCount: resolveMissing,
    };
  }
  return photoFiles;
}
