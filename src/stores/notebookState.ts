import { groupBy, keyBy, mapValues, union, uniqBy } from 'es-toolkit';
import { reconcilePublicData } from '../domain/publicData/pendingPublicData';
import { DEFAULT_SETTINGS, pruneCompareIds } from '../domain/records/settings';
import { compareTimestamps } from '../domain/records/timestamps';
import type { NotebookRecords } from '../types/notebook.types';
import type { Note, Photo } from '../types/property.types';
import type { NotebookState } from '../types/stores.types';

export const INITIAL_NOTEBOOK_STATE: NotebookState = {
  loadStatus: 'loading',
  properties: {},
  publicData: {},
  notes: {},
  photos: {},
  settings: DEFAULT_SETTINGS,
  unreadableRecords: [],
};

function compareOldestFirst(first: Note | Photo, second: Note | Photo): number {
  return compareTimestamps(first.createdAt, second.createdAt);
}

function compareNewestFirst(first: Note, second: Note): number {
  return compareOldestFirst(second, first);
}

function mergeEntries<Item>(map: Record<string, Item>, changes: Record<string, Item>): Record<string, Item> {
  if (Object.keys(changes).length === 0) return map;
  return Object.keys(map).length === 0 ? changes : { ...map, ...changes };
}

function mergeLists<Item extends Note | Photo>(
  lists: Record<string, Item[]>,
  items: Item[],
  compareItems: (first: Item, second: Item) => number,
): Record<string, Item[]> {
  const changedLists = mapValues(
    groupBy(items, (item) => item.propertyId),
    (changedItems, propertyId) =>
      uniqBy([...changedItems, ...(lists[propertyId] ?? [])], (item) => item.id).sort(compareItems),
  );
  return mergeEntries(lists, changedLists);
}

/** The state after adding or replacing `records`. Every other entry keeps its identity. */
export function applyRecords(state: NotebookState, records: Partial<NotebookRecords>): NotebookState {
  const changedProperties = keyBy(records.properties ?? [], (property) => property.id);
  const properties = mergeEntries(state.properties, changedProperties);

  const incomingPublicData = keyBy(records.publicData ?? [], (publicData) => publicData.propertyId);
  const changedPublicData: NotebookState['publicData'] = {};
  for (const id of union(Object.keys(changedProperties), Object.keys(incomingPublicData))) {
    const property = properties[id];
    if (!property) continue;
    const publicData = reconcilePublicData(property, incomingPublicData[id] ?? state.publicData[id]);
    if (publicData !== state.publicData[id]) changedPublicData[id] = publicData;
  }

  return {
    ...state,
    properties,
    publicData: mergeEntries(state.publicData, changedPublicData),
    notes: mergeLists(state.notes, records.notes ?? [], compareNewestFirst),
    photos: mergeLists(state.photos, records.photos ?? [], compareOldestFirst),
    settings: pruneCompareIds(records.settings ?? state.settings, properties),
  };
}
