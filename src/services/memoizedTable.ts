import type { CacheEntry, CacheTable } from '../types/propertyStore.types';

interface MemoizedTable<Value> extends CacheTable<Value> {
  retainEntries: (cacheKeys: Set<string>) => void;
}

/** Keeps the most recently used entries in memory, so that callers parse each once and share its object. */
export function createMemoizedTable<Value>(table: CacheTable<Value>, maxCount: number): MemoizedTable<Value> {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const entries = new Map<string, Promise<CacheEntry<Value> | null>>();

  function memoizeEntry(cacheKey: string, entry: Promise<CacheEntry<Value> | null>): void {
    entries.delete(cacheKey);
    entries.set(cacheKey, entry);
    const [oldestKey] = entries.keys();
    if (entries.size > maxCount && oldestKey !== undefined) entries.delete(oldestKey);
  }

  return {
    async readEntry(cacheKey) {
      const read = entries.get(cacheKey) ?? table.readEntry(cacheKey);
      memoizeEntry(cacheKey, read);
      const entry = await read;
      if (!entry && entries.get(cacheKey) === read) entries.delete(cacheKey);
      return entry;
    },

    async writeEntry(cacheKey, entry) {
      await table.writeEntry(cacheKey, entry);
      memoizeEntry(cacheKey, Promise.resolve(entry));
    },

    retainEntries(cacheKeys) {
      for (const cacheKey of entries.keys()) {
        if (!cacheKeys.has(cacheKey)) entries.delete(cacheKey);
      }
    },
  };
}
