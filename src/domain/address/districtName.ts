import { normalizeAddress } from './normalizeAddress';

/** Sakai writes 丁 for 丁目, and Sapporo appends a direction (南郷通一丁目北). */
const CHOME_SUFFIX =
  /(?:-?\d{1,2}|[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])丁(?:目[東西南北]?)?$/;

/** A name that is only a chome, such as 下田市's 二丁目, is returned unchanged. */
export function removeChome(townName: string): string {
  return townName.replace(CHOME_SUFFIX, '') || townName;
}

/** A comparison key that is equal for a town of the table and the ministry's `DistrictName`, which has no chome. */
export function normalizeDistrictName(name: string): string {
  return removeChome(normalizeAddress(name));
}
