import { number2kanji } from '@geolonia/japanese-numeral';
import { round } from 'es-toolkit';
import { encodeGeodata } from '../../scripts/geodata/encodeGeodata';
import { TOWN_FIXTURE } from '../../scripts/geodata/townFixture';
import { createGeocoder } from '../../src/domain/address/geocoder';
import { createTownTable } from '../../src/domain/address/townTable';
import type { Coordinates, Geocoder, GeocodeResult, Municipality } from '../../src/types/location.types';

/** The approximate latitude and longitude of each prefectural capital, in the order of the prefecture codes. */
// prettier-ignore
const PREFECTURE_POINTS = [
  [43.06, 141.35], [40.81, 140.74], [39.7, 141.15], [38.27, 140.87], [39.72, 140.1], [38.24, 140.36],
  [37.75, 140.47], [36.34, 140.45], [36.57, 139.88], [36.39, 139.06], [35.86, 139.65], [35.61, 140.12],
  [35.69, 139.69], [35.45, 139.62], [37.9, 139.02], [36.7, 137.21], [36.59, 136.63], [36.07, 136.22],
  [35.66, 138.57], [36.65, 138.18], [35.39, 136.72], [34.98, 138.38], [35.18, 136.91], [34.73, 136.51],
  [35.0, 135.87], [35.02, 135.76], [34.69, 135.52], [34.69, 135.18], [34.69, 135.83], [34.23, 135.17],
  [35.5, 134.24], [35.47, 133.05], [34.66, 133.93], [34.4, 132.46], [34.19, 131.47], [34.07, 134.56],
  [34.34, 134.04], [33.84, 132.77], [33.56, 133.53], [33.59, 130.42], [33.25, 130.3], [32.75, 129.87],
  [32.79, 130.74], [33.23, 131.61], [31.91, 131.42], [31.56, 130.55], [26.21, 127.68],
];
/** About 1 km. */
const MAX_OFFSET_DEGREES = 0.009;
const NAME_AND_CHOME = /^([^\d\s]+)\s*(?:([1-9]\d?)(?=丁|[-ー−\s]|$))?/;

/** Returns a deterministic number from -1 to 1. */
function hashToUnitRange(text: string): number {
  const hash = Array.from(text).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 2001, 0);
  return hash / 1000 - 1;
}

function createSamplePoint({ code }: Municipality, town: string): Coordinates {
  const [prefectureLat = 0, prefectureLon = 0] = PREFECTURE_POINTS[Number(code.slice(0, 2)) - 1] ?? [];
  const { lat, lon } = TOWN_FIXTURE[code]?.[0] ?? { lat: prefectureLat, lon: prefectureLon };
  return {
    lat: round(lat + hashToUnitRange(town + code) * MAX_OFFSET_DEGREES, 5),
    lon: round(lon + hashToUnitRange(code + town) * MAX_OFFSET_DEGREES, 5),
  };
}

/** Reads the text after the municipality as a town name, or returns `null` when there is none. */
function extractTownName(address: string, municipality: Municipality): string | null {
  const text = address.normalize('NFKC');
  const nameEnding = municipality.name.slice(-2);
  if (!text.includes(nameEnding)) return null;

  const townText = text.slice(text.indexOf(nameEnding) + nameEnding.length).trim();
  const [, name, chome] = NAME_AND_CHOME.exec(townText) ?? [];
  // One character alone is a name that is still being typed.
  if (!name || townText.length < 2) return null;
  if (name.includes('丁目')) return name.replace(/丁目.*/, '丁目');
  return chome ? `${name}${number2kanji(Number(chome))}丁目` : name;
}

/**
 * The production geocoder over the town fixture, with sample coordinates for every town that the fixture lacks.
 * 京都市下京区材木町 and 中区住吉町 are ambiguous, and 江東区豊 offers similar towns.
 */
export function createSampleGeocoder(): Geocoder {
  const geocoder = createGeocoder(createTownTable(encodeGeodata(TOWN_FIXTURE)));

  function geocodeAddress(address: string): GeocodeResult {
    const result = geocoder.geocodeAddress(address);
    if (result.kind !== 'municipality') return result;

    const { municipality } = result;
    const town = extractTownName(address, municipality);
    if (!town) return result;
    return {
      kind: 'town',
      match: { municipality, town, precision: 'town', ...createSamplePoint(municipality, town) },
    };
  }

  return { ...geocoder, geocodeAddress };
}
