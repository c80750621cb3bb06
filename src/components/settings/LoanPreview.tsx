import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateMonthlyCost } from '../../domain/costs/monthlyCost';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPercent } from '../../i18n/formatNumber';
import type { LoanProfile } from '../../types/settings.types';
import { ResultPanel } from '../costs/ResultPanel';

const NO_FEES = { landTenure: null, mgmtFeeYen: null, repairFundYen: null, groundRentYen: null };
const NO_VALUE = '—';

interface LoanPreviewProps {
  priceYen: number;
  /** `null` while a field is invalid. */
  loan: LoanProfile | null;
}

export function LoanPreview({ priceYen, loan }: LoanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatYen, formatPrice, formatCompactPrice } = useFormatter();
  const title = t('settings.loan.previewTitle', { price: formatCompactPrice(priceYen) });
  const cost = loan && calculateMonthlyCost({ ...NO_FEES, askingPriceYen: priceYen }, loan);
  return (
    <ResultPanel
      title={title}
      amount={cost ? formatYen(cost.loanPaymentYen) : NO_VALUE}
      figures={[
        {
          label: t('settings.loan.principal'),
          value: cost ? formatPrice(cost.principalYen) : NO_VALUE,
        },
        {
          label: cost
            ? t('costs.atRate', { rate: formatPercent(cost.atHigherRate.annualRatePercent) })
            : t('settings.loan.atHigherRate'),
          value: cost ? formatYen(cost.atHigherRate.loanPaymentYen) : NO_VALUE,
        },
      ]}
    />
  );
}
