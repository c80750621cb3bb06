import { z } from 'zod';
import { MAX_LOAN_RATE_PERCENT, MAX_LOAN_TERM_YEARS } from '../../config/limits';
import type { LoanProfile } from '../../types/settings.types';
import { parseDecimalInput, parseIntegerInput } from '../input/numberInput';

type LoanField = keyof LoanProfile;
type LoanFormValues = Record<LoanField, string>;

export const LOAN_RANGES: Record<LoanField, { min: number; max: number }> = {
  annualRatePercent: { min: 0, max: MAX_LOAN_RATE_PERCENT },
  termYears: { min: 1, max: MAX_LOAN_TERM_YEARS },
  downPaymentPercent: { min: 0, max: 100 },
};

function createFieldSchema(
  field: LoanField,
  parse: (text: string) => number | null,
): z.ZodType<number, string> {
  const { min, max } = LOAN_RANGES[field];
  return z.string().transform(parse).pipe(z.number().min(min).max(max));
}

export const loanFormSchema = z.object({
  annualRatePercent: createFieldSchema('annualRatePercent', parseDecimalInput),
  termYears: createFieldSchema('termYears', parseIntegerInput),
  downPaymentPercent: createFieldSchema('downPaymentPercent', parseDecimalInput),
});

export function toLoanFormValues(loan: LoanProfile): LoanFormValues {
  return {
    annualRatePercent: String(loan.annualRatePercent),
    termYears: String(loan.termYears),
    downPaymentPercent: String(loan.downPaymentPercent),
  };
}
