import { HAZARD_KINDS } from '../src/types/hazard.types';

export const NOW = '2026-08-15T03:00:00.000Z';

export const PROPERTY_IDS = [1, 2, 3, 4, 5].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

export function buildPropertyDetails(overrides = {}) {
  return {
    name: 'パークサイド木場',
    askingPriceYen: 50_400_000,
    areaM2: 70,
    builtYear: 2005,
    builtMonth: 3,
    floor: 9,
    totalFloors: 14,
    layout: '3LDK',
    structure: 'RC',
    address: '東京都江東区木場三丁目',
    station: '木場',
    walkMinutes: 6,
    mgmtFeeYen: 15_000,
    repairFundYen: 14_000,
    groundRentYen: null,
    landTenure: 'freehold',
    prefectureCode: '13',
    municipalityCode: '13108',
    municipalityName: '江東区',
    town: '木場三丁目',
    lat: 35.673,
    lon: 139.806,
    locationPrecision: 'listingPin',
    addressIssue: null,
    listingUrl: null,
    autoFields: [],
    status: 'considering',
    ...overrides,
  };
}

export function buildProperty(overrides = {}) {
  const details = buildPropertyDetails(overrides);
  return {
    id: PROPERTY_IDS[0],
    priceHistory: [
      { id: '00000000-0000-4000-8000-0000000000a1', priceYen: details.askingPriceYen, recordedAt: NOW },
    ],
    checklist: {},
    rating: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...details,
  };
}

export function buildNote(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    propertyId: PROPERTY_IDS[0],
    text: 'Bright living room',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildPhoto({ id = '00000000-0000-4000-8000-0000000000c1', ...overrides } = {}) {
  return {
    id,
    propertyId: PROPERTY_IDS[0],
    fileName: `${id}.jpg`,
    width: 1600,
    height: 1200,
    caption: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** The default unit price is ¥800,000/m². */
export function buildSale(overrides = {}) {
  return {
    priceClass: '02',
    district: '木場',
    priceYen: 56_000_000,
    areaM2: 70,
    builtYear: 2005,
    quarter: '2026Q1',
    layout: '3LDK',
    structure: 'RC',
    isRenovated: null,
    ...overrides,
  };
}

const FLOOD_DEPTHS_BY_LEVEL = { 1: [0, 0.5], 2: [0.5, 3], 3: [3, 5], 4: [5, 10] };

/** A `null` level is a layer that is not published. */
export function buildHazardReading(hazard, level) {
  if (level === null) return { hazard, level, label: '', zone: { kind: 'notCovered' } };
  if (hazard === 'liquefaction') return { hazard, level, label: '', zone: { kind: 'liquefaction' } };
  if (level === 0) return { hazard, level, label: '', zone: { kind: 'outside' } };
  if (hazard === 'landslide') {
    const zone = { kind: 'landslide', isSpecialWarning: level === 4, isDesignated: true };
    return { hazard, level, label: '', zone };
  }
  const [minDepthM, maxDepthM] = FLOOD_DEPTHS_BY_LEVEL[level];
  return {
    hazard,
    level,
    label: `${minDepthM}–${maxDepthM} m`,
    zone: { kind: 'depth', minDepthM, maxDepthM },
  };
}

export function buildZoningReading(overrides = {}) {
  return {
    useDistrictId: 5,
    useDistrict: '第１種住居地域',
    buildingCoverage: 60,
    floorAreaRatio: 300,
    ...overrides,
  };
}

/** Settled results for the pure rules. A hazard that `hazardLevels` omits is level 0. */
export function buildPublicData({
  market = {},
  zoning = {},
  hazardLevels = {},
  nearbyLevels = {},
  ...overrides
} = {}) {
  const hazards = HAZARD_KINDS.map((hazard) => {
    const level = hazard in hazardLevels ? hazardLevels[hazard] : 0;
    const state = level === null ? 'notCovered' : 'ok';
    const nearby = hazard in nearbyLevels ? { worstLevel: nearbyLevels[hazard], isComplete: true } : null;
    return [hazard, { ...buildHazardReading(hazard, level), state, fetchedAt: NOW, nearby }];
  });
  return {
    propertyId: PROPERTY_IDS[0],
    marketKey: '',
    pointKey: '',
    market: {
      state: 'ok',
      fetchedAt: NOW,
      medianUnitPriceYen: 800_000,
      comparableCount: 12,
      priceClass: '02',
      trend: [],
      estimate: { kind: 'tooFewSales' },
      closestSales: [],
      ...market,
    },
    zoning: { state: 'ok', fetchedAt: NOW, ...buildZoningReading(zoning) },
    hazards: Object.fromEntries(hazards),
    updatedAt: NOW,
    ...overrides,
  };
}
