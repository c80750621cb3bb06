import type { MarketSubject, PriceClass, Sale } from '../../types/market.types';
import { toQuarterIndex } from '../market/quarter';
import { getDistrictKey } from '../market/similarity';
import { getGroupKeys, type PeerFacts } from './peerGroups';

/** What the price model knows about a unit: the facts that both a sale and a listing state. */
export interface Unit extends PeerFacts {
  /** Stored because both fits look them up, and building them is slow. */
  groupKeys: string[];
  /** When the unit is sold. */
  quarterIndex: number;
}

export interface SoldUnit extends Unit {
  /** Prices are modelled as logarithms, where a difference of 0.1 is about 10%. */
  logUnitPrice: number;
}

/** For `mapInSteps`: a few milliseconds of work on Hermes. */
export const UNITS_PER_STEP = 200;

/** Class 02 appears to round the listed area up to a multiple of 5 m², which adds 2.5 m² on average. */
const BROKER_AREA_OFFSET_M2 = 2.5;
/** Class 01 appears to give the registered inner area, which excludes the walls that a listing includes. */
const INNER_AREA_RATIO = 0.95;

/** The area that `priceClass` would report, on average, for a unit that is listed with `listedAreaM2`. */
function toReportedAreaM2(listedAreaM2: number, priceClass: PriceClass): number {
  return priceClass === '02' ? listedAreaM2 + BROKER_AREA_OFFSET_M2 : listedAreaM2 * INNER_AREA_RATIO;
}

/** The inverse of `toReportedAreaM2`. */
export function toListedAreaM2(reportedAreaM2: number, priceClass: PriceClass): number {
  return priceClass === '02' ? reportedAreaM2 - BROKER_AREA_OFFSET_M2 : reportedAreaM2 / INNER_AREA_RATIO;
}

function parseRoomCount(layout: string | null): number | null {
  return parseInt(layout ?? '', 10) || null;
}

export function createSoldUnit(sale: Sale): SoldUnit {
  const unit = {
    districtKey: getDistrictKey(sale.district) || null,
    areaM2: sale.areaM2,
    builtYear: sale.builtYear,
    structure: sale.structure,
    roomCount: parseRoomCount(sale.layout),
    quarterIndex: toQuarterIndex(sale.quarter),
    logUnitPrice: Math.log(sale.priceYen / sale.areaM2),
  };
  return Object.assign(unit, { groupKeys: getGroupKeys(unit) });
}

export function createSubjectUnit(
  subject: MarketSubject,
  priceClass: PriceClass,
  quarterIndex: number,
): Unit {
  const unit = {
    districtKey: getDistrictKey(subject.town ?? '') || null,
    areaM2: toReportedAreaM2(subject.areaM2, priceClass),
    builtYear: subject.builtYear,
    structure: subject.structure,
    roomCount: parseRoomCount(subject.layout?.normalize('NFKC') ?? null),
    quarterIndex,
  };
  return Object.assign(unit, { groupKeys: getGroupKeys(unit) });
}
