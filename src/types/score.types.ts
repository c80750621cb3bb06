import type { HazardInfo, PublicData } from './publicData.types';
import type { Property } from './property.types';

export const SCORE_AXES = ['value', 'building', 'location', 'disaster'] as const;
export type ScoreAxis = (typeof SCORE_AXES)[number];

/** Integers from 0 to 100; `null` is unknown. */
export type Scores = Record<ScoreAxis | 'overall', number | null>;

export interface EstimateDifference {
  /** Asking price minus the estimate. */
  yen: number;
  percent: number;
}

/** A property with everything that is derived from it. Never stored. */
export interface Assessment {
  property: Property;
  publicData: PublicData;
  scores: Scores;
  ageYears: number;
  /** Unrounded. */
  unitPriceYen: number;
  /** Unit price against the median, unrounded. */
  deviationPct: number | null;
  estimateDifference: EstimateDifference | null;
  /** The highest known level. A zone with an unreadable class outranks level 0. */
  worstHazard: HazardInfo | null;
  /** Of five. */
  knownHazardCount: number;
  /** Of four. */
  knownAxisCount: number;
}
