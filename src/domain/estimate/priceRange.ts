import { percentile } from 'es-toolkit';
import { calculateUnitDistance } from '../market/similarity';
import { fitPriceModel, predictPrice } from './priceModel';
import type { SoldUnit, Unit } from './unit';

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
export function measureHoldoutErrors(units: SoldUnit[]): HoldoutError[] {
  const oldestFirst = [...units].sort((a, b) => a.quarterIndex - b.quarterIndex);
  const trainingCount = Math.round(units.length * (1 - HOLDOUT_SHARE));
  const model = fitPriceModel(oldestFirst.slice(0, trainingCount));
  return oldestFirst.slice(trainingCount).map((unit) => {
    const { logUnitPrice, errorScale } = predictPrice(model, unit);
    return { unit, scaledError: Math.abs(logUnitPrice - unit.logUnitPrice) / errorScale };
  });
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
