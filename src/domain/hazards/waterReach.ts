import type { HazardZone } from '../../types/hazard.types';

/** Japanese flood maps draw 0.5 m at the floor of 1F, 3 m at 2F and 5 m at the ceiling of 2F. */
const GROUND_FLOOR_HEIGHT_M = 0.5;
const STOREY_HEIGHT_M = 3;

/** 1 is the ground floor. 0 means that only basements and sunken units are reached. */
export function getHighestFloorReached(depthM: number): number {
  return depthM <= GROUND_FLOOR_HEIGHT_M ? 0 : Math.ceil(depthM / STOREY_HEIGHT_M);
}

/** False for a zone that states no depth. A band without an upper bound excludes no floor. */
export function canWaterReachFloor(zone: HazardZone, floor: number): boolean {
  if (zone.kind !== 'depth') return false;
  return zone.maxDepthM === null || floor <= getHighestFloorReached(zone.maxDepthM);
}
