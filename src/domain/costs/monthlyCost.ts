import { sumBy } from 'es-toolkit';
import { RATE_INCREASE_POINTS } from '../../config/thresholds';
import type { FeeField, MonthlyCost, MonthlyFee, MonthlyTotal } from '../../types/cost.types';
import type { PropertyFacts } from '../../types/property.types';
import type { LoanProfile } from '../../types/settings.types';
import { calculateDownPaymentYen, calculateLoanPaymentYen } from './loan';

type CostInputs = Pick<PropertyFacts, 'askingPriceYen' | 'landTenure' | FeeField>;

export function hasGroundRent({ landTenure, groundRentYen }: CostInputs): boolean {
  return landTenure === 'leasehold' || groundRentYen !== null;
}

function listMonthlyFees(property: CostInputs): MonthlyFee[] {
  const fields: FeeField[] = ['mgmtFeeYen', 'repairFundYen'];
  if (hasGroundRent(property)) fields.push('groundRentYen');
  return fields.map((field) => ({ field, amountYen: property[field] }));
}

export function calculateMonthlyCost(property: CostInputs, loan: LoanProfile): MonthlyCost {
  const principalYen = property.askingPriceYen - calculateDownPaymentYen(property.askingPriceYen, loan);
  const fees = listMonthlyFees(property);
  const missingFields = fees.filter((fee) => fee.amountYen === null).map((fee) => fee.field);
  const knownFeesYen = sumBy(fees, (fee) => fee.amountYen ?? 0);

  function calculateTotal(annualRatePercent: number): MonthlyTotal {
    const loanPaymentYen = calculateLoanPaymentYen(principalYen, annualRatePercent, loan.termYears);
    const knownTotalYen = loanPaymentYen + knownFeesYen;
    const totalYen = missingFields.length === 0 ? knownTotalYen : null;
    return { annualRatePercent, loanPaymentYen, knownTotalYen, totalYen };
  }

  return {
    ...calculateTotal(loan.annualRatePercent),
    principalYen,
    fees,
    missingFields,
    atHigherRate: calculateTotal(loan.annualRatePercent + RATE_INCREASE_POINTS),
  };
}
