import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** `open-in-new` marks a link that leaves the app. */
  icon?: IconName;
  className?: string;
}

export function TextLink({
  label,
  onPress,
  icon = 'chevron-right',
  className = '',
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      role={icon === 'open-in-new' ? 'link' : 'button'}
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center gap-1 active:opacity-60 ${className}`}
    >
      <Text isBold tone="accentText" className="shrink">
        {label}
      </Text>
      <Icon name={icon} size={16} color="accentText" />
    </Pressable>
  );
}
