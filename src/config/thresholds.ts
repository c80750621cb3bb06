/**
 * Rates and thresholds for costs and flags, compiled in January 2027 from secondary reports of the
 * sources named below. Update `THRESHOLDS_COMPILED_ON` with any value.
 */
export const THRESHOLDS_COMPILED_ON = '2027-01-10';

/** An example between variable rates (about 1%) and Flat 35 (2.26%, Japan Housing Finance Agency, Feb 2026). */
export const EXAMPLE_LOAN_RATE_PERCENT = 1.5;
export const EXAMPLE_LOAN_TERM_YEARS = 35;
export const EXAMPLE_DOWN_PAYMENT_PERCENT = 10;
export const RATE_INCREASE_POINTS = 1;

/** Broker guidance; no official figure exists. Includes brokerage. */
export const PURCHASE_COST_PERCENT = { low: 6, typical: 8, high: 10 };

/** Ministry notice under the Real Estate Brokerage Act. The formula applies above ¥4M. */
export const BROKERAGE_CAP_PERCENT = 3;
export const BROKERAGE_CAP_BASE_YEN = 60_000;
/** The same notice allows this amount, before tax, at a price of ¥8M or less. */
export const LOW_PRICE_BROKERAGE_CAP_YEN = 300_000;
export const CONSUMPTION_TAX_PERCENT = 10;

/**
 * MLIT, マンションの修繕積立金に関するガイドライン (table of September 2021, unchanged in June 2024), per month.
 * `standard` is the union of the four ranges by gross floor area, which listings do not state.
 */
export const RESERVE_GUIDELINE_YEN_PER_M2 = {
  standard: { min: 170, max: 430 },
  tower: { min: 240, max: 410 },
};
export const TOWER_MIN_FLOOR_COUNT = 20;

/**
 * Building Standard Act: the new standard applies to permits from 1 June 1981. Listings give the
 * completion date, which is 12–18 months or more after the permit.
 */
export const LAST_OLD_SEISMIC_BUILT_YEAR = 1981;
export const LAST_UNCERTAIN_SEISMIC_BUILT_YEAR = 1983;

/**
 * The mortgage tax deduction requires a registered area of 50 m² (National Tax Agency, Tax Answer 1211-3),
 * or 40 m² under an income limit (fiscal 2026 tax reform outline). The registered area is about 5–8%
 * smaller than the listed area, so a listed area below `listedAreaLimitM2` may not qualify.
 */
export const TAX_AREA_THRESHOLDS = [
  { thresholdM2: 40, listedAreaLimitM2: 44 },
  { thresholdM2: 50, listedAreaLimitM2: 55 },
];
