import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

const SIZES = {
  small: { diameter: 48, strokeWidth: 4.5, textVariant: 'cardTitle' },
  large: { diameter: 72, strokeWidth: 6, textVariant: 'screenTitle' },
} as const;

interface ScoreRingProps {
  score: number;
  label: string;
  size: keyof typeof SIZES;
}

export function ScoreRing({ score, label, size }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.track} />
        {score > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant={textVariant} maxFontSizeMultiplier={1.1}>
        {score}
      </Text>
    </View>
  );
}
