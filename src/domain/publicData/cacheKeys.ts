import { memoize, union } from 'es-toolkit';
import { HAZARD_KINDS, type HazardKind } from '../../types/hazard.types';
import type { NotebookState } from '../../types/stores.types';
import { getSalesYears } from '../market/salesWindow';

const POINT_LAYERS = ['zoning', ...HAZARD_KINDS] as const;

export function getSalesCacheKey(municipalityCode: string, year: number): string {
  return `sales:${municipalityCode}:${year}`;
}

export function getPointCacheKey(layer: 'zoning' | HazardKind, pointKey: string): string {
  return `${layer}:${pointKey}`;
}

/** The years behind Market values of this date, which are today's except just after the window moves. */
export function getFetchedSalesYears(fetchedAt: string | null, now: Date): number[] {
  return getSalesYears(fetchedAt === null ? now : new Date(fetchedAt));
}

/** Every cache entry that a property shows or would fetch. */
export function getUsedCacheKeys({ properties, publicData }: NotebookState, now: Date): Set<string> {
  const cacheKeys = new Set<string>();
  const todaysYears = getSalesYears(now);
  // Properties that share sales share their date, and date arithmetic is the slow part.
  const getYears = memoize((fetchedAt: string | null) =>
    union(todaysYears, getFetchedSalesYears(fetchedAt, now)),
  );
  for (const { propertyId, pointKey, market } of Object.values(publicData)) {
    POINT_LAYERS.forEach((layer) => cacheKeys.add(getPointCacheKey(layer, pointKey)));
    const municipalityCode = properties[propertyId]?.municipalityCode;
    if (!municipalityCode) continue;
    getYears(market.fetchedAt).forEach((year) => cacheKeys.add(getSalesCacheKey(municipalityCode, year)));
  }
  return cacheKeys;
}
