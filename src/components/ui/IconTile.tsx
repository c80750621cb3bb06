import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isRound = false }: IconTileProps): ReactElement {
  const shapeClass = isRound ? 'rounded-full' : 'rounded-[14px]';
  return (
    <View className={`h-10 w-10 items-center justify-center ${shapeClass} ${TONES[tone].backgroundClass}`}>
      <Icon name={icon} size={20} color={tone === 'neutral' ? 'heading' : TONES[tone].foreground} />
    </View>
  );
}
