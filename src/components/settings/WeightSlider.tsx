import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MAX_SCORE_WEIGHT } from '../../config/limits';
import { useColors } from '../../theme/useColors';
import type { ScoreAxis } from '../../types/score.types';
import { AXIS_ICONS } from '../property/axisIcons';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WeightSliderProps {
  axis: ScoreAxis;
  weight: number;
  /** Resolves with whether the weight was saved. */
  onChange: (weight: number) => Promise<boolean>;
}

export function WeightSlider({ axis, weight, onChange }: WeightSliderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // The native slider keeps its own position, so a failed save remounts it at the stored weight.
  const [failureCount, setFailureCount] = useState(0);
  const axisName = t(`common.axis.${axis}`);

  async function changeWeight(newWeight: number): Promise<void> {
    const isSaved = await onChange(clamp(Math.round(newWeight), 0, MAX_SCORE_WEIGHT));
    if (!isSaved) setFailureCount((count) => count + 1);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    void changeWeight(weight + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  // One element for screen readers: on its own the native slider announces a percentage.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('settings.weights.sliderLabel', { axis: axisName })}
      aria-valuemin={0}
      aria-valuemax={MAX_SCORE_WEIGHT}
      aria-valuenow={weight}
      aria-valuetext={t('settings.weights.sliderValue', { weight, maxWeight: MAX_SCORE_WEIGHT })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden className="flex-row gap-3">
        <View className="pt-1">
          <IconTile icon={AXIS_ICONS[axis]} />
        </View>
        <View className="flex-1">
          <View className="-mb-2.5 flex-row items-center justify-between gap-2">
            <Text>{axisName}</Text>
            <Text isBold tone={weight === 0 ? 'muted' : 'heading'}>
              {weight === 0 ? t('settings.weights.ignored') : `×${weight}`}
            </Text>
          </View>
          <Slider
            key={failureCount}
            testID={`weight-slider-${axis}`}
            style={styles.slider}
            minimumValue={0}
            maximumValue={MAX_SCORE_WEIGHT}
            step={1}
            tapToSeek
            value={weight}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.accent}
            onValueChange={(value) => void changeWeight(value)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: 44 } });
