import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the whole navigator, so it applies the safe area itself. */
export function RecoveryPage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <EmptyState {...props} />
    </View>
  );
}
