import {
  EXAMPLE_DOWN_PAYMENT_PERCENT,
  EXAMPLE_LOAN_RATE_PERCENT,
  EXAMPLE_LOAN_TERM_YEARS,
} from '../../config/thresholds';
import type { LoanProfile } from '../../types/settings.types';

const MONTHS_PER_YEAR = 12;

export const EXAMPLE_LOAN_PROFILE: LoanProfile = {
  annualRatePercent: EXAMPLE_LOAN_RATE_PERCENT,
  termYears: EXAMPLE_LOAN_TERM_YEARS,
  downPaymentPercent: EXAMPLE_DOWN_PAYMENT_PERCENT,
};

export function calculateDownPaymentYen(priceYen: number, loan: LoanProfile): number {
  return Math.round((priceYen * loan.downPaymentPercent) / 100);
}

/** The monthly payment of a level-payment loan (元利均等返済), to the nearest yen. */
export function calculateLoanPaymentYen(
  principalYen: number,
  annualRatePercent: number,
  termYears: number,
): number {
  const monthlyRate = annualRatePercent / 100 / MONTHS_PER_YEAR;
  const paymentCount = termYears * MONTHS_PER_YEAR;
  const discountFactor = (1 + monthlyRate) ** -paymentCount;
  if (discountFactor === 1) return Math.round(principalYen / paymentCount);
  return Math.round((principalYen * monthlyRate) / (1 - discountFactor));
}
