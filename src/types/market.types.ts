import type { Property, Structure } from './property.types';

/** `01`: the ministry's survey of buyers. `02`: closed sales that brokers report. Never pooled. */
export const PRICE_CLASSES = ['01', '02'] as const;
export type PriceClass = (typeof PRICE_CLASSES)[number];

/** One usable condominium sale. */
export interface Sale {
  priceClass: PriceClass;
  district: string;
  priceYen: number;
  areaM2: number;
  builtYear: number;
  /** Such as `2025Q4`. */
  quarter: string;
  layout: string | null;
  structure: Structure | null;
  isRenovated: boolean | null;
}

/** The sales of one municipality, for one calendar year or for several merged. */
export interface SalesData {
  /** The latest quarter of any row, usable or not. `null` when nothing is published. */
  latestQuarter: string | null;
  sales: Sale[];
}

export interface TrendPoint {
  quarter: string;
  /** `null` is a quarter without comparables. */
  medianUnitPriceYen: number | null;
}

export type PriceEstimate =
  | { kind: 'available'; priceYen: number; lowYen: number; highYen: number }
  | { kind: 'tooFewSales' }
  | { kind: 'outsideDataRange' };

export interface MarketSummary {
  /** `null` with fewer than five comparables. */
  medianUnitPriceYen: number | null;
  comparableCount: number;
  priceClass: PriceClass | null;
  /** The eight quarters of the window, oldest first. */
  trend: TrendPoint[];
  estimate: PriceEstimate | null;
  closestSales: Sale[];
}

/** What the market rules know about the user's unit. */
export type MarketSubject = Pick<Property, 'town' | 'areaM2' | 'builtYear' | 'layout' | 'structure'>;
