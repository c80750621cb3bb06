import { groupBy, percentile } from 'es-toolkit';
import { mapInSteps, type Steps } from '../../utils/timeSlices';
import { calculateUnitDistance } from '../market/similarity';
import { fitPriceModel, predictPrice } from './priceModel';
import { type SoldUnit, type Unit, UNITS_PER_STEP } from './unit';

/**
 * Above the range's 80%, because the held-out sales directly follow the fitted ones, whereas today is two or
 * three quarters after the latest sale.
 */
const ERROR_PERCENTILE = 85;
const HOLDOUT_SHARE = 1 / 3;
/** Errors depend on age and size, so the range comes from this many errors of the most similar units. */
const SIMILAR_ERROR_COUNT = 100;

export interface HoldoutError {
  unit: SoldUnit;
  /** The absolute error in log unit price, divided by the prediction's `errorScale`. */
  scaledError: number;
}

/** Fits a second model to the older sales and measures its errors on the newest, which it has not seen. */
export function* measureHoldoutErrors(units: SoldUnit[]): Steps<HoldoutError[]> {
  // Integer keys enumerate in ascending order. Sorting would be the longest step of the estimate.
  const oldestFirst = Object.values(groupBy(units, (unit) => unit.quarterIndex)).flat();
  const trainingCount = Math.round(units.length * (1 - HOLDOUT_SHARE));
  const model = yield* fitPriceModel(oldestFirst.slice(0, trainingCount));
  const measureError = (unit: SoldUnit): HoldoutError => {
    const { logUnitPrice, errorScale } = predictPrice(model, unit);
    return { unit, scaledError: Math.abs(logUnitPrice - unit.logUnitPrice) / errorScale };
  };
  return yield* mapInSteps(oldestFirst.slice(trainingCount), measureError, UNITS_PER_STEP);
}

/** The scaled error that 80% of today's sales like `unit` are expected to stay within. */
export function calculateErrorBound(errors: HoldoutError[], unit: Unit): number {
  const similarErrors = errors
    .map((error) => ({ scaledError: error.scaledError, distance: calculateUnitDistance(error.unit, unit) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, SIMILAR_ERROR_COUNT);
  return percentile(
    similarErrors.map((error) => error.scaledError),
    ERROR_PERCENTILE,
  );
}
