import { noop } from 'es-toolkit';
import { getPoint } from '../domain/geo/point';
import { isGridComplete } from '../domain/hazards/hazardGrid';
import { getPointCacheKey } from '../domain/publicData/cacheKeys';
import { getPointKey } from '../domain/publicData/pendingPublicData';
import type { HazardKind, ZoningReading } from '../types/hazard.types';
import type { Coordinates } from '../types/location.types';
import type { Property } from '../types/property.types';
import type { CacheEntry } from '../types/propertyStore.types';
import type { HazardQuery, HazardResult } from '../types/publicData.types';
import type { RequestGate } from '../types/refresh.types';
import type { Services } from '../types/services.types';
import type { Notebook } from '../types/stores.types';
import { createInFlightTasks } from '../utils/inFlightTasks';
import { type CachedRequest, type CachePolicy, createEntryLoader, type LoadOutcome } from './cachedRequests';

type HazardEntry = CacheEntry<HazardResult>;

/** Every method takes a property that has coordinates. */
interface PointDataService {
  loadZoning: (property: Property, policy: CachePolicy) => Promise<LoadOutcome<ZoningReading>>;
  loadHazard: (
    property: Property,
    hazard: HazardKind,
    policy: CachePolicy,
  ) => Promise<LoadOutcome<HazardResult>>;
  /** Resolves with `entry` plus the neighbouring tiles that could be fetched. */
  loadSurroundings: (property: Property, hazard: HazardKind, entry: HazardEntry) => Promise<HazardEntry>;
}

function requirePoint(property: Property): Coordinates {
  const point = getPoint(property);
  if (!point) throw new Error(`Property ${property.id} has no coordinates`);
  return point;
}

function createHazardQuery(property: Property, hazard: HazardKind): HazardQuery {
  return { hazard, point: requirePoint(property), municipalityCode: property.municipalityCode };
}

function createPointRequest<Value>(
  property: Property,
  layer: 'zoning' | HazardKind,
  send: CachedRequest<Value>['send'],
): CachedRequest<Value> {
  const pointKey = getPointKey(property);
  return {
    cacheKey: getPointCacheKey(layer, pointKey),
    send,
    isInUse: ({ publicData }) => Object.values(publicData).some((results) => results.pointKey === pointKey),
  };
}

export function createPointDataService(
  { propertyStore: { cache }, publicDataClient }: Services,
  notebook: Notebook,
  gate: RequestGate,
): PointDataService {
  const loadZoningEntry = createEntryLoader(cache.zoning, notebook, gate);
  const loadHazardEntry = createEntryLoader(cache.hazards, notebook, gate);
  const surroundingsInFlight = createInFlightTasks<HazardEntry>();

  async function fetchSurroundings(
    query: HazardQuery,
    cacheKey: string,
    entry: HazardEntry,
  ): Promise<HazardEntry> {
    const outcome = await gate.sendRequest((apiKey) =>
      publicDataClient.fetchSurroundings(apiKey, query, entry.value.grid),
    );
    if ('failure' in outcome) return entry;
    const completedEntry = { ...entry, value: { ...entry.value, grid: outcome.value } };
    await notebook
      .runWrite(async () => {
        // A Refresh may have replaced the entry meanwhile, or a deletion removed it.
        const storedEntry = await cache.hazards.readEntry(cacheKey);
        if (storedEntry?.fetchedAt === entry.fetchedAt)
          await cache.hazards.writeEntry(cacheKey, completedEntry);
      })
      .catch(noop);
    return completedEntry;
  }

  return {
    loadZoning(property, policy) {
      const send = (apiKey: string) => publicDataClient.fetchZoning(apiKey, requirePoint(property));
      return loadZoningEntry(createPointRequest(property, 'zoning', send), policy);
    },

    loadHazard(property, hazard, policy) {
      const send = (apiKey: string) =>
        publicDataClient.fetchHazard(apiKey, createHazardQuery(property, hazard));
      return loadHazardEntry(createPointRequest(property, hazard, send), policy);
    },

    async loadSurroundings(property, hazard, entry) {
      if (isGridComplete(entry.value.grid)) return entry;
      const cacheKey = getPointCacheKey(hazard, getPointKey(property));
      return surroundingsInFlight.runTask(`${cacheKey}@${entry.fetchedAt}`, () =>
        fetchSurroundings(createHazardQuery(property, hazard), cacheKey, entry),
      );
    },
  };
}
