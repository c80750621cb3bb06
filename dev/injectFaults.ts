import { mapValues } from 'es-toolkit';
import type { KeyValueStorage, PhotoFiles } from '../src/types/device.types';
import { StorageError } from '../src/utils/errors';
import { getSamplePropertyId } from './sampleNotebook/sampleProperties';
import type { Scenario } from './scenarios';

function rejectAsDiskFull(): Promise<never> {
  return Promise.reject(new StorageError('diskFull', 'The disk-full scenario refuses every write.'));
}

export function injectStorageFaults(storage: KeyValueStorage, { storageFault }: Scenario): KeyValueStorage {
  if (storageFault === 'diskFull') return { ...storage, setMany: rejectAsDiskFull };
  if (storageFault === 'loadFailed') {
    return {
      ...storage,
      getAllKeys: () => Promise.reject(new Error('The load-failed scenario lists no keys.')),
    };
  }
  if (storageFault === 'damagedRecord') {
    const damagedKey = `property:${getSamplePropertyId(3)}`;
    return {
      ...storage,
      getMany: async (keys) =>
        mapValues(await storage.getMany(keys), (value, key) =>
          key.endsWith(damagedKey) ? '{"trunc' : value,
        ),
    };
  }
  return storage;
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
