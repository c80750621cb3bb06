import { delay, sortBy } from 'es-toolkit';
import PQueue from 'p-queue';
import { findPropertyRecords } from '../domain/publicData/propertyRecords';
import {
  getSnapshot,
  listFetchableSections,
  listHazardsLackingSurroundings,
  type Section,
} from '../domain/publicData/sections';
import { needsFetch } from '../domain/publicData/snapshots';
import type { Clock } from '../types/device.types';
import type { HazardKind } from '../types/hazard.types';
import type { RequestGate } from '../types/refresh.types';
import type { Notebook } from '../types/stores.types';
import type { SectionRefresh } from './sectionRefresh.service';

/** Low, so that a property the user has just saved waits behind few requests in the client's paced queue. */
const BACKGROUND_CONCURRENCY = 2;

/** The stored snapshot states are the queue's only persistent state. No method rejects. */
export interface RefreshQueue {
  /** Starts at once, ahead of the background work. */
  fetchDueSections: (propertyId: string) => Promise<void>;
  /** Starts at once and bypasses the cache. */
  refreshProperty: (propertyId: string) => Promise<void>;
  /** Queues every property that has due work, and resolves when their scores have settled. */
  fetchDueProperties: () => Promise<void>;
  hasDueSections: () => boolean;
  /** Drops the work that has not started. */
  clearQueue: () => void;
}

export function createRefreshQueue(
  notebook: Notebook,
  gate: RequestGate,
  sectionRefresh: SectionRefresh,
  clock: Clock,
): RefreshQueue {
  const scoreQueue = new PQueue({ concurrency: BACKGROUND_CONCURRENCY });
  const surroundingsQueue = new PQueue({ concurrency: BACKGROUND_CONCURRENCY });
  const waitingPropertyIds = new Set<string>();

  function listDueSections(propertyId: string): Section[] {
    const records = findPropertyRecords(notebook.store.getState(), propertyId);
    if (!records || records.property.status === 'archived') return [];
    const now = clock.getNow();
    return listFetchableSections(records.property).filter((section) => {
      const snapshot = getSnapshot(records.publicData, section);
      // Without requests only the cache can answer, which matters to a section that has no values.
      return gate.canSendRequests() ? needsFetch(snapshot, now) : snapshot.fetchedAt === null;
    });
  }

  function listDueSurroundings(propertyId: string): HazardKind[] {
    const records = findPropertyRecords(notebook.store.getState(), propertyId);
    if (!records || records.property.status === 'archived' || !gate.canSendRequests()) return [];
    return listHazardsLackingSurroundings(records.property, records.publicData);
  }

  function queueSurroundings(propertyId: string): void {
    if (listDueSurroundings(propertyId).length === 0) return;
    void surroundingsQueue.add(() =>
      Promise.all(
        listDueSurroundings(propertyId).map((hazard) =>
          sectionRefresh.completeHazardGrid(propertyId, hazard),
        ),
      ),
    );
  }

  async function fetchDueSections(propertyId: string): Promise<void> {
    const sections = listDueSections(propertyId);
    if (sections.length > 0)
      await sectionRefresh.refreshSections(propertyId, sections, { bypassCache: false });
    queueSurroundings(propertyId);
  }

  function queueProperty(propertyId: string): void {
    if (waitingPropertyIds.has(propertyId)) return;
    waitingPropertyIds.add(propertyId);
    void scoreQueue.add(async () => {
      // Results from memory resolve in microtasks, which would keep touch events waiting.
      await delay(0);
      waitingPropertyIds.delete(propertyId);
      await fetchDueSections(propertyId);
    });
  }

  return {
    fetchDueSections,

    async refreshProperty(propertyId) {
      const property = notebook.store.getState().properties[propertyId];
      if (!property) return;
      await sectionRefresh.refreshSections(propertyId, listFetchableSections(property), {
        bypassCache: true,
      });
      queueSurroundings(propertyId);
    },

    async fetchDueProperties() {
      const dueProperties = Object.values(notebook.store.getState().properties).filter(
        ({ id }) => listDueSections(id).length > 0 || listDueSurroundings(id).length > 0,
      );
      // Neighbours in the queue then share one parsed sales table and one fitted model.
      sortBy(dueProperties, ['municipalityCode']).forEach(({ id }) => queueProperty(id));
      await scoreQueue.onIdle();
    },

    clearQueue() {
      scoreQueue.clear();
      surroundingsQueue.clear();
      waitingPropertyIds.clear();
    },

    hasDueSections: () =>
      Object.keys(notebook.store.getState().properties).some((id) => listDueSections(id).length > 0),
  };
}
