import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useColors } from '../../theme/useColors';

const HEIGHT = 60;
const LAST_DOT_RADIUS = 4.5;
const DOT_RADIUS = 2.5;
/** The area under the lowest value keeps this height. */
const BASE_HEIGHT = 12;
/** The height spans at least this share of the top value, so that a flat market looks flat. */
const MIN_SPAN_RATIO = 0.15;

interface SparklineProps {
  /** Evenly spaced; `null` is a gap. */
  values: (number | null)[];
  label: string;
}

/** A gold line for the navy panel. */
export function Sparkline({ values, label }: SparklineProps): ReactElement {
  const { panelAccent } = useColors();
  const { width, onLayout } = useLayoutWidth();
  const knownValues = values.filter((value) => value !== null);
  const top = Math.max(...knownValues);
  const bottom = Math.min(...knownValues, top * (1 - MIN_SPAN_RATIO));
  const scaleX = scaleLinear([0, values.length - 1], [LAST_DOT_RADIUS, width - LAST_DOT_RADIUS]);
  const scaleY = scaleLinear([bottom, top], [HEIGHT - BASE_HEIGHT, LAST_DOT_RADIUS]);

  const getX = (_value: number | null, index: number): number => scaleX(index);
  const getY = (value: number | null): number => scaleY(value ?? bottom);
  const isKnown = (value: number | null): boolean => value !== null;
  const linePath = line(getX, getY).defined(isKnown)(values) ?? '';
  const areaPath = area(getX, HEIGHT, getY).defined(isKnown)(values) ?? '';

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={areaPath} fill={panelAccent} fillOpacity={0.16} />
          <Path d={linePath} fill="none" stroke={panelAccent} strokeWidth={2.5} strokeLinejoin="round" />
          {values.map(
            (value, index) =>
              value !== null && (
                <Circle
                  key={index}
                  cx={scaleX(index)}
                  cy={scaleY(value)}
                  r={index === values.length - 1 ? LAST_DOT_RADIUS : DOT_RADIUS}
                  fill={panelAccent}
                />
              ),
          )}
        </Svg>
      )}
    </View>
  );
}
