import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActions, useNotebook } from '../../hooks/useAppContext';
import { useRunAction } from '../../hooks/useRunAction';
import { SCORE_AXES, type ScoreAxis } from '../../types/score.types';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TopProperties } from './TopProperties';
import { WeightSlider } from './WeightSlider';

export function WeightsCard(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const runAction = useRunAction();
  const weights = useNotebook((state) => state.settings.weights);
  const areAllZero = SCORE_AXES.every((axis) => weights[axis] === 0);

  function saveWeight(axis: ScoreAxis, weight: number): Promise<boolean> {
    return runAction(() => updateSettings({ weights: { ...weights, [axis]: weight } }));
  }

  return (
    <Card title={t('settings.weights.title')} className="gap-3">
      <View className="-mb-2">
        {SCORE_AXES.map((axis) => (
          <WeightSlider
            key={axis}
            axis={axis}
            weight={weights[axis]}
            onChange={(weight) => saveWeight(axis, weight)}
          />
        ))}
      </View>
      {areAllZero ? <Notice tone="accent" message={t('settings.weights.allZero')} /> : <TopProperties />}
    </Card>
  );
}
