import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_ESTIMATE_SALE_COUNT } from '../../domain/estimate/estimatePrice';
import { useFormatter } from '../../hooks/useFormatter';
import { formatNumber } from '../../i18n/formatNumber';
import type { Assessment } from '../../types/score.types';
import { RangeBar } from '../charts/RangeBar';
import { Text } from '../ui/Text';
import { getDirection } from './direction';

/** The estimate with its range and limits, or the reason why there is none. */
export function EstimateSummary({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactPrice, formatPrice } = useFormatter();
  const { property, publicData, estimateDifference } = assessment;
  const { estimate } = publicData.market;

  if (estimate?.kind !== 'available' || estimateDifference === null) {
    const reason = estimate?.kind === 'outsideDataRange' ? 'outsideDataRange' : 'tooFewSales';
    return (
      <View className="gap-0.5">
        <Text variant="cardTitle">{t('market.estimate.none')}</Text>
        <Text variant="caption" tone="muted">
          {t(`market.estimate.${reason}`, {
            municipalityName: property.municipalityName,
            minCount: MIN_ESTIMATE_SALE_COUNT,
          })}
        </Text>
      </View>
    );
  }

  const low = { value: estimate.lowYen, text: formatCompactPrice(estimate.lowYen) };
  const high = { value: estimate.highYen, text: formatCompactPrice(estimate.highYen) };
  const askingPrice = formatCompactPrice(property.askingPriceYen);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="screenTitle">{formatPrice(estimate.priceYen)}</Text>
        <Text variant="caption" tone="muted">
          {t('market.estimate.suffix')}
        </Text>
      </View>
      <RangeBar
        low={low}
        high={high}
        center={estimate.priceYen}
        marker={{ value: property.askingPriceYen, text: t('market.estimate.asking', { askingPrice }) }}
        label={t('market.estimate.rangeLabel', { low: low.text, high: high.text, askingPrice })}
      />
      <View className="gap-0.5">
        <Text isBold>
          {t(`market.estimate.${getDirection(estimateDifference.percent)}`, {
            amount: formatCompactPrice(Math.abs(estimateDifference.yen)),
            percent: formatNumber(Math.abs(Math.round(estimateDifference.percent))),
          })}
        </Text>
        <Text variant="caption" tone="muted">
          {t('market.estimate.limits')}
        </Text>
        {property.town === null && (
          <Text variant="caption" tone="accentText">
            {t('market.estimate.townUnknown', { municipalityName: property.municipalityName })}
          </Text>
        )}
      </View>
    </View>
  );
}
