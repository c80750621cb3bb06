import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/device.types';
import { runNativeWrite } from './storageErrors';

/** Names the SQLite file on the phone: changing it hides every existing notebook. */
const DATABASE_NAME = 'notebook';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) =>
      runNativeWrite(`keys=${Object.keys(entries).join()}`, () => storage.setMany(entries)),
    removeMany: (keys) => runNativeWrite(`keys=${keys.join()}`, () => storage.removeMany(keys)),
  };
}
