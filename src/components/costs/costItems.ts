import type { FeeField, MonthlyFee, MonthlyTotal } from '../../types/cost.types';

export interface CostItem {
  field: FeeField | 'loanPaymentYen';
  amountYen: number | null;
}

export const COST_COLOR_CLASSES: Record<CostItem['field'], string> = {
  loanPaymentYen: 'bg-heading',
  mgmtFeeYen: 'bg-accent',
  repairFundYen: 'bg-range',
  groundRentYen: 'bg-positive',
};

/** A fee that is not entered is an empty dashed outline. */
export const MISSING_COST_CLASS = 'border border-dashed border-outline';

export function listCostItems({ loanPaymentYen }: MonthlyTotal, fees: MonthlyFee[]): CostItem[] {
  return [{ field: 'loanPaymentYen', amountYen: loanPaymentYen }, ...fees];
}
