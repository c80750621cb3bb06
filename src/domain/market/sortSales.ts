import type { MarketSubject, Sale } from '../../types/market.types';
import { calculateSaleUnitPriceYen } from './comparables';
import { toQuarterIndex } from './quarter';
import { sortBySimilarity } from './similarity';

export const SALE_SORTS = [
  'closest',
  'latest',
  'lowestUnitPrice',
  'highestUnitPrice',
  'lowestPrice',
  'highestPrice',
  'largest',
  'newestBuilding',
] as const;
export type SaleSort = (typeof SALE_SORTS)[number];

/** Ascending order of these keys. */
const SORT_KEYS: Record<Exclude<SaleSort, 'closest'>, (sale: Sale) => number> = {
  latest: (sale) => -toQuarterIndex(sale.quarter),
  lowestUnitPrice: calculateSaleUnitPriceYen,
  highestUnitPrice: (sale) => -calculateSaleUnitPriceYen(sale),
  lowestPrice: (sale) => sale.priceYen,
  highestPrice: (sale) => -sale.priceYen,
  largest: (sale) => -sale.areaM2,
  newestBuilding: (sale) => -sale.builtYear,
};

/** Sales that tie under `sort` are ordered by their similarity to `subject`. */
export function sortSales(sales: Sale[], sort: SaleSort, subject: MarketSubject): Sale[] {
  const closestFirst = sortBySimilarity(sales, subject);
  if (sort === 'closest') return closestFirst;
  return closestFirst
    .map((sale) => ({ sale, key: SORT_KEYS[sort](sale) }))
    .sort((a, b) => a.key - b.key)
    .map((entry) => entry.sale);
}
