import type {
  HazardGrid,
  HazardKind,
  HazardReading,
  HazardZone,
  NearbyHazard,
  ZoningReading,
} from './hazard.types';
import type { Coordinates } from './location.types';
import type { MarketSummary, SalesData } from './market.types';

/**
 * `state` describes the latest request and `fetchedAt` the values. A `pending` or `error` snapshot keeps
 * the values of an earlier fetch; with `fetchedAt` null it has none.
 */
export interface Snapshot<SettledState extends string = string> {
  state: 'pending' | 'error' | SettledState;
  fetchedAt: string | null;
}

export interface MarketSnapshot extends MarketSummary, Snapshot<'ok' | 'insufficient'> {}

export interface ZoningInfo extends ZoningReading, Snapshot<'ok'> {}

export interface HazardInfo extends Omit<HazardReading, 'zone'>, Snapshot<'ok' | 'notCovered'> {
  zone: HazardZone | null;
  nearby: NearbyHazard | null;
}

/** The results for one property. */
export interface PublicData {
  propertyId: string;
  /** The inputs that `market` was calculated from; it is discarded when the property's differ. */
  marketKey: string;
  /** The point that `zoning` and `hazards` were read at; they are discarded when the property's differs. */
  pointKey: string;
  market: MarketSnapshot;
  zoning: ZoningInfo;
  hazards: Record<HazardKind, HazardInfo>;
  updatedAt: string;
}

export interface HazardQuery {
  hazard: HazardKind;
  point: Coordinates;
  municipalityCode: string | null;
}

export interface HazardResult {
  reading: HazardReading;
  /** Cells outside the tile under the point are unread until `fetchSurroundings` fills them. */
  grid: HazardGrid;
}

/** Every method rejects with `PublicDataError`. */
export interface PublicDataClient {
  /** One request. An unpublished year resolves with no sales. */
  fetchSales: (apiKey: string, municipalityCode: string, year: number) => Promise<SalesData>;
  /** One request. */
  fetchZoning: (apiKey: string, point: Coordinates) => Promise<ZoningReading>;
  /** One request, for the tile under the point. */
  fetchHazard: (apiKey: string, query: HazardQuery) => Promise<HazardResult>;
  /** Requests, at low priority, the tiles that `grid` lacks. Cells of a failed tile stay unread. */
  fetchSurroundings: (apiKey: string, query: HazardQuery, grid: HazardGrid) => Promise<HazardGrid>;
  /** One request. */
  verifyApiKey: (apiKey: string) => Promise<void>;
}
