import type { Listing, ListingFacts } from '../../types/listing.types';
import type { Geocoder } from '../../types/location.types';
import {
  FACT_FIELDS,
  type FactField,
  type LandTenure,
  type PropertyDetails,
  type PropertyStatus,
  type Structure,
} from '../../types/property.types';
import {
  EMPTY_LOCATION_FORM_VALUES,
  toLocationFormValues,
  type LocationFormValues,
} from '../address/locationForm';
import { formatPriceInput, formatYenInput } from '../input/numberInput';
import { generateName } from './generatedName';

export type TextFactField = Exclude<FactField, 'structure' | 'landTenure'>;

/** A text field holds what the user typed, under the name of the value that it parses to. */
interface FactFormValues extends Record<TextFactField, string> {
  structure: Structure | null;
  landTenure: LandTenure | null;
}

export interface PropertyFormValues extends FactFormValues, LocationFormValues {
  listingUrl: string;
  status: PropertyStatus;
  autoFields: FactField[];
}

function formatOptional(
  value: number | null | undefined,
  format: (value: number) => string = String,
): string {
  return value === null || value === undefined ? '' : format(value);
}

export function toFactFormValues(facts: Partial<ListingFacts>): FactFormValues {
  return {
    name: facts.name ?? '',
    askingPriceYen: formatOptional(facts.askingPriceYen, formatPriceInput),
    areaM2: formatOptional(facts.areaM2),
    builtYear: formatOptional(facts.builtYear),
    builtMonth: formatOptional(facts.builtMonth),
    floor: formatOptional(facts.floor, (floor) => (floor < 0 ? `B${-floor}` : String(floor))),
    totalFloors: formatOptional(facts.totalFloors),
    layout: facts.layout ?? '',
    structure: facts.structure ?? null,
    address: facts.address ?? '',
    station: facts.station ?? '',
    walkMinutes: formatOptional(facts.walkMinutes),
    mgmtFeeYen: formatOptional(facts.mgmtFeeYen, formatYenInput),
    repairFundYen: formatOptional(facts.repairFundYen, formatYenInput),
    groundRentYen: formatOptional(facts.groundRentYen, formatYenInput),
    landTenure: facts.landTenure ?? null,
  };
}

export function createEmptyFormValues(listingUrl = ''): PropertyFormValues {
  return {
    ...toFactFormValues({}),
    ...EMPTY_LOCATION_FORM_VALUES,
    listingUrl,
    status: 'considering',
    autoFields: [],
  };
}

export function listStatedFields(listing: Listing): FactField[] {
  return FACT_FIELDS.filter((field) => listing[field] !== null);
}

export function toListingLocationValues(listing: Listing): LocationFormValues {
  return {
    ...EMPTY_LOCATION_FORM_VALUES,
    address: listing.address ?? '',
    listingPin: listing.pin,
    listingMunicipalityCode: listing.municipalityCode,
  };
}

export function toImportedFormValues(listing: Listing, listingUrl: string): PropertyFormValues {
  return {
    ...createEmptyFormValues(listingUrl),
    ...toFactFormValues(listing),
    ...toListingLocationValues(listing),
    autoFields: listStatedFields(listing),
  };
}

/** A generated name becomes blank again, so that it follows an edited town, area or year. */
export function toSavedFormValues(geocoder: Geocoder, property: PropertyDetails): PropertyFormValues {
  return {
    ...toFactFormValues(property),
    ...toLocationFormValues(geocoder, property),
    name: property.name === generateName(property) ? '' : property.name,
    listingUrl: property.listingUrl ?? '',
    status: property.status,
    autoFields: property.autoFields,
  };
}
