export interface Coordinates {
  lat: number;
  lon: number;
}

/** The source of a property's coordinates, best first. `municipality` has no coordinates. */
export const LOCATION_PRECISIONS = [
  'userCoordinates',
  'listingPin',
  'town',
  'townWithoutChome',
  'municipality',
] as const;
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

/** Why a non-empty address resolved to no town. */
export const ADDRESS_ISSUES = ['unrecognised', 'townNotFound', 'ambiguous'] as const;
export type AddressIssue = (typeof ADDRESS_ISSUES)[number];

export interface PropertyLocation {
  prefectureCode: string | null;
  municipalityCode: string | null;
  /** Without the prefecture, such as 江東区 or 横浜市中区. */
  municipalityName: string | null;
  /** As the town table spells it, such as 豊洲二丁目. */
  town: string | null;
  lat: number | null;
  lon: number | null;
  locationPrecision: LocationPrecision | null;
  addressIssue: AddressIssue | null;
}

export interface Municipality {
  code: string;
  name: string;
  prefectureName: string;
}

export interface TownMatch extends Coordinates {
  municipality: Municipality;
  town: string;
  precision: 'town' | 'townWithoutChome';
  /** Set on candidates that share a name, to distinguish them. */
  nearbyTown?: string;
}

export type GeocodeResult =
  | { kind: 'town'; match: TownMatch }
  | { kind: 'municipality'; municipality: Municipality; candidates: TownMatch[] }
  | { kind: 'ambiguous'; municipality: Municipality | null; candidates: TownMatch[] }
  | { kind: 'unrecognised'; candidates: TownMatch[] };

export interface Geocoder {
  geocodeAddress: (address: string) => GeocodeResult;
  findMunicipality: (municipalityCode: string) => Municipality | null;
  /** Empty for an unknown code. */
  listTownPoints: (municipalityCode: string) => Coordinates[];
}

export interface Town extends Coordinates {
  name: string;
}

export interface TownTable {
  listMunicipalities: () => Municipality[];
  /** Empty for an unknown code. */
  readTowns: (municipalityCode: string) => Town[];
  /** The codes of the municipalities that have a town whose name contains `text`. */
  searchTownNames: (text: string) => string[];
}

/** The exports of the generated module. Rows are separated by a line feed and columns by a comma. */
export interface Geodata {
  /** Rows of code, prefecture name and municipality name. */
  readMunicipalityRows: () => string;
  readTownNameRows: (municipalityCode: string) => string;
  /** Rows of latitude and longitude, in the order of the names. */
  readTownPointRows: (municipalityCode: string) => string;
}

export type CoordinatesParseIssue =
  'unreadable' | 'shortLink' | 'linkWithoutPoint' | 'swapped' | 'outsideJapan';

/** Why pasted coordinates are refused. */
export type CoordinatesIssue =
  | { reason: CoordinatesParseIssue | 'addressMissing' }
  | { reason: 'tooFar'; areaName: string; distanceM: number };
