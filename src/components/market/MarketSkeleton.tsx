import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/Skeleton';

export function MarketSkeleton(): ReactElement {
  return (
    <Card className="gap-4">
      <View className="flex-row gap-4">
        <SkeletonBlock className="h-12 flex-1" />
        <SkeletonBlock className="h-12 flex-1" />
        <SkeletonBlock className="h-12 flex-1" />
      </View>
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="h-4 w-2/3" />
    </Card>
  );
}
