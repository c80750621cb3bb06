import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

/** The bar of main actions below a screen's scrolling content. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2.5 border-t border-border bg-card px-5"
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: bottom + VERTICAL_PADDING }}
    >
      {children}
    </View>
  );
}
