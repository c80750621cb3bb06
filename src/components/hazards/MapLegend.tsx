import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { describeLevel } from '../../domain/hazards/describeHazard';
import { useColors } from '../../theme/useColors';
import { HAZARD_LEVELS, type HazardGrid, type HazardKind } from '../../types/hazard.types';
import { Text } from '../ui/Text';
import { RING_INTERVAL_M } from './HazardMap';
import { UnknownHatch } from './UnknownHatch';

const SWATCH_SIZE = 12;
const UNKNOWN_CELL_PATTERN = /\D/;

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View aria-hidden className="overflow-hidden rounded-[3px]">
        <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
          {children}
        </Svg>
      </View>
      <Text variant="tag" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** Lists only what `grid` contains. */
export function MapLegend({ hazard, grid }: { hazard: HazardKind; grid: HazardGrid }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const center = SWATCH_SIZE / 2;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {HAZARD_LEVELS.filter((level) => grid.cells.includes(`${level}`)).map((level) => (
        <LegendEntry key={level} label={describeLevel(hazard, level, t)}>
          <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} fill={colors[`hazard${level}`]} />
        </LegendEntry>
      ))}
      {UNKNOWN_CELL_PATTERN.test(grid.cells) && (
        <LegendEntry label={t('common.unknown')}>
          <UnknownHatch size={SWATCH_SIZE} spacing={5} />
        </LegendEntry>
      )}
      <LegendEntry label={t('hazards.map.rings', { intervalM: RING_INTERVAL_M })}>
        <Circle
          cx={center}
          cy={center}
          r={center - 1}
          fill="none"
          stroke={colors.muted}
          strokeDasharray={[2, 2]}
        />
      </LegendEntry>
    </View>
  );
}
