import type { ZoningReading } from './hazard.types';
import type { SalesData } from './market.types';
import type { NotebookRecords, UnreadableRecord } from './notebook.types';
import type { HazardResult } from './publicData.types';

export interface CacheEntry<Value> {
  value: Value;
  fetchedAt: string;
}

export interface CacheTable<Value> {
  /** Resolves with `null` for a missing or unreadable entry, and with an expired entry as it is. */
  readEntry: (cacheKey: string) => Promise<CacheEntry<Value> | null>;
  writeEntry: (cacheKey: string, entry: CacheEntry<Value>) => Promise<void>;
}

/** The ministry's results, shared between properties. A cache key is unique across the tables. */
export interface PublicDataCache {
  sales: CacheTable<SalesData>;
  zoning: CacheTable<ZoningReading>;
  hazards: CacheTable<HazardResult>;
  /** Removes every entry whose key is not in `cacheKeys`. Reads no value. */
  retainEntries: (cacheKeys: Set<string>) => Promise<void>;
}

export interface RecordIds {
  propertyIds?: string[];
  noteIds?: string[];
  photoIds?: string[];
  /** By property id. */
  publicDataIds?: string[];
}

/** A failed write rejects with `StorageError`. No method changes a value that `loadRecords` could not read. */
export interface PropertyStore {
  /** Reads every record except the shared cache. Rejects only if the keys cannot be listed. */
  loadRecords: () => Promise<{ records: NotebookRecords; unreadableRecords: UnreadableRecord[] }>;
  /** Writes one batch. Rejects, writing nothing, if `loadRecords` would not accept one of the records. */
  saveRecords: (records: Partial<NotebookRecords>) => Promise<void>;
  removeRecords: (ids: RecordIds) => Promise<void>;
  /** The id of every stored photo record, readable or not. */
  listPhotoIds: () => Promise<string[]>;
  cache: PublicDataCache;
}
