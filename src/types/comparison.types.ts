import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/formatters';
import type { Assessment, ScoreAxis } from './score.types';
import type { LoanProfile, ScoreWeights } from './settings.types';

export type RowGroup = 'overall' | 'price' | 'costs' | 'unit' | 'area' | 'scores' | 'checks';

export type RowId =
  | ScoreAxis
  | 'overall'
  | 'askingPrice'
  | 'unitPrice'
  | 'tsuboPrice'
  | 'deviation'
  | 'estimate'
  | 'monthlyCost'
  | 'mgmtFee'
  | 'repairFund'
  | 'groundRent'
  | 'cashNeeded'
  | 'floorArea'
  | 'layout'
  | 'floor'
  | 'age'
  | 'tenure'
  | 'walk'
  | 'worstHazard'
  | 'zoning'
  | 'rating'
  | 'concerns'
  | 'flags';

export type Direction = 'lower' | 'higher';

/** Everything besides the properties that the text of a comparison depends on. */
export interface ComparisonContext {
  t: TFunction;
  formatter: Formatter;
  loan: LoanProfile;
  /** The loan's terms in words, marked when they are the example. */
  loanSummary: string;
  weights: ScoreWeights;
  now: Date;
}

export interface Cell {
  /** For ranking and the CSV. `null` is unknown; only a number can be the best. */
  value: number | string | null;
  /** Fits a narrow column. Cells with the same text are tied, whatever their values. */
  text: string;
  /** Replaces `text` where space is not limited. */
  fullText?: string;
  detail?: string;
  /** Reasons not to take the value at face value. */
  caveats?: string[];
  /** Inputs that the value was calculated without. */
  missingInputs?: string[];
  /** The true value may be worse, so it is never highlighted, even if every cell lacks the same input. */
  isProvisional?: boolean;
}

export interface RowDefinition {
  id: RowId;
  /** Absent for a row without a winner. */
  direction?: Direction;
  /** The row is omitted when this is false for every property. */
  appliesTo?: (assessment: Assessment) => boolean;
  createCell: (assessment: Assessment, context: ComparisonContext) => Cell;
}

export interface ComparedCell extends Cell {
  isBest: boolean;
}

export interface ComparisonRow {
  id: RowId;
  /** One per property. */
  cells: ComparedCell[];
}

export interface ComparisonSection {
  group: RowGroup;
  rows: ComparisonRow[];
}
