import type { LocationPrecision } from '../../types/location.types';
import type { HazardInfo } from '../../types/publicData.types';

/** Whether the point stands for a whole town and not for the building. */
export function isTownPoint(precision: LocationPrecision | null): boolean {
  return precision === 'town' || precision === 'townWithoutChome';
}

/** The distance from a building to the point used, at the 95th percentile. `null` for an exact point. */
export function getUsualErrorM(precision: LocationPrecision | null): number | null {
  if (precision === 'town') return 400;
  return precision === 'townWithoutChome' ? 800 : null;
}

/** Whether the building itself may stand in a worse zone than the point that stands in for it. */
export function isWorseNearby({ level, nearby }: HazardInfo, precision: LocationPrecision | null): boolean {
  return isTownPoint(precision) && (nearby?.worstLevel ?? 0) > (level ?? 0);
}
