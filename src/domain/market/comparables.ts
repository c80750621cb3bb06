import { medianBy } from 'es-toolkit';
import type { PriceClass, Sale, SalesData } from '../../types/market.types';
import { selectWindowSales } from './salesWindow';

export const MIN_COMPARABLE_COUNT = 5;
export const BUILT_YEAR_TOLERANCE = 10;

interface Comparables {
  /** `null` when there is no comparable. */
  priceClass: PriceClass | null;
  sales: Sale[];
}

/**
 * Class 02, or class 01 alone when 02 has too few. The classes are never pooled: they report some of the
 * same sales, with different areas. When both have too few, the larger sample is returned.
 */
export function selectComparables(salesData: SalesData, builtYear: number): Comparables {
  const brokerSales = selectClassComparables(salesData, '02', builtYear);
  if (brokerSales.length >= MIN_COMPARABLE_COUNT) return { priceClass: '02', sales: brokerSales };

  const surveySales = selectClassComparables(salesData, '01', builtYear);
  const sales = surveySales.length > brokerSales.length ? surveySales : brokerSales;
  return { priceClass: sales[0]?.priceClass ?? null, sales };
}

function selectClassComparables(salesData: SalesData, priceClass: PriceClass, builtYear: number): Sale[] {
  return selectWindowSales(salesData, priceClass).filter(
    (sale) => Math.abs(sale.builtYear - builtYear) <= BUILT_YEAR_TOLERANCE,
  );
}

export function calculateSaleUnitPriceYen(sale: Sale): number {
  return sale.priceYen / sale.areaM2;
}

/** Rounded to whole yen. `null` for an empty list. */
export function calculateMedianUnitPriceYen(sales: Sale[]): number | null {
  return sales.length === 0 ? null : Math.round(medianBy(sales, calculateSaleUnitPriceYen));
}
