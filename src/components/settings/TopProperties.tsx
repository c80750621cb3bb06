import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssessments } from '../../hooks/useAssessment';
import { OverallScore } from '../property/OverallScore';
import { Text } from '../ui/Text';

const TOP_COUNT = 3;

/** Shows the effect of a weight while its slider moves. */
export function TopProperties(): ReactElement | null {
  const { t } = useTranslation();
  const scoredAssessments = useAssessments().filter(
    ({ property, scores }) => property.status !== 'archived' && scores.overall !== null,
  );
  if (scoredAssessments.length === 0) return null;

  const topAssessments = orderBy(scoredAssessments, [({ scores }) => scores.overall], ['desc']).slice(
    0,
    TOP_COUNT,
  );
  return (
    <View className="gap-2.5 border-t border-border pt-3">
      <Text variant="caption" tone="muted">
        {t('settings.weights.ranking')}
      </Text>
      <View className="flex-row gap-2">
        {topAssessments.map((assessment) => (
          <View key={assessment.property.id} className="flex-1 items-center gap-1">
            <OverallScore assessment={assessment} size="small" />
            <Text variant="tag" isBold numberOfLines={2} className="max-w-full text-center">
              {assessment.property.name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
