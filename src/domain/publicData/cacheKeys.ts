import { HAZARD_KINDS, type HazardKind } from '../../types/hazard.types';
import type { Property } from '../../types/property.types';
import type { PublicData } from '../../types/publicData.types';
import { getSalesYears } from '../market/salesWindow';

export function getSalesCacheKey(municipalityCode: string, year: number): string {
  return `sales:${municipalityCode}:${year}`;
}

export function getPointCacheKey(layer: 'zoning' | HazardKind, pointKey: string): string {
  return `${layer}:${pointKey}`;
}

/** The years behind the property's Market values, which are today's except just after the window moves. */
export function getSnapshotSalesYears({ market }: PublicData, now: Date): number[] {
  return getSalesYears(market.fetchedAt === null ? now : new Date(market.fetchedAt));
}

/** Every cache entry that the property shows or would fetch. */
export function listCacheKeys({ municipalityCode }: Property, publicData: PublicData, now: Date): string[] {
  const layers = ['zoning', ...HAZARD_KINDS] as const;
  const pointKeys = layers.map((layer) => getPointCacheKey(layer, publicData.pointKey));
  if (municipalityCode === null) return pointKeys;
  const years = [...getSalesYears(now), ...getSnapshotSalesYears(publicData, now)];
  return [...pointKeys, ...years.map((year) => getSalesCacheKey(municipalityCode, year))];
}
