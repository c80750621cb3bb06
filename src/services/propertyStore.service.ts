import { chunk, groupBy, trimEnd } from 'es-toolkit';
import { selectNewerById } from '../domain/records/mergeRecords';
import type { KeyValueStorage } from '../types/device.types';
import type { NotebookRecords, UnreadableRecord } from '../types/notebook.types';
import type { PropertyStore } from '../types/propertyStore.types';
import { mapInSteps, runInSlices, type Steps } from '../utils/timeSlices';
import { createPublicDataCache } from './publicDataCache.service';
import {
  decodeValue,
  encodeRecord,
  getRecordKey,
  NOTE_KIND,
  PHOTO_KIND,
  PROPERTY_KIND,
  PUBLIC_DATA_KIND,
  type RecordKind,
  SETTINGS_KIND,
} from './recordCodec';
import { KEYS_PER_BATCH, removeValues, writeValues } from './storageAccess';

/** A record whose key holds an unreadable value is written to that key plus this suffix. */
const ALTERNATE_KEY_SUFFIX = '+';

function getPrimaryKey(key: string): string {
  return trimEnd(key, ALTERNATE_KEY_SUFFIX);
}

/** Omits each key that cannot be read. One such key fails its whole batch, so the rest are read singly. */
async function readValues(storage: KeyValueStorage, keys: string[]): Promise<Record<string, string | null>> {
  try {
    return await storage.getMany(keys);
  } catch {
    const values: Record<string, string | null> = {};
    for (const key of keys) Object.assign(values, await storage.getMany([key]).catch(() => ({})));
    return values;
  }
}

export function createPropertyStore(storage: KeyValueStorage): PropertyStore {
  let unreadableKeys = new Set<string>();

  async function loadRecords(): ReturnType<PropertyStore['loadRecords']> {
    const storedKeys = await storage.getAllKeys();
    const unreadableRecords: UnreadableRecord[] = [];

    function decodeRecord<Item>(kind: RecordKind<Item>, key: string, rawValue: string | null): Item[] {
      if (rawValue === null) {
        unreadableRecords.push({ key, reason: 'readFailed', rawValue });
        return [];
      }
      const result = decodeValue(rawValue, kind.schema);
      if ('data' in result && getRecordKey(kind, result.data) === getPrimaryKey(key)) return [result.data];
      unreadableRecords.push({ key, reason: 'failure' in result ? result.failure : 'corrupt', rawValue });
      return [];
    }

    async function loadKind<Item extends { updatedAt: string }>(kind: RecordKind<Item>): Promise<Item[]> {
      const keys = storedKeys.filter((key) => key.startsWith(kind.keyPrefix));
      const items: Item[] = [];
      for (const batch of chunk(keys, KEYS_PER_BATCH)) {
        const values = await readValues(storage, batch);
        const decoding = mapInSteps(batch, (key) => decodeRecord(kind, key, values[key] ?? null));
        items.push(...(await runInSlices(decoding)).flat());
      }
      // A primary key that became readable again competes with its alternate key.
      return selectNewerById([], items, kind.getId);
    }

    const records = {
      properties: await loadKind(PROPERTY_KIND),
      notes: await loadKind(NOTE_KIND),
      photos: await loadKind(PHOTO_KIND),
      publicData: await loadKind(PUBLIC_DATA_KIND),
      settings: (await loadKind(SETTINGS_KIND))[0] ?? null,
    };
    unreadableKeys = new Set(unreadableRecords.map(({ key }) => key));
    return { records, unreadableRecords };
  }

  function encodeKind<Item>(kind: RecordKind<Item>, records: Item[] = []): Steps<[string, string][]> {
    return mapInSteps(records, (record) => {
      let key = getRecordKey(kind, record);
      while (unreadableKeys.has(key)) key += ALTERNATE_KEY_SUFFIX;
      return [key, encodeRecord(kind, record)];
    });
  }

  function* encodeRecords(records: Partial<NotebookRecords>): Steps<[string, string][]> {
    return [
      ...(yield* encodeKind(PROPERTY_KIND, records.properties)),
      ...(yield* encodeKind(NOTE_KIND, records.notes)),
      ...(yield* encodeKind(PHOTO_KIND, records.photos)),
      ...(yield* encodeKind(PUBLIC_DATA_KIND, records.publicData)),
      ...(yield* encodeKind(SETTINGS_KIND, records.settings ? [records.settings] : [])),
    ];
  }

  return {
    loadRecords,

    async saveRecords(records) {
      await writeValues(storage, await runInSlices(encodeRecords(records)));
    },

    removeRecords({ propertyIds = [], noteIds = [], photoIds = [], publicDataIds = [] }) {
      // The property goes last, so an interruption between batches leaves no record without its property.
      const primaryKeys = [
        ...publicDataIds.map((id) => PUBLIC_DATA_KIND.keyPrefix + id),
        ...photoIds.map((id) => PHOTO_KIND.keyPrefix + id),
        ...noteIds.map((id) => NOTE_KIND.keyPrefix + id),
        ...propertyIds.map((id) => PROPERTY_KIND.keyPrefix + id),
      ];
      return removeValues(storage, (storedKeys) => {
        const readableKeys = storedKeys.filter((key) => !unreadableKeys.has(key));
        const keysByPrimaryKey = groupBy(readableKeys, getPrimaryKey);
        return primaryKeys.flatMap((primaryKey) => keysByPrimaryKey[primaryKey] ?? []);
      });
    },

    async listPhotoIds() {
      const photoKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(PHOTO_KIND.keyPrefix));
      return photoKeys.map((key) => getPrimaryKey(key).slice(PHOTO_KIND.keyPrefix.length));
    },

    cache: createPublicDataCache(storage),
  };
}
