import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PURCHASE_COST_PERCENT } from '../../config/thresholds';
import { useFormatter } from '../../hooks/useFormatter';
import type { CashNeeded } from '../../types/cost.types';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { useCostText } from './useCostText';

export function CashNeededCard({ cash }: { cash: CashNeeded }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatYen } = useFormatter();
  const { formatEstimate } = useCostText();
  return (
    <Card title={t('costs.cashTitle')} className="gap-3">
      <AmountRow label={t('costs.downPayment')} amount={formatPrice(cash.downPaymentYen)} />
      <AmountRow
        label={t('costs.purchaseCosts')}
        amount={t('costs.about', { amount: formatEstimate(cash.purchaseCosts.typicalYen) })}
      />
      <Divider />
      <AmountRow
        label={t('costs.total')}
        amount={t('costs.about', { amount: formatEstimate(cash.total.typicalYen) })}
      />
      <Text variant="caption" tone="muted">
        {t('costs.cashRange', {
          lowPercent: PURCHASE_COST_PERCENT.low,
          highPercent: PURCHASE_COST_PERCENT.high,
          low: formatEstimate(cash.total.lowYen),
          high: formatEstimate(cash.total.highYen),
          brokerage: formatYen(cash.brokerageCapYen),
        })}
      </Text>
    </Card>
  );
}
