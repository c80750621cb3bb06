/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const PRICE_RANGE_YEN: NumberRange = { min: 1_000_000, max: 2_000_000_000 };
export const AREA_RANGE_M2: NumberRange = { min: 10, max: 500 };
const MIN_BUILT_YEAR = 1950;
export const MONTH_RANGE: NumberRange = { min: 1, max: 12 };
/** Negative below ground. There is no floor 0. */
export const FLOOR_RANGE: NumberRange = { min: -5, max: 100 };
export const TOTAL_FLOORS_RANGE: NumberRange = { min: 1, max: 100 };
export const WALK_RANGE_MINUTES: NumberRange = { min: 0, max: 120 };
/** Applies to the management fee, the repair reserve and the ground rent. */
export const MONTHLY_FEE_RANGE_YEN: NumberRange = { min: 0, max: 2_000_000 };

export function getBuiltYearRange(today: Date): NumberRange {
  return { min: MIN_BUILT_YEAR, max: today.getFullYear() };
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
