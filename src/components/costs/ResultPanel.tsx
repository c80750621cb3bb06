import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientPanel } from '../ui/Gradient';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface ResultPanelProps {
  title: string;
  /** A monthly amount. */
  amount: string;
  badge?: string;
  figures: { label: string; value: string }[];
}

/** The navy card with one large figure and two small ones. */
export function ResultPanel({ title, amount, badge, figures }: ResultPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientPanel>
      <View className="flex-row items-start gap-2">
        <Text tone="onPanelMuted" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {badge !== undefined && <Tag label={badge} tone="accent" />}
      </View>
      <View accessible className="mt-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="display" tone="panelAccent" className="shrink">
          {amount}
        </Text>
        <Text tone="onPanelMuted">{t('costs.perMonth')}</Text>
      </View>
      <View className="mt-4 flex-row flex-wrap gap-x-4 gap-y-2 border-t border-panel-line pt-3.5">
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="min-w-[45%] grow">
            <Text variant="caption" tone="onPanelMuted">
              {label}
            </Text>
            <Text variant="cardTitle" tone="onPanel">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </GradientPanel>
  );
}
