import { compact, partition } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateSaleUnitPriceYen } from '../../domain/market/comparables';
import { isPossiblySameBuilding } from '../../domain/market/similarity';
import { useComparableScope } from '../../hooks/useComparableScope';
import { useFormatter } from '../../hooks/useFormatter';
import { formatNumber } from '../../i18n/formatNumber';
import type { Sale } from '../../types/market.types';
import type { Assessment } from '../../types/score.types';
import { SalesScatter, type ScatterPoint } from '../charts/SalesScatter';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface SalesChartCardProps {
  assessment: Assessment;
  sales: Sale[];
}

function toPoint(sale: Sale): ScatterPoint {
  return { builtYear: sale.builtYear, unitPriceYen: calculateSaleUnitPriceYen(sale) };
}

/** Memoised, so that sorting the list does not draw the chart again. */
export const SalesChartCard = memo(function SalesChartCard({
  assessment,
  sales,
}: SalesChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactPrice, formatUnitPrice } = useFormatter();
  const { units, period } = useComparableScope(assessment);
  const { property, unitPriceYen, publicData } = assessment;
  const { medianUnitPriceYen } = publicData.market;
  const [sameBuildingSales, otherSales] = partition(sales, (sale) => isPossiblySameBuilding(sale, property));
  const unitPrice = formatUnitPrice(unitPriceYen);

  return (
    <Card title={t('market.chart.title')}>
      <View className="mb-2 flex-row flex-wrap gap-x-2">
        {compact([units, period]).map((fact) => (
          <Text key={fact} variant="caption" tone="muted">
            {fact}
          </Text>
        ))}
      </View>
      <SalesScatter
        points={otherSales.map(toPoint)}
        highlightedPoints={sameBuildingSales.map(toPoint)}
        subject={{ builtYear: property.builtYear, unitPriceYen }}
        medianUnitPriceYen={medianUnitPriceYen}
        formatTick={formatCompactPrice}
        label={t('market.chart.label', {
          total: formatNumber(sales.length),
          builtYear: property.builtYear,
          unitPrice,
        })}
      />
      <View className="mt-3 flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem
          symbolClass="h-3.5 w-3.5 rounded-full border-[3px] border-accent"
          label={t('market.chart.subject', { unitPrice })}
        />
        {medianUnitPriceYen !== null && (
          <LegendItem
            symbolClass="h-0.5 w-3.5 bg-heading"
            label={t('market.chart.median', { unitPrice: formatUnitPrice(medianUnitPriceYen) })}
          />
        )}
        {sameBuildingSales.length > 0 && (
          <LegendItem symbolClass="h-2 w-2 rounded-full bg-heading" label={t('market.sale.sameBuilding')} />
        )}
        {otherSales.length > 0 && (
          <LegendItem symbolClass="h-1.5 w-1.5 rounded-full bg-chart-dot" label={t('market.chart.others')} />
        )}
      </View>
    </Card>
  );
});

function LegendItem({ symbolClass, label }: { symbolClass: string; label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="w-3.5 items-center">
        <View className={symbolClass} />
      </View>
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
