import { compact, isEqual } from 'es-toolkit';
import { getSalesYears, mergeSalesData } from '../domain/market/salesWindow';
import { getSalesCacheKey } from '../domain/publicData/cacheKeys';
import { compareTimestamps } from '../domain/records/timestamps';
import type { SalesData } from '../types/market.types';
import type { CacheEntry } from '../types/propertyStore.types';
import type { RequestGate } from '../types/refresh.types';
import type { Services } from '../types/services.types';
import type { Notebook } from '../types/stores.types';
import { type CachePolicy, createEntryLoader, type LoadOutcome } from './cachedRequests';

interface SalesService {
  /** One failed year fails the whole load; a smaller sample would shift the median silently. */
  loadSales: (municipalityCode: string, policy: CachePolicy) => Promise<LoadOutcome<SalesData>>;
  readSales: (municipalityCode: string, years: number[]) => Promise<SalesData | null>;
}

export function createSalesService(services: Services, notebook: Notebook, gate: RequestGate): SalesService {
  const table = services.propertyStore.cache.sales;
  const loadEntry = createEntryLoader(table, notebook, gate);
  /** The price model is memoised per merged object, so the same years must merge to the same object. */
  const mergesByFirstYear = new WeakMap<SalesData, { years: SalesData[]; merged: SalesData }>();

  function mergeYears(firstYear: SalesData, years: SalesData[]): SalesData {
    const previous = mergesByFirstYear.get(firstYear);
    if (previous?.years.every((year, index) => year === years[index])) return previous.merged;
    const merged = mergeSalesData(years);
    mergesByFirstYear.set(firstYear, { years, merged });
    return merged;
  }

  /** Dated by the oldest entry. `null` if a year is missing. */
  function mergeEntries(yearEntries: (CacheEntry<SalesData> | null)[]): CacheEntry<SalesData> | null {
    const entries = compact(yearEntries);
    const [firstEntry] = entries;
    const [fetchedAt] = entries.map((entry) => entry.fetchedAt).sort(compareTimestamps);
    if (!firstEntry || !fetchedAt || entries.length < yearEntries.length) return null;
    const years = entries.map((entry) => entry.value);
    return { fetchedAt, value: mergeYears(firstEntry.value, years) };
  }

  return {
    async loadSales(municipalityCode, { now, isUsable }) {
      const years = getSalesYears(now);
      // All years are fetched again when the window moves, so that `fetchedAt` identifies the window.
      const isUsableYear = (cachedAt: string) =>
        isUsable(cachedAt) && isEqual(getSalesYears(new Date(cachedAt)), years);
      const outcomes = await Promise.all(
        years.map((year) =>
          loadEntry(
            {
              cacheKey: getSalesCacheKey(municipalityCode, year),
              send: (apiKey) => services.publicDataClient.fetchSales(apiKey, municipalityCode, year),
              isInUse: ({ properties }) =>
                Object.values(properties).some((property) => property.municipalityCode === municipalityCode),
            },
            { now, isUsable: isUsableYear },
          ),
        ),
      );
      const failures = compact(outcomes.map(({ failure }) => failure));
      return {
        entry: mergeEntries(outcomes.map(({ entry }) => entry)),
        failure: failures.includes('error') ? 'error' : (failures[0] ?? null),
      };
    },

    async readSales(municipalityCode, years) {
      const reads = years.map((year) => table.readEntry(getSalesCacheKey(municipalityCode, year)));
      return mergeEntries(await Promise.all(reads))?.value ?? null;
    },
  };
}
