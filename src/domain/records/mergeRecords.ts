import { isEqual } from 'es-toolkit';
import type { NotebookRecords } from '../../types/notebook.types';
import type { Note, Photo } from '../../types/property.types';
import type { Settings } from '../../types/settings.types';
import { isLater } from './timestamps';

/** The records of `candidates` that are new or newer, and at most one for each id. */
export function selectNewerById<Item extends { updatedAt: string }>(
  existing: Item[],
  candidates: Item[],
  getId: (item: Item) => string,
): Item[] {
  const existingById = new Map(existing.map((item) => [getId(item), item]));
  const newerById = new Map<string, Item>();
  for (const candidate of candidates) {
    const id = getId(candidate);
    const current = newerById.get(id) ?? existingById.get(id);
    if (!current || isLater(candidate.updatedAt, current.updatedAt)) newerById.set(id, candidate);
  }
  return [...newerById.values()];
}

/** A note or photo never moves to another property, so a record that claims to is skipped. */
function selectNewerAttachments<Item extends Note | Photo>(existing: Item[], candidates: Item[]): Item[] {
  const propertyIdsById = new Map(existing.map(({ id, propertyId }) => [id, propertyId]));
  const unmoved = candidates.filter(
    ({ id, propertyId }) => (propertyIdsById.get(id) ?? propertyId) === propertyId,
  );
  return selectNewerById(existing, unmoved, ({ id }) => id);
}

function selectNewerSettings(existing: NotebookRecords, incoming: Settings | null): Settings | null {
  if (!incoming || isEqual(existing.settings, incoming)) return null;
  // On a fresh install the user may have chosen a language before importing.
  if (!existing.settings || existing.properties.length === 0) return incoming;
  // A tie goes to `incoming`: a later part of one export restores its share of `compareIds`.
  return isLater(existing.settings.updatedAt, incoming.updatedAt) ? null : incoming;
}

/** The records of `incoming` that an import writes. A record of an unknown property is skipped. */
export function selectNewerRecords(existing: NotebookRecords, incoming: NotebookRecords): NotebookRecords {
  const propertyIds = new Set([...existing.properties, ...incoming.properties].map(({ id }) => id));
  const hasProperty = ({ propertyId }: { propertyId: string }) => propertyIds.has(propertyId);
  return {
    properties: selectNewerById(existing.properties, incoming.properties, ({ id }) => id),
    notes: selectNewerAttachments(existing.notes, incoming.notes.filter(hasProperty)),
    photos: selectNewerAttachments(existing.photos, incoming.photos.filter(hasProperty)),
    publicData: selectNewerById(
      existing.publicData,
      incoming.publicData.filter(hasProperty),
      ({ propertyId }) => propertyId,
    ),
    settings: selectNewerSettings(existing, incoming.settings),
  };
}
