import { memoize } from 'es-toolkit';
import type { MarketSubject, Sale } from '../../types/market.types';
import { normalizeDistrictName } from '../address/districtName';
import { toQuarterIndex } from './quarter';

// Each of these differences adds 1 to the distance between a sale and the subject, as another district does.
const DISTANCE_UNIT_BUILT_YEARS = 10;
const DISTANCE_UNIT_LOG_AREA = Math.log(1.5);

/** A municipality has thousands of sales but only dozens of district names. */
export const getDistrictKey = memoize(normalizeDistrictName);

function isSameDistrict(sale: Sale, subject: MarketSubject): boolean {
  if (subject.town === null || sale.district === '') return false;
  return getDistrictKey(sale.district) === getDistrictKey(subject.town);
}

/** The ministry publishes no building name, so district and year built are the only evidence. */
export function isPossiblySameBuilding(sale: Sale, subject: MarketSubject): boolean {
  return sale.builtYear === subject.builtYear && isSameDistrict(sale, subject);
}

type AgeAndSize = Pick<Sale, 'builtYear' | 'areaM2'>;

/** How much two units differ in year built and area; 0 when they do not. */
export function calculateUnitDistance(a: AgeAndSize, b: AgeAndSize): number {
  const yearDistance = Math.abs(a.builtYear - b.builtYear) / DISTANCE_UNIT_BUILT_YEARS;
  const areaDistance = Math.abs(Math.log(a.areaM2 / b.areaM2)) / DISTANCE_UNIT_LOG_AREA;
  return yearDistance + areaDistance;
}

/** Most similar first; of equally similar sales, the newest first. */
export function sortBySimilarity(sales: Sale[], subject: MarketSubject): Sale[] {
  const entries = sales.map((sale) => ({
    sale,
    distance: calculateUnitDistance(sale, subject) + (isSameDistrict(sale, subject) ? 0 : 1),
    quarterIndex: toQuarterIndex(sale.quarter),
  }));
  entries.sort((a, b) => a.distance - b.distance || b.quarterIndex - a.quarterIndex);
  return entries.map((entry) => entry.sale);
}
