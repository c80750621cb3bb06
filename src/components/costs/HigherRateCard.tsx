import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPercent } from '../../i18n/formatNumber';
import type { MonthlyCost } from '../../types/cost.types';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { CostBar } from './CostBar';
import { listCostItems } from './costItems';
import { useCostText } from './useCostText';

export function HigherRateCard({ cost }: { cost: MonthlyCost }): ReactElement {
  const { t } = useTranslation();
  const { formatYen, formatPrice } = useFormatter();
  const { formatTotal } = useCostText();
  const { atHigherRate } = cost;
  return (
    <Card title={t('costs.higherRateTitle')} className="gap-3">
      {[cost, atHigherRate].map((total) => (
        <View key={total.annualRatePercent} className="gap-1.5">
          <AmountRow
            label={t('costs.atRate', { rate: formatPercent(total.annualRatePercent) })}
            amount={formatTotal(total)}
          />
          <CostBar
            items={listCostItems(total, cost.fees)}
            remainderYen={atHigherRate.knownTotalYen - total.knownTotalYen}
          />
        </View>
      ))}
      <Text variant="caption" tone="muted">
        {t('costs.higherRateDifference', {
          amount: formatYen(atHigherRate.loanPaymentYen - cost.loanPaymentYen),
          principal: formatPrice(cost.principalYen),
        })}
      </Text>
    </Card>
  );
}
