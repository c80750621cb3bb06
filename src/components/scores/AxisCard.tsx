import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AXIS_EXPLAINERS, type ScoreLine } from '../../domain/scores/explainScores';
import { useNotebook } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { Assessment, ScoreAxis } from '../../types/score.types';
import { AXIS_ICONS } from '../property/axisIcons';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

function ScoreLineRow({ name, input, rule, result }: ScoreLine): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 border-t border-border py-2.5">
      <View className="flex-1">
        <Text>{input ? `${name} · ${input}` : name}</Text>
        {rule !== undefined && (
          <Text variant="caption" tone="muted">
            {rule}
          </Text>
        )}
      </View>
      {result === null ? <Tag label={t('common.unknown')} /> : <Text isBold>{result}</Text>}
    </View>
  );
}

/** One axis: its rule, and this property's inputs and sub-scores. */
export function AxisCard({ axis, assessment }: { axis: ScoreAxis; assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const weight = useNotebook((state) => state.settings.weights[axis]);
  const score = assessment.scores[axis];
  return (
    <Card padding="rows">
      <View className="flex-row items-center gap-3 pt-3">
        <IconTile icon={AXIS_ICONS[axis]} />
        <View className="flex-1">
          <Text variant="cardTitle" role="heading">
            {t(`common.axis.${axis}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('scores.overall.weight', { weight })}
          </Text>
        </View>
        {score === null ? (
          <Tag label={t('scores.skipped')} tone="accent" />
        ) : (
          <Text variant="screenTitle">{score}</Text>
        )}
      </View>
      <Text variant="caption" tone="muted" className="py-3">
        {t(`scores.${axis}.rule`)}
      </Text>
      {AXIS_EXPLAINERS[axis](assessment, t, formatter).map((line) => (
        <ScoreLineRow key={line.name} {...line} />
      ))}
    </Card>
  );
}
