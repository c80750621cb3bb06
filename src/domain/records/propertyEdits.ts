import { omit } from 'es-toolkit';
import { MAX_PRICE_HISTORY_COUNT } from '../../config/limits';
import type { ChecklistMark, ChecklistTopic } from '../../types/checklist.types';
import type { PriceEntry, Property, PropertyDetails } from '../../types/property.types';
import type { PropertyChanges } from '../../types/stores.types';
import { createId } from '../../utils/createId';

function createPriceEntry(priceYen: number, now: Date): PriceEntry {
  return { id: createId(), priceYen, recordedAt: now.toISOString() };
}

export function createPropertyRecord(id: string, details: PropertyDetails, now: Date): Property {
  return {
    ...details,
    id,
    priceHistory: [createPriceEntry(details.askingPriceYen, now)],
    checklist: {},
    rating: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function applyPropertyChanges(property: Property, changes: PropertyChanges, now: Date): Property {
  const changed = { ...property, ...changes };
  if (changed.askingPriceYen === property.askingPriceYen) return changed;
  const priceHistory = [...property.priceHistory, createPriceEntry(changed.askingPriceYen, now)];
  return { ...changed, priceHistory: priceHistory.slice(-MAX_PRICE_HISTORY_COUNT) };
}

/** Neighbours that become equal collapse into the earlier one, because a history lists changes only. */
export function applyPriceEntryRemoval(property: Property, entryId: string): Property {
  const priceHistory = property.priceHistory
    .filter(({ id }) => id !== entryId)
    .filter((entry, index, entries) => entry.priceYen !== entries[index - 1]?.priceYen);
  const latestEntry = priceHistory.at(-1);
  if (!latestEntry) return property;
  return { ...property, priceHistory, askingPriceYen: latestEntry.priceYen };
}

export function applyChecklistMark(
  property: Property,
  topic: ChecklistTopic,
  mark: ChecklistMark | null,
): Property {
  const checklist = mark ? { ...property.checklist, [topic]: mark } : omit(property.checklist, [topic]);
  return { ...property, checklist };
}
