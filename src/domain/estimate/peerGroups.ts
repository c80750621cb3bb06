import type { Structure } from '../../types/property.types';

/** The facts by which units are grouped. */
export interface PeerFacts {
  districtKey: string | null;
  /** On the scale of the price class that the model is fitted to. */
  areaM2: number;
  builtYear: number;
  structure: Structure | null;
  /** The 3 of 3LDK. */
  roomCount: number | null;
}

/** A way to group the sales of one district. Each group gets a premium over the municipality's price curve. */
export interface Grouping {
  /** Equal for the units of one group. */
  getKey: (unit: PeerFacts) => string | number;
  /** The premium is averaged as if the group also had this many sales with no premium. */
  priorSaleCount: number;
}

/** Smaller units are mostly bought by investors, at prices that move independently. */
const MIN_FAMILY_AREA_M2 = 40;
const AREA_STEP_M2 = 5;

function getSizeClass(unit: PeerFacts): string {
  return unit.areaM2 < MIN_FAMILY_AREA_M2 ? 'studio' : 'family';
}

/** From the whole district to one floor plan. District and year built stand in for the unpublished building. */
export const GROUPINGS: Grouping[] = [
  { getKey: () => 'district', priorSaleCount: 2 },
  { getKey: getSizeClass, priorSaleCount: 3 },
  { getKey: (unit) => `${Math.floor(unit.builtYear / 10)} ${getSizeClass(unit)}`, priorSaleCount: 4 },
  { getKey: (unit) => unit.builtYear, priorSaleCount: 2 },
  { getKey: (unit) => `${unit.builtYear} ${unit.structure} ${getSizeClass(unit)}`, priorSaleCount: 2 },
  { getKey: (unit) => `${unit.builtYear} ${unit.roomCount}`, priorSaleCount: 5 },
  { getKey: (unit) => `${unit.builtYear} ${Math.round(unit.areaM2 / AREA_STEP_M2)}`, priorSaleCount: 4 },
];

/** One key for each of `GROUPINGS`, or none when the district is unknown: such a unit has no peers. */
export function getGroupKeys(unit: PeerFacts): string[] {
  if (unit.districtKey === null) return [];
  return GROUPINGS.map((grouping) => `${unit.districtKey} ${grouping.getKey(unit)}`);
}
