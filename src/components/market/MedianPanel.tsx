import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Finding, getPriceTone } from '../../domain/list/findings';
import { useComparableScope } from '../../hooks/useComparableScope';
import { useFormatter } from '../../hooks/useFormatter';
import { formatNumber, formatSignedPercent } from '../../i18n/formatNumber';
import { useIsNarrow } from '../../theme/useIsNarrow';
import type { TrendPoint } from '../../types/market.types';
import type { Assessment } from '../../types/score.types';
import { Sparkline } from '../charts/Sparkline';
import { GradientPanel } from '../ui/Gradient';
import { Text, type TextTone } from '../ui/Text';
import { getDirection } from './direction';

const PANEL_TONES: Record<Finding['tone'], TextTone> = {
  positive: 'panelPositive',
  neutral: 'onPanel',
  accent: 'panelAccent',
  negative: 'panelNegative',
};

interface MedianPanelProps {
  assessment: Assessment;
  medianUnitPriceYen: number;
  deviationPct: number;
}

export function MedianPanel({
  assessment,
  medianUnitPriceYen,
  deviationPct,
}: MedianPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactPrice, formatUnitPrice } = useFormatter();
  const { units, source } = useComparableScope(assessment);
  const { comparableCount, trend } = assessment.publicData.market;

  return (
    <GradientPanel className="gap-3">
      <View className="-mx-3 flex-row">
        <Figure
          value={formatSignedPercent(deviationPct)}
          label={t('market.panel.deviation')}
          tone={PANEL_TONES[getPriceTone(deviationPct, assessment)]}
        />
        <View className="w-px bg-panel-line" />
        <Figure value={formatCompactPrice(medianUnitPriceYen)} label={t('market.panel.median')} />
        <View className="w-px bg-panel-line" />
        <Figure value={formatNumber(comparableCount)} label={t('market.panel.count')} />
      </View>
      <Trend trend={trend} />
      <View className="border-t border-panel-line pt-3">
        <Text tone="onPanel" className="mb-0.5">
          {t(`market.panel.${getDirection(deviationPct)}`, {
            percent: formatNumber(Math.abs(Math.round(deviationPct))),
            median: formatUnitPrice(medianUnitPriceYen),
          })}
        </Text>
        <Text variant="caption" tone="onPanelMuted">
          {units}
        </Text>
        <Text variant="caption" tone="onPanelMuted">
          {source}
        </Text>
      </View>
    </GradientPanel>
  );
}

interface FigureProps {
  value: string;
  label: string;
  tone?: TextTone;
}

function Figure({ value, label, tone = 'onPanel' }: FigureProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View accessible className="shrink grow items-center px-1">
      <Text variant={isNarrow ? 'cardTitle' : 'figure'} tone={tone} maxFontSizeMultiplier={1.15}>
        {value}
      </Text>
      <Text variant="caption" tone="onPanelMuted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

function Trend({ trend }: { trend: TrendPoint[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuarter, formatUnitPrice } = useFormatter();
  const [first, last] = [trend[0], trend.at(-1)];
  if (!first || !last) return null;

  const descriptions = trend.map(({ quarter, medianUnitPriceYen }) => {
    const value =
      medianUnitPriceYen === null ? t('market.panel.noSales') : formatUnitPrice(medianUnitPriceYen);
    return `${formatQuarter(quarter)} ${value}`;
  });
  return (
    <View className="gap-1">
      <Sparkline
        values={trend.map((point) => point.medianUnitPriceYen)}
        label={t('market.panel.trend', { values: descriptions.join('; ') })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {[first, last].map(({ quarter }, index) => (
          <Text key={index} variant="caption" tone="onPanelMuted">
            {formatQuarter(quarter)}
          </Text>
        ))}
      </View>
    </View>
  );
}
