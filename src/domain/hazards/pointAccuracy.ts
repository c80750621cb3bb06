import type { LocationPrecision } from '../../types/location.types';
import type { HazardInfo } from '../../types/publicData.types';

/** The distance from a building to the point used, at the 95th percentile. `null` for an exact point. */
export function getUsualErrorM(precision: LocationPrecision | null): number | null {
  if (precision === 'town') return 400;
  return precision === 'townWithoutChome' ? 800 : null;
}

/** Whether the building itself may stand in a worse zone than the point that stands in for it. */
export function isWorseNearby({ level, nearby }: HazardInfo, precision: LocationPrecision | null): boolean {
  return getUsualErrorM(precision) !== null && (nearby?.worstLevel ?? 0) > (level ?? 0);
}
