import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { HAZARD_LEVELS, type HazardLevel } from '../../types/hazard.types';
import { Text } from '../ui/Text';

const SEGMENT_LEVELS = HAZARD_LEVELS.slice(1);

export function LevelMeter({ level }: { level: HazardLevel }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    // A flattened view loses its label on Android and iOS.
    <View
      collapsable={false}
      role="img"
      aria-label={t('hazards.level', { level })}
      className="flex-row items-center gap-2"
    >
      <View className="flex-row gap-[3px]">
        {SEGMENT_LEVELS.map((segmentLevel) => (
          <View
            key={segmentLevel}
            className={`h-2 rounded-full ${isNarrow ? 'w-2' : 'w-3'}`}
            style={{ backgroundColor: segmentLevel <= level ? colors[`hazard${level}`] : colors.track }}
          />
        ))}
      </View>
      <Text variant="bodyLarge" isBold>
        {level}
      </Text>
    </View>
  );
}
