import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface AmountRowProps {
  label: string;
  amount: string;
  /** The colour of the matching segment of a `CostBar`. */
  swatchClass?: string;
  isMissing?: boolean;
}

export function AmountRow({ label, amount, swatchClass, isMissing = false }: AmountRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2.5">
      {swatchClass !== undefined && <View className={`h-3 w-3 rounded ${swatchClass}`} />}
      <Text className="shrink">{label}</Text>
      <Text isBold tone={isMissing ? 'accentText' : 'heading'} className="ml-auto">
        {amount}
      </Text>
    </View>
  );
}
