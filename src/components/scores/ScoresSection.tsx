import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAxisPartial } from '../../domain/scores/coverage';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { SCORE_AXES, type Assessment, type ScoreAxis } from '../../types/score.types';
import { RadarChart } from '../charts/RadarChart';
import { AXIS_ICONS } from '../property/axisIcons';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { ScoreNotices } from './ScoreNotices';

/** Why a known score may be too high. */
function describeCaveat(axis: ScoreAxis, assessment: Assessment, t: TFunction): string | null {
  if (axis === 'value' && assessment.property.landTenure === 'leasehold') return t('common.tenure.leasehold');
  return isAxisPartial(axis, assessment) ? t('common.partial') : null;
}

function AxisScore({ axis, assessment }: { axis: ScoreAxis; assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const score = assessment.scores[axis];
  const name = t(`common.axis.${axis}`);
  const caveat = score === null ? null : describeCaveat(axis, assessment, t);
  const remark = score === null ? t('common.unknown') : caveat;
  const label = t('scores.axisLabel', { axis: name, score: score ?? t('common.unknown') });
  return (
    <View accessible role="group" aria-label={caveat ? `${label}, ${caveat}` : label} className="gap-1">
      <View className="flex-row items-center gap-1">
        <Icon name={AXIS_ICONS[axis]} size={15} color="muted" />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text>{name}</Text>
          {remark !== null && (
            <Text variant="tag" isBold tone="accentText">
              {remark}
            </Text>
          )}
        </View>
        <Text isBold tone={score === null ? 'muted' : 'heading'}>
          {score ?? '–'}
        </Text>
      </View>
      {score === null ? <View className="h-1" /> : <ProgressBar percent={score} />}
    </View>
  );
}

export function ScoresSection({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isNarrow = useIsNarrow();
  const { scores, property } = assessment;
  return (
    <Section
      title={t('scores.title')}
      accessory={
        <TextLink
          label={t('scores.howTheyWork')}
          onPress={() => navigation.navigate('ScoreDetails', { propertyId: property.id })}
        />
      }
    >
      <Card className="flex-row items-center gap-4">
        <RadarChart
          size={isNarrow ? 100 : 140}
          label={t('scores.radarLabel')}
          axes={SCORE_AXES.map((axis) => ({ icon: AXIS_ICONS[axis], score: scores[axis] }))}
        />
        <View className="flex-1 gap-2">
          {SCORE_AXES.map((axis) => (
            <AxisScore key={axis} axis={axis} assessment={assessment} />
          ))}
        </View>
      </Card>
      <ScoreNotices assessment={assessment} />
    </Section>
  );
}
