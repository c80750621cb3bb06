import { identity, isEqual } from 'es-toolkit';
import { summarizeMarket } from '../domain/market/marketSummary';
import { getFetchedSalesYears } from '../domain/publicData/cacheKeys';
import { findPropertyRecords } from '../domain/publicData/propertyRecords';
import {
  getInputKey,
  getSnapshot,
  markSections,
  replaceHazard,
  type Section,
  toHazardInfo,
  toMarketSnapshot,
} from '../domain/publicData/sections';
import { canResolveFromCache } from '../domain/publicData/snapshots';
import { getNextTimestamp } from '../domain/records/timestamps';
import type { MarketSummary } from '../types/market.types';
import type { Property } from '../types/property.types';
import type { CacheEntry } from '../types/propertyStore.types';
import type { PublicData } from '../types/publicData.types';
import type { RequestGate } from '../types/refresh.types';
import type { Services } from '../types/services.types';
import type { Notebook, PublicDataActions } from '../types/stores.types';
import type { CachePolicy, LoadOutcome } from './cachedRequests';
import { createPointDataService } from './pointData.service';
import { createSalesService } from './sales.service';

type Update = (publicData: PublicData) => PublicData;

export interface RefreshOptions {
  bypassCache: boolean;
}

/** No method rejects. A failure becomes the state of its section. */
export interface SectionRefresh extends Pick<PublicDataActions, 'readSales' | 'completeHazardGrid'> {
  /** Resolves when every section has its new state. Each is committed as soon as its own result arrives. */
  refreshSections: (propertyId: string, sections: Section[], options: RefreshOptions) => Promise<void>;
}

/** After a failure a section keeps its values. One without values takes those of an expired cache entry. */
function toUpdate<Value>(
  section: Section,
  { entry, failure }: LoadOutcome<Value>,
  applyEntry: (publicData: PublicData, entry: CacheEntry<Value>) => PublicData,
): Update {
  return (publicData) => {
    const takesEntry = entry && (!failure || getSnapshot(publicData, section).fetchedAt === null);
    const updated = takesEntry ? applyEntry(publicData, entry) : publicData;
    return failure ? markSections(updated, [section], failure) : updated;
  };
}

export function createSectionRefresh(
  services: Services,
  notebook: Notebook,
  gate: RequestGate,
): SectionRefresh {
  const { clock } = services;
  const sales = createSalesService(services, notebook, gate);
  const pointData = createPointDataService(services, notebook, gate);

  /** Does nothing if the property was deleted, or the sections' inputs changed, since `requested`. */
  function commitUpdate(
    requested: PublicData,
    sections: Section[],
    update: Update,
    updateOnFailure: Update = (current) => markSections(current, sections, 'error'),
  ): Promise<void> {
    return notebook.runWrite(async (state) => {
      const current = state.publicData[requested.propertyId];
      if (!current) return;
      if (sections.some((section) => getInputKey(current, section) !== getInputKey(requested, section)))
        return;
      try {
        const updated = update(current);
        if (isEqual(updated, current)) return;
        const updatedAt = getNextTimestamp(current.updatedAt, clock.getNow());
        await notebook.commitRecords({ publicData: [{ ...updated, updatedAt }] });
      } catch {
        // The one state change without a write: otherwise the section would appear to load forever.
        const publicData = { ...state.publicData, [current.propertyId]: updateOnFailure(current) };
        notebook.store.setState({ publicData });
      }
    });
  }

  /** Runs outside the write lock, so that a Save does not wait for the price model. */
  async function loadMarket(property: Property, policy: CachePolicy): Promise<LoadOutcome<MarketSummary>> {
    const { entry, failure } = await sales.loadSales(property.municipalityCode ?? '', policy);
    if (!entry) return { entry, failure };
    try {
      return {
        entry: { ...entry, value: await summarizeMarket(entry.value, property, policy.now) },
        failure,
      };
    } catch {
      return { entry: null, failure: 'error' };
    }
  }

  async function loadSection(property: Property, section: Section, policy: CachePolicy): Promise<Update> {
    if (section === 'market') {
      return toUpdate(section, await loadMarket(property, policy), (publicData, { value, fetchedAt }) => ({
        ...publicData,
        market: toMarketSnapshot(value, fetchedAt),
      }));
    }
    if (section === 'zoning') {
      return toUpdate(section, await pointData.loadZoning(property, policy), (publicData, entry) => ({
        ...publicData,
        zoning: { ...entry.value, state: 'ok', fetchedAt: entry.fetchedAt },
      }));
    }
    return toUpdate(section, await pointData.loadHazard(property, section, policy), (publicData, entry) =>
      replaceHazard(publicData, section, toHazardInfo(entry.value, entry.fetchedAt)),
    );
  }

  return {
    async refreshSections(propertyId, sections, { bypassCache }) {
      const records = findPropertyRecords(notebook.store.getState(), propertyId);
      if (!records) return;
      const { property, publicData } = records;
      const now = clock.getNow();
      // Writes run in order, so this one precedes the results without delaying the requests.
      const marked = commitUpdate(publicData, sections, (current) =>
        markSections(current, sections, 'pending'),
      );
      const refreshes = sections.map(async (section) => {
        const isUsable = (cachedAt: string) =>
          !bypassCache && canResolveFromCache(getSnapshot(publicData, section), cachedAt, now);
        await commitUpdate(publicData, [section], await loadSection(property, section, { now, isUsable }));
      });
      await Promise.all([marked, ...refreshes]);
    },

    async readSales(propertyId) {
      const records = findPropertyRecords(notebook.store.getState(), propertyId);
      if (!records?.property.municipalityCode) return null;
      const years = getFetchedSalesYears(records.publicData.market.fetchedAt, clock.getNow());
      return sales.readSales(records.property.municipalityCode, years);
    },

    async completeHazardGrid(propertyId, hazard) {
      const records = findPropertyRecords(notebook.store.getState(), propertyId);
      if (!records?.publicData.pointKey) return null;
      const { property, publicData } = records;
      const now = clock.getNow();
      const isCurrent = ({ hazards }: PublicData, cachedAt: string) =>
        hazards[hazard].fetchedAt === cachedAt || canResolveFromCache(hazards[hazard], cachedAt, now);

      const isUsable = (cachedAt: string) => isCurrent(publicData, cachedAt);
      const { entry } = await pointData.loadHazard(property, hazard, { now, isUsable });
      if (!entry) return null;
      const { value, fetchedAt } = await pointData.loadSurroundings(property, hazard, entry);
      const addSurroundings: Update = (current) => {
        if (!isCurrent(current, fetchedAt)) return current;
        const previous = current.hazards[hazard];
        const info = toHazardInfo(value, fetchedAt);
        // More tiles for the same reading do not settle a pending or failed Refresh.
        const state = previous.fetchedAt === fetchedAt ? previous.state : info.state;
        return replaceHazard(current, hazard, { ...info, state });
      };
      // The level at the point stays valid if its surroundings cannot be stored.
      await commitUpdate(publicData, [hazard], addSurroundings, identity);
      return value.grid;
    },
  };
}
