import { debounce } from 'es-toolkit';
import { getPointCacheKey } from '../domain/publicData/cacheKeys';
import { createRefreshQueue } from '../services/refreshQueue.service';
import { createSectionRefresh } from '../services/sectionRefresh.service';
import type { Unsubscribe } from '../types/device.types';
import type { Services } from '../types/services.types';
import type { Stores } from '../types/stores.types';
import { createAttachmentActions } from './attachmentActions';
import { clearCache } from './clearCache';
import { createConnection } from './connection.store';
import { importRecords } from './importRecords';
import { createNotebook } from './notebook.store';
import { createPropertyActions } from './propertyActions';
import { createSettingsActions } from './settingsActions';

/** A captive portal or a DNS failure ends without any connectivity event. */
const UNREACHABLE_RETRY_DELAY_MS = 60_000;

export function createStores(services: Services): Stores {
  const scheduleRetry = debounce(startDueFetches, UNREACHABLE_RETRY_DELAY_MS);
  const notebook = createNotebook(services);
  const connection = createConnection(services, scheduleRetry);
  const sectionRefresh = createSectionRefresh(services, notebook, connection);
  const queue = createRefreshQueue(notebook, connection, sectionRefresh, services.clock);

  function startDueFetches(): void {
    // With nothing to fetch, no successful request would ever end the offline state.
    if (!connection.store.getState().isOnline && !queue.hasDueSections()) connection.setReachable(true);
    void queue.fetchDueProperties();
  }

  const actions: Stores['actions'] = {
    ...createPropertyActions(services, notebook, (propertyId) => void queue.fetchActiveProperty(propertyId)),
    ...createAttachmentActions(services, notebook),
    ...createSettingsActions(services, notebook),
    fetchDueSections: queue.fetchDueSections,
    readSales: sectionRefresh.readSales,
    completeHazardGrid: sectionRefresh.completeHazardGrid,
    deleteApiKey: connection.deleteApiKey,

    async loadNotebook() {
      await notebook.load();
      startDueFetches();
    },

    async mergeRecords(records, photoContents) {
      await importRecords(services, notebook, records, photoContents);
      startDueFetches();
    },

    refreshProperty(propertyId) {
      connection.clearKeyRejection();
      return queue.refreshProperty(propertyId);
    },

    retryFetches() {
      connection.clearKeyRejection();
      return queue.fetchDueProperties();
    },

    async readHazardGrid(propertyId, hazard) {
      const pointKey = notebook.store.getState().publicData[propertyId]?.pointKey;
      if (!pointKey) return null;
      const entry = await services.propertyStore.cache.hazards.readEntry(getPointCacheKey(hazard, pointKey));
      return entry?.value.grid ?? null;
    },

    async clearCache() {
      await clearCache(services, notebook);
      startDueFetches();
    },

    async saveApiKey(apiKey) {
      const outcome = await connection.saveApiKey(apiKey);
      if (outcome === 'saved') startDueFetches();
      return outcome;
    },
  };

  function start(): Unsubscribe {
    connection.setEnabled(true);
    const unsubscribeFromForeground = services.appLifecycle.subscribeToForeground(startDueFetches);
    const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
      connection.setDeviceOnline(isOnline);
      if (isOnline) startDueFetches();
    });
    void Promise.all([connection.loadApiKey(), notebook.load()]).then(startDueFetches);

    return () => {
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
      connection.setEnabled(false);
      scheduleRetry.cancel();
      queue.clearQueue();
    };
  }

  return { notebook: notebook.store, connection: connection.store, actions, start };
}
