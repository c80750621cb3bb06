import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock } from '../ui/Skeleton';

export function RowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-10 w-10" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-2/5" />
        <SkeletonBlock className="h-3 w-3/5" />
      </View>
    </View>
  );
}
