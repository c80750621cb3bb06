import type { HazardKind } from '../../types/hazard.types';

// Each entry is a prefix of a municipality code: two digits are a prefecture. The lists describe the fiscal
// 2024 editions of 国土数値情報. An area whose coverage is in doubt counts as not covered.

const LANDLOCKED_PREFECTURES = ['09', '10', '11', '19', '20', '21', '25', '29'];

const STORM_SURGE_PREFECTURES = [
  '12',
  '13',
  '14',
  '23',
  '24',
  '27',
  '28',
  '35',
  '37',
  '40',
  '41',
  '44',
  '45',
];
const AOMORI_CITY = '02201';
const TOKYO_ISLANDS = ['1336', '1338', '1340', '1342'];
/** Chiba's storm surge data is for Tokyo Bay. These municipalities face the Pacific, from Choshi to Tateyama. */
const CHIBA_PACIFIC_COAST = [
  ...['12202', '12215', '12235', '12410', '12237', '12403', '12239', '12424'],
  ...['12423', '12421', '12238', '12443', '12218', '12223', '12234', '12205'],
];

/** Tokyo publishes its islands only and Kagawa nothing. Kyoto and Nagasaki restrict redistribution. */
const TSUNAMI_GAP_PREFECTURES = ['13', '26', '37', '42'];

function isInAny(municipalityCode: string, prefixes: string[]): boolean {
  return prefixes.some((prefix) => municipalityCode.startsWith(prefix));
}

function isStormSurgeCovered(municipalityCode: string): boolean {
  if (isInAny(municipalityCode, [...TOKYO_ISLANDS, ...CHIBA_PACIFIC_COAST])) return false;
  return isInAny(municipalityCode, [...STORM_SURGE_PREFECTURES, AOMORI_CITY, ...LANDLOCKED_PREFECTURES]);
}

function isTsunamiCovered(municipalityCode: string): boolean {
  return isInAny(municipalityCode, TOKYO_ISLANDS) || !isInAny(municipalityCode, TSUNAMI_GAP_PREFECTURES);
}

/** Whether a point in no polygon is outside the zones. The API answers the same for an unmapped area. */
export function isAbsenceConclusive(hazard: HazardKind, municipalityCode: string | null): boolean {
  switch (hazard) {
    case 'flood':
    case 'landslide':
      return true;
    case 'stormSurge':
      return municipalityCode !== null && isStormSurgeCovered(municipalityCode);
    case 'tsunami':
      return municipalityCode !== null && isTsunamiCovered(municipalityCode);
    case 'liquefaction':
      // Every assessed cell has a polygon, the lowest tendency included.
      return false;
  }
}
