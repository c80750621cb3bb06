import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatNumber } from '../../i18n/formatNumber';
import type { Assessment } from '../../types/score.types';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { EstimateSummary } from './EstimateSummary';
import { SaleRow } from './SaleRow';

export function SimilarUnitsCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { property, publicData } = assessment;
  const { closestSales, comparableCount } = publicData.market;
  return (
    <Card padding="rows">
      <DividedList>
        <View className="py-3">
          <Text role="heading" tone="muted">
            {t('market.estimate.title')}
          </Text>
          <EstimateSummary assessment={assessment} />
        </View>
        {closestSales.map((sale, index) => (
          <SaleRow key={index} sale={sale} subject={property} />
        ))}
        {comparableCount > 0 && (
          <TextLink
            label={t('market.seeAll', { count: comparableCount, total: formatNumber(comparableCount) })}
            onPress={() => navigation.navigate('Sales', { propertyId: property.id })}
            className="mt-1.5 justify-center"
          />
        )}
      </DividedList>
    </Card>
  );
}
