import { useTranslation } from 'react-i18next';
import { EXAMPLE_LOAN_PROFILE } from '../domain/costs/loan';
import { formatPercent } from '../i18n/formatNumber';
import type { LoanProfile } from '../types/settings.types';
import { useNotebook } from './useAppContext';

interface ActiveLoan {
  loan: LoanProfile;
  isExample: boolean;
  /** "35 years · 1.5% · 10% down", marked when it is the example. */
  summary: string;
}

/** The user's loan profile, or the example until they save one. */
export function useLoan(): ActiveLoan {
  const { t } = useTranslation();
  const savedLoan = useNotebook((state) => state.settings.loan);
  const loan = savedLoan ?? EXAMPLE_LOAN_PROFILE;
  const terms = t('costs.loanTerms', {
    count: loan.termYears,
    rate: formatPercent(loan.annualRatePercent),
    downPayment: formatPercent(loan.downPaymentPercent),
  });
  const isExample = savedLoan === null;
  return { loan, isExample, summary: isExample ? t('costs.exampleTerms', { terms }) : terms };
}
