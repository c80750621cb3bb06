export type FeeField = 'mgmtFeeYen' | 'repairFundYen' | 'groundRentYen';

export interface MonthlyFee {
  field: FeeField;
  /** `null` when the property lacks this input. */
  amountYen: number | null;
}

export interface MonthlyTotal {
  annualRatePercent: number;
  loanPaymentYen: number;
  /** The loan payment plus the known fees: a lower bound while a fee is missing. */
  knownTotalYen: number;
  /** `null` while a fee is missing. */
  totalYen: number | null;
}

export interface MonthlyCost extends MonthlyTotal {
  principalYen: number;
  /** Includes ground rent only for a leasehold or when one is entered. */
  fees: MonthlyFee[];
  missingFields: FeeField[];
  atHigherRate: MonthlyTotal;
}

export interface YenRange {
  typicalYen: number;
  lowYen: number;
  highYen: number;
}

export interface CashNeeded {
  downPaymentYen: number;
  /** Includes brokerage. */
  purchaseCosts: YenRange;
  /** Includes consumption tax. */
  brokerageCapYen: number;
  /** The down payment plus `purchaseCosts`. */
  total: YenRange;
}
