import type { PropertyFacts } from '../../types/property.types';

const TSUBO_PER_M2 = 0.3025;

type PricedArea = Pick<PropertyFacts, 'askingPriceYen' | 'areaM2'>;

export function calculateUnitPriceYen({ askingPriceYen, areaM2 }: PricedArea): number {
  return askingPriceYen / areaM2;
}

export function calculateTsuboPriceYen({ askingPriceYen, areaM2 }: PricedArea): number {
  return askingPriceYen / (areaM2 * TSUBO_PER_M2);
}

/** Completed years when the month is known, else the difference of years. */
export function calculateAgeYears(
  { builtYear, builtMonth }: Pick<PropertyFacts, 'builtYear' | 'builtMonth'>,
  today: Date,
): number {
  const isBeforeAnniversary = builtMonth !== null && today.getMonth() + 1 < builtMonth;
  return Math.max(0, today.getFullYear() - builtYear - (isBeforeAnniversary ? 1 : 0));
}
