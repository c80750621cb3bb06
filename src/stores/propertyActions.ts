import { isEqual, noop, omit } from 'es-toolkit';
import { getPointKey } from '../domain/publicData/pendingPublicData';
import {
  applyChecklistMark,
  applyPriceEntryRemoval,
  applyPropertyChanges,
  createPropertyRecord,
} from '../domain/records/propertyEdits';
import { pruneCompareIds } from '../domain/records/settings';
import { getNextTimestamp } from '../domain/records/timestamps';
import { removeOrphanFiles } from '../services/photos.service';
import type { Property } from '../types/property.types';
import type { Services } from '../types/services.types';
import type { Settings } from '../types/settings.types';
import type { Notebook, NotebookActions, NotebookState } from '../types/stores.types';
import { requireProperty } from './notebook.store';

type PropertyActions = Pick<
  NotebookActions,
  'createProperty' | 'updateProperty' | 'removePriceEntry' | 'setChecklistMark' | 'deleteProperty'
>;

function isSameLocation(first: Property, second: Property): boolean {
  return first.municipalityCode === second.municipalityCode && getPointKey(first) === getPointKey(second);
}

export function createPropertyActions(
  services: Services,
  notebook: Notebook,
  fetchDueSections: (propertyId: string) => void,
): PropertyActions {
  const { clock, propertyStore } = services;

  /** `null` when `compareIds` is valid for `properties` as it is. */
  function getPrunedSettings(settings: Settings, properties: NotebookState['properties']): Settings | null {
    const pruned = pruneCompareIds(settings, properties);
    if (pruned === settings) return null;
    return { ...pruned, updatedAt: getNextTimestamp(settings.updatedAt, clock.getNow()) };
  }

  async function commitEdit(state: NotebookState, previous: Property, edited: Property): Promise<void> {
    if (isEqual(previous, edited)) return;
    const property = { ...edited, updatedAt: getNextTimestamp(previous.updatedAt, clock.getNow()) };
    const settings = getPrunedSettings(state.settings, { ...state.properties, [property.id]: property });
    await notebook.commitRecords({ properties: [property], settings });
    if (!isSameLocation(previous, property)) await notebook.pruneCache();
  }

  function editProperty(propertyId: string, edit: (property: Property) => Property): Promise<void> {
    return notebook.runWrite((state) => {
      const previous = requireProperty(state, propertyId);
      return commitEdit(state, previous, edit(previous));
    });
  }

  return {
    async createProperty(propertyId, details) {
      await notebook.runWrite((state) => {
        const now = clock.getNow();
        const previous = state.properties[propertyId];
        if (previous) return commitEdit(state, previous, applyPropertyChanges(previous, details, now));
        return notebook.commitRecords({ properties: [createPropertyRecord(propertyId, details, now)] });
      });
      fetchDueSections(propertyId);
    },

    async updateProperty(propertyId, changes) {
      await editProperty(propertyId, (property) => applyPropertyChanges(property, changes, clock.getNow()));
      fetchDueSections(propertyId);
    },

    removePriceEntry: (propertyId, entryId) =>
      editProperty(propertyId, (property) => applyPriceEntryRemoval(property, entryId)),

    setChecklistMark: (propertyId, topic, mark) =>
      editProperty(propertyId, (property) => applyChecklistMark(property, topic, mark)),

    deleteProperty: (propertyId) =>
      notebook.runWrite(async (state) => {
        await propertyStore.removeRecords({
          propertyIds: [propertyId],
          publicDataIds: [propertyId],
          noteIds: state.notes[propertyId]?.map(({ id }) => id),
          photoIds: state.photos[propertyId]?.map(({ id }) => id),
        });
        const properties = omit(state.properties, [propertyId]);
        const settings = getPrunedSettings(state.settings, properties);
        // Deleting must work on a full disk. If this write fails, loading prunes `compareIds`.
        await propertyStore.saveRecords({ settings }).catch(noop);
        notebook.store.setState({
          properties,
          publicData: omit(state.publicData, [propertyId]),
          notes: omit(state.notes, [propertyId]),
          photos: omit(state.photos, [propertyId]),
          settings: settings ?? state.settings,
        });
        await removeOrphanFiles(services);
        await notebook.pruneCache();
      }),
  };
}
