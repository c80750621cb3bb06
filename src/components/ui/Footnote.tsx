import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A muted line with a small icon, below a card. */
export function Footnote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-1.5 px-1">
      <View className="pt-0.5">
        <Icon name={icon} size={14} color="muted" />
      </View>
      <Text variant="caption" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
