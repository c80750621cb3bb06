import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateMonthlyCost } from '../../domain/costs/monthlyCost';
import { useLoan } from '../../hooks/useLoan';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Assessment } from '../../types/score.types';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { CostBar } from './CostBar';
import { listCostItems } from './costItems';
import { useCostText } from './useCostText';

export function MonthlyCostCard({ assessment: { property } }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatTotal, formatMissingFees } = useCostText();
  const { loan, summary } = useLoan();
  const cost = calculateMonthlyCost(property, loan);
  const isIncomplete = cost.totalYen === null;
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('MonthlyCost', { propertyId: property.id })}>
      <View className="flex-row items-center gap-2">
        <Text variant="cardTitle" className="flex-1">
          {t('costs.title')}
        </Text>
        {isIncomplete && <Tag label={t('costs.incomplete')} tone="accent" />}
        <Icon name="chevron-right" color="outline" />
      </View>
      <Text variant="figure" className="-mt-1.5">
        {formatTotal(cost)}
      </Text>
      <CostBar items={listCostItems(cost, cost.fees)} />
      <View>
        {isIncomplete && (
          <Text variant="caption" tone="accentText">
            {formatMissingFees(cost.missingFields)}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
    </Card>
  );
}
