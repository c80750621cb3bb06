import type { Language } from '../i18n/language';
import type { ScoreAxis } from './score.types';

/** Each weight is 0–3. */
export type ScoreWeights = Record<ScoreAxis, number>;

export interface LoanProfile {
  annualRatePercent: number;
  termYears: number;
  downPaymentPercent: number;
}

export const LIST_SORTS = ['dateAdded', 'overall', 'price', 'unitPrice', 'estimateDifference'] as const;
export type ListSort = (typeof LIST_SORTS)[number];

export interface Settings {
  weights: ScoreWeights;
  /** At most four. */
  compareIds: string[];
  /** `null` follows the phone. */
  language: Language | null;
  /** `null` until the user saves one; costs then use an example profile. */
  loan: LoanProfile | null;
  listSort: ListSort;
  lastExportedAt: string | null;
  updatedAt: string;
}
