import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

/** Fills its parent with the navy gradient. */
export function Gradient(): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.panelStart} />
            <Stop offset="1" stopColor={colors.panelEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The navy card. Its text uses the `onPanel` and `panel…` tones. */
export function GradientPanel({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View className={`overflow-hidden rounded-panel bg-panel-start p-5 ${className}`}>
      <Gradient />
      {children}
    </View>
  );
}
