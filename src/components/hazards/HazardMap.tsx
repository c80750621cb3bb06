import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { CELL_SIZE_M, GRID_SIZE, NEARBY_RADIUS_M } from '../../domain/hazards/hazardGrid';
import { useColors } from '../../theme/useColors';
import { HAZARD_LEVELS, type HazardGrid, type HazardKind } from '../../types/hazard.types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createLevelPath } from './levelPath';
import { UnknownHatch } from './UnknownHatch';

export const RING_INTERVAL_M = 100;

const RING_RADII_M = range(RING_INTERVAL_M, NEARBY_RADIUS_M + 1, RING_INTERVAL_M);
const CENTER = { cx: GRID_SIZE / 2, cy: GRID_SIZE / 2 };

/** Dark dashes on a light line, to be visible on every level's colour. */
function DistanceRing({ radiusM, strokeWidth }: { radiusM: number; strokeWidth: number }): ReactElement {
  const colors = useColors();
  const ring = { ...CENTER, r: radiusM / CELL_SIZE_M, fill: 'none', strokeWidth };
  return (
    <>
      <Circle {...ring} stroke={colors.onPanel} strokeOpacity={0.45} />
      <Circle
        {...ring}
        stroke={colors.panelStart}
        strokeOpacity={0.7}
        strokeDasharray={[2 * strokeWidth, 3 * strokeWidth]}
      />
    </>
  );
}

interface HazardMapProps {
  hazard: HazardKind;
  grid: HazardGrid;
  size: number;
}

export const HazardMap = memo(function HazardMap({ hazard, grid, size }: HazardMapProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cellsPerPoint = GRID_SIZE / size;
  return (
    <View
      accessible
      role="img"
      aria-label={t('hazards.map.label', { name: t(`hazards.names.${hazard}`) })}
      className="self-start overflow-hidden rounded-field"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
        <UnknownHatch size={GRID_SIZE} spacing={3} />
        {HAZARD_LEVELS.map((level) => (
          <Path key={level} d={createLevelPath(grid, level)} fill={colors[`hazard${level}`]} />
        ))}
        {RING_RADII_M.map((radiusM) => (
          <DistanceRing key={radiusM} radiusM={radiusM} strokeWidth={cellsPerPoint} />
        ))}
        <Circle
          {...CENTER}
          r={5 * cellsPerPoint}
          fill={colors.panelStart}
          stroke={colors.onPanel}
          strokeWidth={2 * cellsPerPoint}
        />
      </Svg>
      <View className="absolute left-1.5 top-1.5 flex-row items-center rounded-full bg-card pl-1.5 pr-1">
        <Text variant="tag" isBold>
          {t('hazards.map.north')}
        </Text>
        <Icon name="arrow-up" size={11} />
      </View>
    </View>
  );
});
