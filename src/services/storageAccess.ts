import { chunk } from 'es-toolkit';
import { MAX_STORED_VALUE_LENGTH } from '../config/limits';
import type { KeyValueStorage } from '../types/device.types';
import { StorageError } from '../utils/errors';

/** Below SQLite's limit of 999 variables in a statement on older Android versions. */
export const KEYS_PER_BATCH = 250;

async function wrapWriteErrors(operationName: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (error instanceof StorageError) throw error;
    throw new StorageError('writeFailed', `${operationName} failed: ${String(error)}`);
  }
}

export async function writeValues(storage: KeyValueStorage, entries: [string, string][]): Promise<void> {
  if (entries.length === 0) return;
  for (const [key, value] of entries) {
    if (value.length > MAX_STORED_VALUE_LENGTH) {
      throw new StorageError(
        'writeFailed',
        `The value of ${key} exceeds ${MAX_STORED_VALUE_LENGTH} characters`,
      );
    }
  }
  await wrapWriteErrors('setMany', () => storage.setMany(Object.fromEntries(entries)));
}

/** Removes the stored keys that `selectKeys` returns, in that order. */
export function removeValues(
  storage: KeyValueStorage,
  selectKeys: (storedKeys: string[]) => string[],
): Promise<void> {
  return wrapWriteErrors('removeMany', async () => {
    const keys = selectKeys(await storage.getAllKeys());
    for (const batch of chunk(keys, KEYS_PER_BATCH)) await storage.removeMany(batch);
  });
}
