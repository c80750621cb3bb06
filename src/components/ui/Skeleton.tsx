import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.45;

/** Pulses its `SkeletonBlock`s. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={pulseStyle}>{children}</Animated.View>
    </View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-xl bg-track ${className}`} />;
}
