import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOverallPartial } from '../../domain/scores/coverage';
import { SCORE_AXES, type Assessment } from '../../types/score.types';
import { ScoreRing } from '../charts/ScoreRing';
import { Text } from '../ui/Text';

interface OverallScoreProps {
  assessment: Assessment;
  size: 'small' | 'large';
}

/** The ring, with what it lacks beneath it. Without a score there is no ring. */
export function OverallScore({ assessment, size }: OverallScoreProps): ReactElement | null {
  const { t } = useTranslation();
  const { scores, knownAxisCount } = assessment;
  if (scores.overall === null) return null;
  return (
    <View className="items-center">
      <ScoreRing
        score={scores.overall}
        size={size}
        label={t('scores.overallLabel', { score: scores.overall })}
      />
      {isOverallPartial(assessment) && (
        <Text variant="tag" isBold tone="accentText">
          {knownAxisCount < SCORE_AXES.length
            ? t('scores.axisCount', { knownAxisCount })
            : t('common.partial')}
        </Text>
      )}
    </View>
  );
}
