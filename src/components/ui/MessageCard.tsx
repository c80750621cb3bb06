import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface MessageCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** The empty or failed state of one section. */
export function MessageCard({ icon, title, message, tone, action }: MessageCardProps): ReactElement {
  return (
    <Card className="gap-3.5">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 justify-center gap-0.5">
          <Text isBold>{title}</Text>
          {message !== undefined && (
            <Text variant="caption" tone="muted">
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button {...action} variant="tonal" isCompact />}
    </Card>
  );
}
