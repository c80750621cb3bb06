import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../ui/Icon';

const ICON_SIZE = 16;
const GRID_SCORES = [50, 100];

interface RadarAxis {
  icon: IconName;
  score: number | null;
}

interface RadarChartProps {
  /** Clockwise from the top. */
  axes: RadarAxis[];
  size: number;
  label: string;
}

/** An unknown axis is dashed and has no point: it is never drawn as 0. */
export function RadarChart({ axes, size, label }: RadarChartProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - ICON_SIZE - 4;

  function getPoint(axisIndex: number, distance: number): { x: number; y: number } {
    const angle = (2 * Math.PI * axisIndex) / axes.length;
    return { x: center + distance * Math.sin(angle), y: center - distance * Math.cos(angle) };
  }

  function getScorePoints(scores: (number | null)[]): { x: number; y: number }[] {
    return scores.flatMap((score, index) =>
      score === null ? [] : [getPoint(index, (radius * score) / 100)],
    );
  }

  function formatPoints(scores: (number | null)[]): string {
    return getScorePoints(scores)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  const scores = axes.map(({ score }) => score);
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        {GRID_SCORES.map((gridScore) => (
          <Polygon
            key={gridScore}
            points={formatPoints(axes.map(() => gridScore))}
            fill="none"
            stroke={colors.track}
          />
        ))}
        {axes.map(({ icon, score }, index) => {
          const { x, y } = getPoint(index, radius);
          const stroke =
            score === null ? { stroke: colors.outline, strokeDasharray: '2 3' } : { stroke: colors.track };
          return <Line key={icon} x1={center} y1={center} x2={x} y2={y} {...stroke} />;
        })}
        <Polygon
          points={formatPoints(scores)}
          fill={colors.accent}
          fillOpacity={0.25}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {getScorePoints(scores).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3} fill={colors.heading} />
        ))}
      </Svg>
      {axes.map(({ icon, score }, index) => {
        const { x, y } = getPoint(index, center - ICON_SIZE / 2);
        return (
          <View key={icon} className="absolute" style={{ left: x - ICON_SIZE / 2, top: y - ICON_SIZE / 2 }}>
            <Icon name={score === null ? 'help-circle-outline' : icon} size={ICON_SIZE} color="muted" />
          </View>
        );
      })}
    </View>
  );
}
