import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { FeeField, MonthlyTotal } from '../../types/cost.types';

/** Purchase costs are a percentage rule of thumb, so more digits would be false precision. */
const ESTIMATE_STEP_YEN = 10_000;

interface CostText {
  /** An incomplete total reads "At least …". */
  formatTotal: (total: MonthlyTotal) => string;
  formatEstimate: (yen: number) => string;
  formatMissingFees: (fields: FeeField[]) => string;
}

export function useCostText(): CostText {
  const { t } = useTranslation();
  const { formatYen, formatPrice } = useFormatter();
  return {
    formatTotal: ({ totalYen, knownTotalYen }) =>
      totalYen === null ? t('costs.atLeast', { amount: formatYen(knownTotalYen) }) : formatYen(totalYen),
    formatEstimate: (yen) => formatPrice(Math.round(yen / ESTIMATE_STEP_YEN) * ESTIMATE_STEP_YEN),
    formatMissingFees: (fields) => {
      const names = fields.map((field) => t(`costs.items.${field}`).toLowerCase());
      return t('costs.missing', { fees: names.join(t('costs.listSeparator')) });
    },
  };
}
