import type {
  AddressIssue,
  Coordinates,
  Geocoder,
  GeocodeResult,
  Municipality,
  PropertyLocation,
  TownMatch,
} from '../../types/location.types';
import { calculateDistanceM } from '../geo/distance';
import { isInJapan } from '../geo/japanBounds';

/** Further from the town point, a listing's pin more probably marks the agent's office than the building. */
const MAX_PIN_DISTANCE_M = 3_000;
/** An address in a large 大字 can lie several kilometres from its town point. */
const MAX_USER_POINT_DISTANCE_M = 5_000;
/** Measured to the nearest town point, when only the municipality is known. */
const MAX_MUNICIPALITY_DISTANCE_M = 10_000;

const ADDRESS_ISSUES_BY_KIND = {
  municipality: 'townNotFound',
  ambiguous: 'ambiguous',
  unrecognised: 'unrecognised',
} as const;

const EMPTY_LOCATION: PropertyLocation = {
  prefectureCode: null,
  municipalityCode: null,
  municipalityName: null,
  town: null,
  lat: null,
  lon: null,
  locationPrecision: null,
  addressIssue: null,
};

interface AddressInput {
  address: string;
  listingMunicipalityCode: string | null;
  selectedTown: TownMatch | null;
}

interface LocationInput extends AddressInput {
  userCoordinates: Coordinates | null;
  listingPin: Coordinates | null;
}

/** What is known of an address before any exact point is considered. */
export interface AddressArea {
  municipality: Municipality | null;
  townMatch: TownMatch | null;
  addressIssue: AddressIssue | null;
  /** The towns that the user may choose from. */
  candidates: TownMatch[];
}

interface DistantArea {
  areaName: string;
  distanceM: number;
}

function createTownArea(townMatch: TownMatch, candidates: TownMatch[]): AddressArea {
  return { municipality: townMatch.municipality, townMatch, addressIssue: null, candidates };
}

/** The listing's code completes an address and never overrides it. */
function interpretResult(result: GeocodeResult, listingMunicipality: Municipality | null): AddressArea {
  if (result.kind === 'town') return createTownArea(result.match, []);

  const { candidates } = result;
  const addressMunicipality = result.kind === 'unrecognised' ? null : result.municipality;
  const municipality = addressMunicipality ?? listingMunicipality;
  return { municipality, townMatch: null, addressIssue: ADDRESS_ISSUES_BY_KIND[result.kind], candidates };
}

export function resolveAddressArea(geocoder: Geocoder, input: AddressInput): AddressArea {
  const { address, listingMunicipalityCode, selectedTown } = input;
  const listingMunicipality = listingMunicipalityCode
    ? geocoder.findMunicipality(listingMunicipalityCode)
    : null;
  const area = interpretResult(geocoder.geocodeAddress(address), listingMunicipality);
  return selectedTown ? createTownArea(selectedTown, area.candidates) : area;
}

function findDistantArea(
  geocoder: Geocoder,
  { municipality, townMatch }: AddressArea,
  point: Coordinates,
  maxTownDistanceM: number,
): DistantArea | null {
  if (townMatch) {
    const distanceM = calculateDistanceM(townMatch, point);
    return distanceM > maxTownDistanceM ? { areaName: townMatch.town, distanceM } : null;
  }

  const townPoints = municipality ? geocoder.listTownPoints(municipality.code) : [];
  if (!municipality || townPoints.length === 0) return null;
  const distanceM = Math.min(...townPoints.map((townPoint) => calculateDistanceM(townPoint, point)));
  return distanceM > MAX_MUNICIPALITY_DISTANCE_M ? { areaName: municipality.name, distanceM } : null;
}

/** Returns the area and the distance when `point` is too far from `area` to be the same property. */
export function checkUserPoint(
  geocoder: Geocoder,
  area: AddressArea,
  point: Coordinates,
): DistantArea | null {
  return findDistantArea(geocoder, area, point, MAX_USER_POINT_DISTANCE_M);
}

function selectPoint(
  geocoder: Geocoder,
  area: AddressArea,
  { userCoordinates, listingPin }: LocationInput,
): Pick<PropertyLocation, 'lat' | 'lon' | 'locationPrecision'> {
  const isPlausible = (point: Coordinates, maxTownDistanceM: number): boolean =>
    isInJapan(point) && !findDistantArea(geocoder, area, point, maxTownDistanceM);

  if (userCoordinates && isPlausible(userCoordinates, MAX_USER_POINT_DISTANCE_M)) {
    return { lat: userCoordinates.lat, lon: userCoordinates.lon, locationPrecision: 'userCoordinates' };
  }
  if (listingPin && isPlausible(listingPin, MAX_PIN_DISTANCE_M)) {
    return { lat: listingPin.lat, lon: listingPin.lon, locationPrecision: 'listingPin' };
  }
  const { townMatch, municipality } = area;
  if (townMatch) return { lat: townMatch.lat, lon: townMatch.lon, locationPrecision: townMatch.precision };
  // A municipality's centre is too far from the building for hazards or zoning.
  return { lat: null, lon: null, locationPrecision: municipality ? 'municipality' : null };
}

/** Uses the best plausible point: the user's coordinates, the listing's pin, then the town point. */
export function resolveLocation(geocoder: Geocoder, input: LocationInput): PropertyLocation {
  if (input.address.trim() === '') return EMPTY_LOCATION;

  const area = resolveAddressArea(geocoder, input);
  return {
    prefectureCode: area.municipality?.code.slice(0, 2) ?? null,
    municipalityCode: area.municipality?.code ?? null,
    municipalityName: area.municipality?.name ?? null,
    town: area.townMatch?.town ?? null,
    ...selectPoint(geocoder, area, input),
    addressIssue: area.addressIssue,
  };
}
