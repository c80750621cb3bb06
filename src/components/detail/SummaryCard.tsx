import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { calculateTsuboPriceYen } from '../../domain/property/measures';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../theme/useIsNarrow';
import type { Assessment } from '../../types/score.types';
import { OverallScore } from '../property/OverallScore';
import { StatusTag } from '../property/StatusTag';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text, type TextVariant } from '../ui/Text';
import { KeyFacts } from './KeyFacts';
import { StatusSheet } from './StatusSheet';

const LONG_PRICE_LENGTH = 13;
const NARROW_LONG_PRICE_LENGTH = 12;
const LONG_NAME_LENGTH = 28;

/** The largest size at which the price fits beside the score ring. */
function getPriceVariant(priceText: string, isNarrow: boolean): TextVariant {
  if (priceText.length >= (isNarrow ? NARROW_LONG_PRICE_LENGTH : LONG_PRICE_LENGTH)) return 'figure';
  return isNarrow ? 'screenTitle' : 'display';
}

export function SummaryCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatUnitPrice, formatTsuboPrice } = useFormatter();
  const statusSheet = useDisclosure();
  const isNarrow = useIsNarrow();
  const { property, unitPriceYen } = assessment;
  const priceText = formatPrice(property.askingPriceYen);
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 items-start">
          <Pressable
            role="button"
            aria-label={t('detail.status.change', { status: t(`common.status.${property.status}`) })}
            onPress={statusSheet.open}
            className="-mb-2 -mt-3 min-h-11 justify-center active:opacity-60"
          >
            <StatusTag status={property.status} icon="chevron-down" />
          </Pressable>
          <Text
            variant={getPriceVariant(priceText, isNarrow)}
            isBold={false}
            tone="heading"
            maxFontSizeMultiplier={1}
          >
            {priceText}
          </Text>
          <View className="flex-row flex-wrap gap-x-2.5">
            <Text variant="caption" tone="muted">
              {formatUnitPrice(unitPriceYen)}
            </Text>
            <Text variant="caption" tone="muted">
              {formatTsuboPrice(calculateTsuboPriceYen(property))}
            </Text>
          </View>
        </View>
        <OverallScore assessment={assessment} size="large" />
      </View>
      <Text
        variant={property.name.length < LONG_NAME_LENGTH ? 'section' : 'cardTitle'}
        role="heading"
        selectable
        className="mb-0.5 mt-2"
      >
        {property.name}
      </Text>
      {property.address !== '' && (
        <View className="flex-row gap-1">
          <View className="pt-0.5">
            <Icon name="map-marker" size={16} color="accent" />
          </View>
          <Text tone="muted" selectable className="flex-1">
            {property.address}
          </Text>
        </View>
      )}
      <KeyFacts assessment={assessment} />
      <StatusSheet property={property} isOpen={statusSheet.isOpen} onClose={statusSheet.close} />
    </Card>
  );
}
