import { minBy } from 'es-toolkit';
import type {
  Coordinates,
  CoordinatesIssue,
  Geocoder,
  PropertyLocation,
  TownMatch,
} from '../../types/location.types';
import { formatCoordinates, parseCoordinateInput } from '../geo/coordinateInput';
import { calculateDistanceM } from '../geo/distance';
import { getPoint } from '../geo/point';
import { checkUserPoint, resolveAddressArea, resolveLocation } from './resolveLocation';

/** The part of the Edit form that determines a property's location. */
export interface LocationFormValues {
  address: string;
  coordinatesText: string;
  selectedTown: TownMatch | null;
  listingPin: Coordinates | null;
  listingMunicipalityCode: string | null;
}

type SavedLocation = PropertyLocation & { address: string };

export const EMPTY_LOCATION_FORM_VALUES: LocationFormValues = {
  address: '',
  coordinatesText: '',
  selectedTown: null,
  listingPin: null,
  listingMunicipalityCode: null,
};

/** A non-null result blocks Save. Blank text is valid. */
export function findCoordinatesIssue(
  geocoder: Geocoder,
  values: LocationFormValues,
): CoordinatesIssue | null {
  if (values.coordinatesText.trim() === '') return null;

  const input = parseCoordinateInput(values.coordinatesText);
  if (input.kind === 'refused') return { reason: input.reason };
  if (values.address.trim() === '') return { reason: 'addressMissing' };

  const distantArea = checkUserPoint(geocoder, resolveAddressArea(geocoder, values), input.point);
  return distantArea && { reason: 'tooFar', ...distantArea };
}

export function resolveFormLocation(geocoder: Geocoder, values: LocationFormValues): PropertyLocation {
  const input = parseCoordinateInput(values.coordinatesText);
  return resolveLocation(geocoder, {
    ...values,
    userCoordinates: input.kind === 'point' ? input.point : null,
  });
}

/** A property stores its town but not whether the user chose it, so the choice is derived from the address. */
function restoreSelectedTown(geocoder: Geocoder, location: SavedLocation): TownMatch | null {
  const { address, town, municipalityCode, locationPrecision: precision } = location;
  const point = getPoint(location);
  const municipality = municipalityCode && geocoder.findMunicipality(municipalityCode);
  if (!town || !point || !municipality) return null;
  if (precision === 'town' || precision === 'townWithoutChome')
    return { municipality, town, precision, ...point };

  const result = geocoder.geocodeAddress(address);
  const candidates = result.kind === 'town' ? [] : result.candidates;
  const sameNameMatches = candidates.filter(
    (match) => match.town === town && match.municipality.code === municipalityCode,
  );
  return minBy(sameNameMatches, (match) => calculateDistanceM(match, point)) ?? null;
}

/** Returns values that `resolveFormLocation` turns back into the same location. */
export function toLocationFormValues(geocoder: Geocoder, location: SavedLocation): LocationFormValues {
  const point = getPoint(location);
  return {
    address: location.address,
    coordinatesText:
      point && location.locationPrecision === 'userCoordinates' ? formatCoordinates(point) : '',
    selectedTown: restoreSelectedTown(geocoder, location),
    listingPin: location.locationPrecision === 'listingPin' ? point : null,
    listingMunicipalityCode: location.municipalityCode,
  };
}
