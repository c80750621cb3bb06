import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateMonthlyCost } from '../../domain/costs/monthlyCost';
import { useFormatter } from '../../hooks/useFormatter';
import { useLoan } from '../../hooks/useLoan';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Assessment } from '../../types/score.types';
import { LinkCard } from '../ui/LinkCard';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { CostBar } from './CostBar';
import { listCostItems } from './costItems';
import { useCostText } from './useCostText';

export function MonthlyCostCard({ assessment: { property } }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatTotal, formatMissingFees } = useCostText();
  const { formatYen } = useFormatter();
  const { loan, summary } = useLoan();
  const cost = calculateMonthlyCost(property, loan);
  const isIncomplete = cost.totalYen === null;
  const composition = t('costs.loanAndFees', {
    loanPayment: formatYen(cost.loanPaymentYen),
    fees: formatYen(cost.knownTotalYen - cost.loanPaymentYen),
  });
  return (
    <LinkCard
      title={t('costs.title')}
      accessory={isIncomplete && <Tag label={t('costs.incomplete')} tone="accent" />}
      onPress={() => navigation.navigate('MonthlyCost', { propertyId: property.id })}
    >
      <Text variant="figure" className="-mt-1.5">
        {formatTotal(cost)}
      </Text>
      <CostBar items={listCostItems(cost, cost.fees)} />
      <View>
        <Text variant="caption" tone={isIncomplete ? 'accentText' : 'body'}>
          {isIncomplete ? formatMissingFees(cost.missingFields) : composition}
        </Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
    </LinkCard>
  );
}
