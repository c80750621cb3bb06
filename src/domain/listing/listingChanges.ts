import { pick, union } from 'es-toolkit';
import type { Listing } from '../../types/listing.types';
import type { Geocoder } from '../../types/location.types';
import type { FactField, PropertyDetails } from '../../types/property.types';
import { normalizeForSearch } from '../../utils/text';
import {
  listStatedFields,
  toFactFormValues,
  toListingLocationValues,
  toSavedFormValues,
  type PropertyFormValues,
} from '../propertyForm/formValues';
import { generateName } from '../propertyForm/generatedName';

export interface ListingChange {
  field: FactField;
  /** The saved value was typed by the user, who may know better than the listing. */
  replacesUserValue: boolean;
}

function isSameValue(first: string | number | null, second: string | number | null): boolean {
  return normalizeForSearch(String(first ?? '')) === normalizeForSearch(String(second ?? ''));
}

function isUserValue(property: PropertyDetails, field: FactField): boolean {
  // A new address discards the coordinates that the user entered.
  if (field === 'address' && property.locationPrecision === 'userCoordinates') return true;
  if (field === 'name' && property.name === generateName(property)) return false;
  return !isSameValue(property[field], null) && !property.autoFields.includes(field);
}

/** A field that the listing leaves blank is no change, and neither is a different character width. */
export function findListingChanges(property: PropertyDetails, listing: Listing): ListingChange[] {
  return listStatedFields(listing)
    .filter((field) => !isSameValue(listing[field], property[field]))
    .map((field) => ({ field, replacesUserValue: isUserValue(property, field) }));
}

/** The changes that start out approved. The asking price is the seller's to state, whoever typed it. */
export function listSuggestedFields(changes: ListingChange[]): FactField[] {
  return changes
    .filter(({ field, replacesUserValue }) => field === 'askingPriceYen' || !replacesUserValue)
    .map(({ field }) => field);
}

/** Returns form values, so that approved changes pass the same validation and geocoding as an edit. */
export function applyListingChanges(
  geocoder: Geocoder,
  property: PropertyDetails,
  listing: Listing,
  approvedFields: FactField[],
): PropertyFormValues {
  return {
    ...toSavedFormValues(geocoder, property),
    ...pick(toFactFormValues(listing), approvedFields),
    ...(approvedFields.includes('address') ? toListingLocationValues(listing) : {}),
    autoFields: union(property.autoFields, approvedFields),
  };
}
