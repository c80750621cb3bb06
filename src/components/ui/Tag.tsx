import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { backgroundClass, foreground } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${backgroundClass}`}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="tag" isBold tone={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
