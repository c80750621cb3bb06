import { createStore, del, delMany, entries, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage, PhotoFiles } from '../../src/types/device.types';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'records');
  return {
    getAllKeys: () => keys<string>(store),
    getMany: async (recordKeys) => {
      const values = await getMany<string | undefined>(recordKeys, store);
      return Object.fromEntries(recordKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (newEntries) => setMany(Object.entries(newEntries), store),
    removeMany: (recordKeys) => delMany(recordKeys, store),
  };
}

/** Holds base64 contents. The preview's image picker supplies data URIs. */
export async function createBrowserPhotoFiles(databaseName: string): Promise<PhotoFiles> {
  const store = createStore(databaseName, 'files');
  const files = new Map(await entries<string, string>(store));

  async function writeBase64(fileName: string, base64: string): Promise<void> {
    await set(fileName, base64, store);
    files.set(fileName, base64);
  }

  return {
    getUri: (fileName) => `data:image/jpeg;base64,${files.get(fileName) ?? ''}`,
    listFileNames: () => Promise.resolve([...files.keys()]),
    moveFile: (dataUri, fileName) => writeBase64(fileName, dataUri.slice(dataUri.indexOf(',') + 1)),
    readBase64: (fileName) => Promise.resolve(files.get(fileName) ?? null),
    getByteCount: (fileName) => {
      const base64 = files.get(fileName);
      return Promise.resolve(base64 === undefined ? null : atob(base64).length);
    },
    writeBase64,
    deleteFile: async (fileName) => {
      await del(fileName, store);
      files.delete(fileName);
    },
  };
}
