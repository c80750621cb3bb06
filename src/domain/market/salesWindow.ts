import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import type { PriceClass, Sale, SalesData } from '../../types/market.types';
import { findLatestQuarter, fromQuarterIndex, toQuarterIndex } from './quarter';

const WINDOW_QUARTER_COUNT = 8;

/** The ministry publishes a year's first quarter in late July, so no earlier request for it can succeed. */
const FIRST_PUBLICATION_LAG_MONTHS = 6;

/** The three calendar years that contain the latest eight published quarters, oldest first. */
export function getSalesYears(today: Date): number[] {
  const latestYear = dayjs(today).subtract(FIRST_PUBLICATION_LAG_MONTHS, 'month').year();
  return [latestYear - 2, latestYear - 1, latestYear];
}

export function mergeSalesData(years: SalesData[]): SalesData {
  return {
    latestQuarter: findLatestQuarter(years.map((year) => year.latestQuarter)),
    sales: years.flatMap((year) => year.sales),
  };
}

/** The eight quarters that end with `latestQuarter`, oldest first. Empty when nothing is published. */
export function getWindowQuarters(latestQuarter: string | null): string[] {
  if (latestQuarter === null) return [];
  const endIndex = toQuarterIndex(latestQuarter) + 1;
  return range(endIndex - WINDOW_QUARTER_COUNT, endIndex).map(fromQuarterIndex);
}

export function selectWindowSales(salesData: SalesData, priceClass: PriceClass): Sale[] {
  const quarters = new Set(getWindowQuarters(salesData.latestQuarter));
  return salesData.sales.filter((sale) => sale.priceClass === priceClass && quarters.has(sale.quarter));
}
