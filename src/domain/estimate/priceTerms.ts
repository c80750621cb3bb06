import { clamp } from 'es-toolkit';
import { QUARTERS_PER_YEAR } from '../market/quarter';
import type { Unit } from './unit';

/** A unit's facts, scaled so that each varies by roughly ±1. */
interface TermInputs {
  ageDecades: number;
  logArea: number;
  /** `logArea` with very small and very large units clamped. */
  size: number;
  /** Sale date, from the middle of the sales. */
  timeYears: number;
  isSteelReinforced: boolean;
}

/** One summand of the municipality's price curve. The fit finds the coefficient that multiplies it. */
interface PriceTerm {
  getValue: (inputs: TermInputs) => number;
  /** Ridge penalty: the higher it is, the more sales it takes to move the coefficient away from 0. */
  penalty: number;
}

const REFERENCE_AREA_M2 = 60;
const REFERENCE_AGE_DECADES = 2;
const AGE_KNOTS_DECADES = [1, 2, 3, 4];
const LOG_AREA_KNOTS = [30, 50, 80].map((areaM2) => Math.log(areaM2 / REFERENCE_AREA_M2));

const PRICE_TERMS: PriceTerm[] = [
  // The overall price level.
  { getValue: () => 1, penalty: 0 },
  // Depreciation, at a rate that can change at each knot.
  { getValue: ({ ageDecades }) => ageDecades - REFERENCE_AGE_DECADES, penalty: 0.05 },
  ...AGE_KNOTS_DECADES.map((knot): PriceTerm => ({
    getValue: ({ ageDecades }) => Math.max(0, ageDecades - knot),
    penalty: 0.5,
  })),
  // The effect of floor area on the unit price, likewise.
  { getValue: ({ logArea }) => logArea, penalty: 0.1 },
  ...LOG_AREA_KNOTS.map((knot): PriceTerm => ({
    getValue: ({ logArea }) => Math.max(0, logArea - knot),
    penalty: 0.3,
  })),
  // Studios and family units depreciate differently.
  { getValue: ({ ageDecades, size }) => (ageDecades - REFERENCE_AGE_DECADES) * size, penalty: 1 },
  // The price trend, and how it differs between studios and family units.
  { getValue: ({ timeYears }) => timeYears, penalty: 4 },
  { getValue: ({ timeYears, size }) => timeYears * size, penalty: 4 },
  { getValue: ({ isSteelReinforced }) => (isSteelReinforced ? 1 : 0), penalty: 2 },
];

export const TERM_PENALTIES = PRICE_TERMS.map((term) => term.penalty);

/** One value per term. Age and time are measured from `referenceQuarterIndex`. */
export function calculateTermValues(unit: Unit, referenceQuarterIndex: number): number[] {
  const logArea = Math.log(unit.areaM2 / REFERENCE_AREA_M2);
  const inputs: TermInputs = {
    ageDecades: (referenceQuarterIndex / QUARTERS_PER_YEAR - unit.builtYear) / 10,
    logArea,
    size: clamp(logArea, -1, 0.5),
    timeYears: (unit.quarterIndex - referenceQuarterIndex) / QUARTERS_PER_YEAR,
    isSteelReinforced: unit.structure === 'SRC',
  };
  return PRICE_TERMS.map((term) => term.getValue(inputs));
}
