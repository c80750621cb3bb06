import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TONES, type Tone } from './tones';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'alert-outline',
  positive: 'check-circle-outline',
  negative: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, detail, tone = 'neutral', icon, action }: NoticeProps): ReactElement {
  const { backgroundClass, foreground } = TONES[tone];
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <View className={`flex-row gap-2.5 rounded-field px-3.5 py-3 ${backgroundClass}`}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View className="flex-1">
        <Text role={tone === 'negative' ? 'alert' : undefined} tone={foreground}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone={foreground}>
            {detail}
          </Text>
        )}
        {action && <TextLink {...action} className="-mb-2.5 -mt-1.5 self-start" />}
      </View>
    </View>
  );
}
