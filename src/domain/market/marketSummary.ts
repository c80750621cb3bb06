import { groupBy } from 'es-toolkit';
import type { MarketSubject, MarketSummary, Sale, SalesData, TrendPoint } from '../../types/market.types';
import type { Property } from '../../types/property.types';
import { runInSlices, type Steps } from '../../utils/timeSlices';
import { estimatePrice } from '../estimate/estimatePrice';
import { calculateMedianUnitPriceYen, MIN_COMPARABLE_COUNT, selectComparables } from './comparables';
import { getWindowQuarters } from './salesWindow';
import { sortBySimilarity } from './similarity';

const CLOSEST_SALE_COUNT = 3;

/** Changes with every input of `summarizeMarket` that belongs to the property. The price is not one. */
export function getMarketKey(property: MarketSubject & Pick<Property, 'municipalityCode'>): string {
  const { municipalityCode, town, areaM2, builtYear, layout, structure } = property;
  return JSON.stringify([municipalityCode, town, areaM2, builtYear, layout, structure]);
}

/** The price model is fitted once per `salesData` object, so pass the same object for each property. */
export async function summarizeMarket(
  salesData: SalesData,
  subject: MarketSubject,
  today: Date,
): Promise<MarketSummary> {
  const estimate = await estimatePrice(salesData, subject, today);
  return { ...(await runInSlices(summarizeComparables(salesData, subject))), estimate };
}

function* summarizeComparables(
  salesData: SalesData,
  subject: MarketSubject,
): Steps<Omit<MarketSummary, 'estimate'>> {
  const { priceClass, sales } = selectComparables(salesData, subject.builtYear);
  const medianUnitPriceYen = sales.length >= MIN_COMPARABLE_COUNT ? calculateMedianUnitPriceYen(sales) : null;
  yield;
  const trend = calculateTrend(sales, getWindowQuarters(salesData.latestQuarter));
  yield;
  const closestSales = sortBySimilarity(sales, subject).slice(0, CLOSEST_SALE_COUNT);
  return { medianUnitPriceYen, comparableCount: sales.length, priceClass, trend, closestSales };
}

function calculateTrend(sales: Sale[], quarters: string[]): TrendPoint[] {
  const salesByQuarter = groupBy(sales, (sale) => sale.quarter);
  return quarters.map((quarter) => ({
    quarter,
    medianUnitPriceYen: calculateMedianUnitPriceYen(salesByQuarter[quarter] ?? []),
  }));
}
