import { clamp } from 'es-toolkit';
import type { MarketSubject, PriceClass, PriceEstimate, SalesData } from '../../types/market.types';
import { mapInSteps, runInSlices, type Steps } from '../../utils/timeSlices';
import { getQuarterIndex, toQuarterIndex } from '../market/quarter';
import { selectWindowSales } from '../market/salesWindow';
import { fitPriceModel, predictPrice, type PriceModel } from './priceModel';
import { calculateErrorBound, type HoldoutError, measureHoldoutErrors } from './priceRange';
import { createSoldUnit, createSubjectUnit, type SoldUnit, type Unit, UNITS_PER_STEP } from './unit';

export const MIN_ESTIMATE_SALE_COUNT = 30;

const PRICE_CLASSES_BY_PREFERENCE: PriceClass[] = ['02', '01'];
/** Publication normally lags by two or three quarters. A wrong clock must not extend the trend for years. */
const MAX_FORECAST_QUARTERS = 4;
const SIGNIFICANT_DIGITS = 3;

// A unit is inside the range of the data when this many sales are near its area, and as many near its year.
const MIN_NEARBY_SALE_COUNT = 2;
const NEARBY_LOG_AREA = Math.log(1.25);
const NEARBY_BUILT_YEARS = 5;

interface Estimator {
  priceClass: PriceClass;
  latestQuarterIndex: number;
  units: SoldUnit[];
  model: PriceModel;
  holdoutErrors: HoldoutError[];
}

const estimatorCache = new WeakMap<SalesData, Promise<Estimator | null>>();

/** What `subject` would sell for in the quarter of `today`, with an 80% range. */
export async function estimatePrice(
  salesData: SalesData,
  subject: MarketSubject,
  today: Date,
): Promise<PriceEstimate> {
  if (!estimatorCache.has(salesData)) estimatorCache.set(salesData, runInSlices(createEstimator(salesData)));
  const estimator = await estimatorCache.get(salesData);
  return estimator ? runInSlices(applyEstimator(estimator, subject, today)) : { kind: 'tooFewSales' };
}

function* applyEstimator(estimator: Estimator, subject: MarketSubject, today: Date): Steps<PriceEstimate> {
  const { priceClass, latestQuarterIndex, units, model, holdoutErrors } = estimator;
  const forecastQuarters = clamp(getQuarterIndex(today) - latestQuarterIndex, 0, MAX_FORECAST_QUARTERS);
  const unit = createSubjectUnit(subject, priceClass, latestQuarterIndex + forecastQuarters);
  if (!isInsideDataRange(unit, units)) return { kind: 'outsideDataRange' };
  yield;

  const { logUnitPrice, errorScale } = predictPrice(model, unit);
  const priceYen = Math.exp(logUnitPrice) * unit.areaM2;
  const rangeFactor = Math.exp(calculateErrorBound(holdoutErrors, unit) * errorScale);
  return {
    kind: 'available',
    priceYen: roundPriceYen(priceYen),
    lowYen: roundPriceYen(priceYen / rangeFactor),
    highYen: roundPriceYen(priceYen * rangeFactor),
  };
}

function* createEstimator(salesData: SalesData): Steps<Estimator | null> {
  if (salesData.latestQuarter === null) return null;
  for (const priceClass of PRICE_CLASSES_BY_PREFERENCE) {
    const units = yield* mapInSteps(selectWindowSales(salesData, priceClass), createSoldUnit, UNITS_PER_STEP);
    if (units.length < MIN_ESTIMATE_SALE_COUNT) continue;
    return {
      priceClass,
      latestQuarterIndex: toQuarterIndex(salesData.latestQuarter),
      units,
      model: yield* fitPriceModel(units),
      holdoutErrors: yield* measureHoldoutErrors(units),
    };
  }
  return null;
}

function isInsideDataRange(unit: Unit, units: SoldUnit[]): boolean {
  const nearArea = units.filter((sold) => Math.abs(Math.log(sold.areaM2 / unit.areaM2)) <= NEARBY_LOG_AREA);
  const nearYear = units.filter((sold) => Math.abs(sold.builtYear - unit.builtYear) <= NEARBY_BUILT_YEARS);
  return Math.min(nearArea.length, nearYear.length) >= MIN_NEARBY_SALE_COUNT;
}

function roundPriceYen(priceYen: number): number {
  return Math.round(Number(priceYen.toPrecision(SIGNIFICANT_DIGITS)));
}
