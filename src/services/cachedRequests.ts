import { noop } from 'es-toolkit';
import type { CacheEntry, CacheTable } from '../types/propertyStore.types';
import type { RequestFailure, RequestGate } from '../types/refresh.types';
import type { Notebook, NotebookState } from '../types/stores.types';
import { createInFlightTasks } from '../utils/inFlightTasks';

export interface CachedRequest<Value> {
  cacheKey: string;
  send: (apiKey: string) => Promise<Value>;
  /** Whether any property still has the inputs of this request. If none has, the response is not stored. */
  isInUse: (state: NotebookState) => boolean;
}

export interface CachePolicy {
  now: Date;
  /** Whether an entry of this date replaces the request. */
  isUsable: (cachedAt: string) => boolean;
}

/** After a failure, `entry` is whatever the cache holds, of any age. */
export interface LoadOutcome<Value> {
  entry: CacheEntry<Value> | null;
  failure: RequestFailure | null;
}

type LoadEntry<Value> = (request: CachedRequest<Value>, policy: CachePolicy) => Promise<LoadOutcome<Value>>;

/** Loads from `table`, else from the ministry. Concurrent loads of one key share a request. */
export function createEntryLoader<Value>(
  table: CacheTable<Value>,
  notebook: Notebook,
  gate: RequestGate,
): LoadEntry<Value> {
  const inFlight = createInFlightTasks<LoadOutcome<Value>>();

  async function fetchEntry(request: CachedRequest<Value>, now: Date): Promise<LoadOutcome<Value>> {
    const outcome = await gate.sendRequest(request.send);
    if ('failure' in outcome) return { entry: null, failure: outcome.failure };
    const entry = { value: outcome.value, fetchedAt: now.toISOString() };
    // A result that cannot be cached is still correct for the properties that wait for it.
    await notebook
      .runWrite(async (state) => {
        if (request.isInUse(state)) await table.writeEntry(request.cacheKey, entry);
      })
      .catch(noop);
    return { entry, failure: null };
  }

  return async (request, { now, isUsable }) => {
    // Taken before the read, which may miss the entry of a request that settles meanwhile.
    const earlierTask = inFlight.getTask(request.cacheKey);
    const cached = await table.readEntry(request.cacheKey);
    if (cached && isUsable(cached.fetchedAt)) return { entry: cached, failure: null };
    const outcome = await (earlierTask ?? inFlight.runTask(request.cacheKey, () => fetchEntry(request, now)));
    return { entry: outcome.entry ?? cached, failure: outcome.failure };
  };
}
