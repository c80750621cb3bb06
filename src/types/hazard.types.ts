export const HAZARD_KINDS = ['flood', 'stormSurge', 'landslide', 'tsunami', 'liquefaction'] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export const HAZARD_LEVELS = [0, 1, 2, 3, 4] as const;
export type HazardLevel = (typeof HAZARD_LEVELS)[number];

/** What the source says about a point. */
export type HazardZone =
  | { kind: 'outside' }
  | { kind: 'depth'; minDepthM: number; maxDepthM: number | null }
  | { kind: 'landslide'; isSpecialWarning: boolean; isDesignated: boolean }
  | { kind: 'liquefaction' }
  /** Inside a zone whose depth or class is unreadable. The level is `null`. */
  | { kind: 'unclassified' }
  /** The ministry publishes no such layer here. The level is `null`. */
  | { kind: 'notCovered' };

export interface HazardReading {
  hazard: HazardKind;
  /** `null` is unknown and is excluded from the score. */
  level: HazardLevel | null;
  /** Such as "3–5 m". For exports; screens translate `zone`. */
  label: string;
  zone: HazardZone;
}

/** North-up levels around a point: one character per cell, row by row from the north-west corner. */
export interface HazardGrid {
  cells: string;
}

export interface NearbyHazard {
  /** The worst known level within 300 m. */
  worstLevel: HazardLevel | null;
  /** False while any tile within 300 m has not been read. */
  isComplete: boolean;
}

export interface ZoningReading {
  /** The ministry's `youto_id`, 1–13. `null` when no district contains the point. */
  useDistrictId: number | null;
  useDistrict: string | null;
  buildingCoverage: number | null;
  floorAreaRatio: number | null;
}

export type ZoningGroup = 'residential' | 'commercial' | 'industrial';

/** GeoJSON order. */
export type Position = [lon: number, lat: number];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A Web Mercator tile at the zoom level that the app requests. */
export interface Tile {
  x: number;
  y: number;
}

export interface Shape {
  /** The closed rings of one polygon, holes included, or one open line. */
  paths: Position[][];
  isArea: boolean;
}

export interface TileFeature {
  properties: Record<string, unknown>;
  shapes: Shape[];
}

/** Returns the features of one tile whose bounding box intersects `bounds`. */
export type FeatureSearch = (bounds: Bounds) => TileFeature[];
