import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/device.types';
import { runWrite } from './storageErrors';

/** Names the SQLite file on the phone: changing it hides every existing notebook. */
const DATABASE_NAME = 'notebook';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => runWrite(`keys=${Object.keys(entries).join()}`, () => storage.setMany(entries)),
    removeMany: (keys) => runWrite(`keys=${keys.join()}`, () => storage.removeMany(keys)),
  };
}
