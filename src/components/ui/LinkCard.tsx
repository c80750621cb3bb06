import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface LinkCardProps {
  title: string;
  /** A tag beside the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A short summary that opens its own screen. */
export function LinkCard({ title, accessory, onPress, children }: LinkCardProps): ReactElement {
  return (
    <Card className="gap-2.5" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <Text variant="cardTitle" className="flex-1">
          {title}
        </Text>
        {accessory}
        <Icon name="chevron-right" color="outline" />
      </View>
      {children}
    </Card>
  );
}
