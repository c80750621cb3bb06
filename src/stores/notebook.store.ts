import { Mutex, noop } from 'es-toolkit';
import { createStore } from 'zustand';
import { getUsedCacheKeys } from '../domain/publicData/cacheKeys';
import { type PhotoServices, removeOrphanFiles } from '../services/photos.service';
import type { Property } from '../types/property.types';
import type { Services } from '../types/services.types';
import type { Notebook, NotebookState } from '../types/stores.types';
import { StorageError } from '../utils/errors';
import { applyRecords, INITIAL_NOTEBOOK_STATE } from './notebookState';

export function requireProperty(state: NotebookState, propertyId: string): Property {
  const property = state.properties[propertyId];
  if (!property) throw new StorageError('writeFailed', `No property has the id ${propertyId}`);
  return property;
}

export function createNotebook(services: PhotoServices & Pick<Services, 'clock'>): Notebook {
  const { propertyStore, clock } = services;
  const store = createStore(() => INITIAL_NOTEBOOK_STATE);
  const mutex = new Mutex();

  async function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  async function pruneCache(): Promise<void> {
    const usedKeys = getUsedCacheKeys(store.getState(), clock.getNow());
    await propertyStore.cache.retainEntries(usedKeys).catch(noop);
  }

  async function load(): Promise<void> {
    const loaded = await propertyStore.loadRecords().catch(() => null);
    if (!loaded) {
      // A failed reload leaves a loaded notebook usable.
      if (store.getState().loadStatus === 'loading') store.setState({ loadStatus: 'failed' });
      return;
    }
    const { records, unreadableRecords } = loaded;
    store.setState({
      ...applyRecords(INITIAL_NOTEBOOK_STATE, records),
      unreadableRecords,
      loadStatus: 'ready',
    });
    await removeOrphanFiles(services);
    await pruneCache();
  }

  return {
    store,
    pruneCache,
    load: () => runExclusive(load),
    runWrite: (write) =>
      runExclusive(() => {
        const state = store.getState();
        // A write before a successful load could replace a record that was never read.
        if (state.loadStatus !== 'ready') {
          throw new StorageError('writeFailed', `Cannot write while loadStatus is ${state.loadStatus}`);
        }
        return write(state);
      }),
    async commitRecords(records) {
      await propertyStore.saveRecords(records);
      store.setState((state) => applyRecords(state, records));
    },
  };
}
