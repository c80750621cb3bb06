import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '../components/property/Disclaimer';
import { OverallScore } from '../components/property/OverallScore';
import { AxisCard } from '../components/scores/AxisCard';
import { ScoreNotices } from '../components/scores/ScoreNotices';
import { Card } from '../components/ui/Card';
import { ScrollBody, StackScreen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useAssessment } from '../hooks/useAssessment';
import type { ScreenProps } from '../types/navigation.types';
import { SCORE_AXES } from '../types/score.types';

export function ScoreDetailsScreen({ route }: ScreenProps<'ScoreDetails'>): ReactElement | null {
  const { t } = useTranslation();
  const assessment = useAssessment(route.params.propertyId);
  if (assessment === null) return null;

  return (
    <StackScreen title={t('scores.detailsTitle')}>
      <ScrollBody>
        <Card className="flex-row items-center gap-4">
          <OverallScore assessment={assessment} size="large" />
          <View className="flex-1">
            <Text variant="cardTitle" numberOfLines={2}>
              {assessment.property.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t('scores.overall.rule')}
            </Text>
          </View>
        </Card>
        <ScoreNotices assessment={assessment} />
        {SCORE_AXES.map((axis) => (
          <AxisCard key={axis} axis={axis} assessment={assessment} />
        ))}
        <Disclaimer />
      </ScrollBody>
    </StackScreen>
  );
}
