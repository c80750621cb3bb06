import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface AboutCardProps {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

export function AboutCard({ icon, title, body, children }: AboutCardProps): ReactElement {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} isRound />
        <Text variant="bodyLarge" isBold role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{body}</Text>
      {children}
    </Card>
  );
}
