import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: the figure stands beside it as text. */
export function ProgressBar({ percent }: { percent: number }): ReactElement {
  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-track">
      <View className="h-1 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
