import { useTranslation } from 'react-i18next';
import type { ComparisonContext } from '../types/comparison.types';
import { useNotebook, useServices } from './useAppContext';
import { useFormatter } from './useFormatter';
import { useLoan } from './useLoan';

export function useComparisonContext(): ComparisonContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { loan, summary: loanSummary } = useLoan();
  const weights = useNotebook((state) => state.settings.weights);
  return { t, formatter, loan, loanSummary, weights, now: clock.getNow() };
}
