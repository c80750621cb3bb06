import type { HazardKind } from '../../types/hazard.types';
import type { Property } from '../../types/property.types';
import type { HazardInfo, MarketSnapshot, PublicData, ZoningInfo } from '../../types/publicData.types';
import { getPoint } from '../geo/point';
import { getMarketKey } from '../market/marketSummary';
import { EPOCH_TIMESTAMP } from '../records/timestamps';

const PENDING_MARKET: MarketSnapshot = {
  state: 'pending',
  fetchedAt: null,
  medianUnitPriceYen: null,
  comparableCount: 0,
  priceClass: null,
  trend: [],
  estimate: null,
  closestSales: [],
};

const PENDING_ZONING: ZoningInfo = {
  state: 'pending',
  fetchedAt: null,
  useDistrictId: null,
  useDistrict: null,
  buildingCoverage: null,
  floorAreaRatio: null,
};

function createPendingHazard(hazard: HazardKind): HazardInfo {
  return { hazard, state: 'pending', fetchedAt: null, level: null, label: '', zone: null, nearby: null };
}

const PENDING_HAZARDS: PublicData['hazards'] = {
  flood: createPendingHazard('flood'),
  stormSurge: createPendingHazard('stormSurge'),
  landslide: createPendingHazard('landslide'),
  tsunami: createPendingHazard('tsunami'),
  liquefaction: createPendingHazard('liquefaction'),
};

/** Includes the municipality, which decides whether a layer is published. Empty without coordinates. */
export function getPointKey(property: Property): string {
  const point = getPoint(property);
  return point ? [point.lat, point.lon, property.municipalityCode].join(',') : '';
}

/** Discards the results that belong to other inputs. Returns `publicData` itself if all of it applies. */
export function reconcilePublicData(property: Property, publicData: PublicData | undefined): PublicData {
  const marketKey = getMarketKey(property);
  const pointKey = getPointKey(property);
  const isSameMarket = publicData?.marketKey === marketKey;
  const isSamePoint = publicData?.pointKey === pointKey;
  if (isSameMarket && isSamePoint) return publicData;
  return {
    propertyId: property.id,
    marketKey,
    pointKey,
    market: isSameMarket ? publicData.market : PENDING_MARKET,
    zoning: isSamePoint ? publicData.zoning : PENDING_ZONING,
    hazards: isSamePoint ? publicData.hazards : PENDING_HAZARDS,
    updatedAt: publicData?.updatedAt ?? EPOCH_TIMESTAMP,
  };
}
