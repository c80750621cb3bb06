import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatArea } from '../../i18n/formatNumber';
import { useIsNarrow } from '../../theme/useIsNarrow';
import type { Assessment } from '../../types/score.types';
import { PriceChangeTag } from '../priceHistory/PriceChangeTag';
import { OverallScore } from '../property/OverallScore';
import { PropertyCover } from '../property/PropertyCover';
import { StatusTag } from '../property/StatusTag';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { FindingTags } from './FindingTags';

/** A price from here up has too many digits for the regular size. */
const LONG_PRICE_YEN = 100_000_000;

export const PropertyCard = memo(function PropertyCard({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatPrice, formatUnitPrice, formatAge } = useFormatter();
  const isNarrow = useIsNarrow();
  const { property, ageYears, unitPriceYen } = assessment;
  const { walkMinutes } = property;
  const previousPriceYen = property.priceHistory.at(-2)?.priceYen;
  const facts = compact([
    formatArea(property.areaM2),
    property.layout,
    formatAge(ageYears),
    walkMinutes !== null && t('list.card.walk', { walkMinutes }),
  ]);

  return (
    <Card
      padding="tight"
      className="mb-3.5 gap-2.5"
      onPress={() => navigation.navigate('Detail', { propertyId: property.id })}
    >
      <View className="flex-row gap-3">
        <PropertyCover
          property={property}
          className={`h-[106px] rounded-field ${isNarrow ? 'w-14' : 'w-[88px]'}`}
        />
        <View className="flex-1">
          <View className="flex-row items-start gap-1">
            <View className="flex-1">
              <View className="flex-row flex-wrap gap-1">
                <StatusTag status={property.status} />
                {previousPriceYen !== undefined && (
                  <PriceChangeTag differenceYen={property.askingPriceYen - previousPriceYen} />
                )}
              </View>
              <Text
                variant={property.askingPriceYen < LONG_PRICE_YEN ? 'section' : 'cardTitle'}
                maxFontSizeMultiplier={1.15}
                className="mt-0.5"
              >
                {formatPrice(property.askingPriceYen)}
              </Text>
              <Text variant="caption" tone="muted" className="-mt-0.5">
                {formatUnitPrice(unitPriceYen)}
              </Text>
            </View>
            <OverallScore assessment={assessment} size="small" />
          </View>
          <Text isBold tone="body" numberOfLines={2}>
            {property.name}
          </Text>
          <Text variant="caption" tone="muted">
            {facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')}
          </Text>
        </View>
      </View>
      <Divider />
      <FindingTags assessment={assessment} />
    </Card>
  );
});
