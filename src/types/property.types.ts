import type { Checklist } from './checklist.types';
import type { PropertyLocation } from './location.types';

export const PROPERTY_STATUSES = ['considering', 'viewed', 'applied', 'rejected', 'archived'] as const;
export type PropertyStatus = (typeof PROPERTY_STATUSES)[number];

export const STRUCTURES = ['RC', 'SRC', 'S', 'other'] as const;
export type Structure = (typeof STRUCTURES)[number];

export const LAND_TENURES = ['freehold', 'leasehold'] as const;
export type LandTenure = (typeof LAND_TENURES)[number];

/** The facts that a listing states. `null` is unknown, never zero. */
export interface PropertyFacts {
  name: string;
  askingPriceYen: number;
  areaM2: number;
  builtYear: number;
  builtMonth: number | null;
  /** Negative below ground. */
  floor: number | null;
  totalFloors: number | null;
  layout: string | null;
  structure: Structure | null;
  /** Empty when the user gave none. */
  address: string;
  station: string | null;
  walkMinutes: number | null;
  mgmtFeeYen: number | null;
  repairFundYen: number | null;
  groundRentYen: number | null;
  landTenure: LandTenure | null;
}

export const FACT_FIELDS = [
  'name',
  'askingPriceYen',
  'areaM2',
  'builtYear',
  'builtMonth',
  'floor',
  'totalFloors',
  'layout',
  'structure',
  'address',
  'station',
  'walkMinutes',
  'mgmtFeeYen',
  'repairFundYen',
  'groundRentYen',
  'landTenure',
] as const satisfies readonly (keyof PropertyFacts)[];
export type FactField = (typeof FACT_FIELDS)[number];

/** Everything that the Edit form saves. */
export interface PropertyDetails extends PropertyFacts, PropertyLocation {
  listingUrl: string | null;
  autoFields: FactField[];
  status: PropertyStatus;
}

export interface PriceEntry {
  id: string;
  priceYen: number;
  recordedAt: string;
}

/** Timestamps in every record are ISO 8601 in UTC. */
export interface Property extends PropertyDetails {
  id: string;
  /** Oldest first. The last entry equals `askingPriceYen`. */
  priceHistory: PriceEntry[];
  checklist: Checklist;
  /** The user's own 1–5 rating. */
  rating: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface Note {
  id: string;
  propertyId: string;
  text: string;
  createdAt: string;
  updatedAt: string;
}

export interface Photo {
  id: string;
  propertyId: string;
  /** Relative to the photo directory, whose absolute path changes on iOS updates. */
  fileName: string;
  width: number;
  height: number;
  caption: string | null;
  createdAt: string;
  updatedAt: string;
}
