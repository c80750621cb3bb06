import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

export function BestMark(): ReactElement {
  return (
    <View className="h-3.5 w-3.5 items-center justify-center rounded-full bg-positive">
      <Icon name="check-bold" size={10} color="card" />
    </View>
  );
}
