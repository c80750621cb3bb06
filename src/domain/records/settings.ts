import { uniq } from 'es-toolkit';
import type { Property } from '../../types/property.types';
import type { Settings } from '../../types/settings.types';
import { EPOCH_TIMESTAMP } from './timestamps';

export const DEFAULT_SETTINGS: Settings = {
  weights: { value: 1, building: 1, location: 1, disaster: 1 },
  compareIds: [],
  language: null,
  loan: null,
  listSort: 'dateAdded',
  lastExportedAt: null,
  updatedAt: EPOCH_TIMESTAMP,
};

export function isComparable(property: Property | undefined): boolean {
  return property !== undefined && property.status !== 'archived';
}

/** Drops missing and archived properties from `compareIds`. Returns `settings` itself if there is none. */
export function pruneCompareIds(settings: Settings, properties: Record<string, Property>): Settings {
  const compareIds = uniq(settings.compareIds).filter((id) => isComparable(properties[id]));
  return compareIds.length === settings.compareIds.length ? settings : { ...settings, compareIds };
}
