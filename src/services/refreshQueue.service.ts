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
import { isLater } from '../domain/records/timestamps';
import type { Clock } from '../types/device.types';
import type { HazardKind } from '../types/hazard.types';
import type { RequestGate } from '../types/refresh.types';
import type { Notebook } from '../types/stores.types';
import type { SectionRefresh } from './sectionRefresh.service';

/** Low, so that a property the user has just saved waits behind few requests in the client's paced queue. */
const BACKGROUND_CONCURRENCY = 2;

/** The stored snapshot states are the queue's only persistent state. No method rejects. */
interface RefreshQueue {
  /** Starts at once, ahead of the background work. Includes an archived property. */
  fetchDueSections: (propertyId: string) => Promise<void>;
  /** `fetchDueSections`, unless the property is archived. */
  fetchActiveProperty: (propertyId: string) => Promise<void>;
  /** Starts at once and bypasses the cache. */
  refreshProperty: (propertyId: string) => Promise<void>;
  /** Queues every unarchived property that has due work, and resolves when their scores have settled. */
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

  function isActive(propertyId: string): boolean {
    return notebook.store.getState().properties[propertyId]?.status !== 'archived';
  }

  function listDueSections(propertyId: string): Section[] {
    const records = findPropertyRecords(notebook.store.getState(), propertyId);
    if (!records) return [];
    const now = clock.getNow();
    return listFetchableSections(records.property).filter((section) => {
      const snapshot = getSnapshot(records.publicData, section);
      // Without requests only the cache can answer, which matters to a section that has no values.
      return gate.canSendRequests() ? needsFetch(snapshot, now) : snapshot.fetchedAt === null;
    });
  }

  function listDueSurroundings(propertyId: string): HazardKind[] {
    const records = findPropertyRecords(notebook.store.getState(), propertyId);
    if (!records || !gate.canSendRequests()) return [];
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

  async function fetchActiveProperty(propertyId: string): Promise<void> {
    if (isActive(propertyId)) await fetchDueSections(propertyId);
  }

  /** Properties of one municipality must be judged on the same sales. The cache answers for each of them. */
  function queueOlderMarkets(refreshedId: string): void {
    const { properties, publicData } = notebook.store.getState();
    const refreshedAt = publicData[refreshedId]?.market.fetchedAt;
    if (!refreshedAt) return;
    for (const { id, municipalityCode } of Object.values(properties)) {
      const fetchedAt = publicData[id]?.market.fetchedAt;
      if (municipalityCode !== properties[refreshedId]?.municipalityCode) continue;
      if (!fetchedAt || !isLater(refreshedAt, fetchedAt)) continue;
      void scoreQueue.add(async () => {
        await delay(0);
        await sectionRefresh.refreshSections(id, ['market'], { bypassCache: false });
      });
    }
  }

  function queueProperty(propertyId: string): void {
    if (waitingPropertyIds.has(propertyId)) return;
    waitingPropertyIds.add(propertyId);
    void scoreQueue.add(async () => {
      // Results from memory resolve in microtasks, which would keep touch events waiting.
      await delay(0);
      waitingPropertyIds.delete(propertyId);
      await fetchActiveProperty(propertyId);
    });
  }

  return {
    fetchDueSections,
    fetchActiveProperty,

    async refreshProperty(propertyId) {
      const property = notebook.store.getState().properties[propertyId];
      if (!property) return;
      await sectionRefresh.refreshSections(propertyId, listFetchableSections(property), {
        bypassCache: true,
      });
      queueOlderMarkets(propertyId);
      queueSurroundings(propertyId);
    },

    async fetchDueProperties() {
      const dueProperties = Object.values(notebook.store.getState().properties).filter(
        ({ id }) => isActive(id) && (listDueSections(id).length > 0 || listDueSurroundings(id).length > 0),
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
      Object.keys(notebook.store.getState().properties).some(
        (id) => isActive(id) && listDueSections(id).length > 0,
      ),
  };
}
