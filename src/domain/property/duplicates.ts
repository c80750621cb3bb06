import type { Property, PropertyDetails } from '../../types/property.types';
import { getListingId } from '../listing/listingUrl';

/** Agents state one unit's area with one or two decimals, rounded or truncated. */
const AREA_TOLERANCE_M2 = 0.095;

export interface Duplicate {
  property: Property;
  reason: 'sameListing' | 'sameUnit';
}

export function findPropertyByListing(properties: Property[], listingUrl: string | null): Property | null {
  const listingId = getListingId(listingUrl ?? '');
  if (listingId === null) return null;
  return properties.find((property) => getListingId(property.listingUrl ?? '') === listingId) ?? null;
}

/** An unknown town or floor matches nothing, not even another unknown one. */
function isSameUnit(first: PropertyDetails, second: PropertyDetails): boolean {
  return (
    first.town !== null &&
    first.town === second.town &&
    first.municipalityCode === second.municipalityCode &&
    first.floor !== null &&
    first.floor === second.floor &&
    first.builtYear === second.builtYear &&
    Math.abs(first.areaM2 - second.areaM2) < AREA_TOLERANCE_M2
  );
}

/** Finds the same advertisement or, failing that, the same unit advertised by another agent. */
export function findDuplicate(properties: Property[], details: PropertyDetails): Duplicate | null {
  const sameListing = findPropertyByListing(properties, details.listingUrl);
  if (sameListing) return { property: sameListing, reason: 'sameListing' };
  const sameUnit = properties.find((property) => isSameUnit(property, details));
  return sameUnit ? { property: sameUnit, reason: 'sameUnit' } : null;
}
