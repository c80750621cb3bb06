import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', foreground: 'onPrimary' },
  outline: { surfaceClass: 'border border-heading bg-card', foreground: 'heading' },
  tonal: { surfaceClass: 'bg-field', foreground: 'heading' },
  danger: { surfaceClass: 'bg-negative-soft', foreground: 'negative' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 high instead of 54, for use inside a card. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { surfaceClass, foreground } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11' : 'min-h-[54px]';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-1 active:opacity-70 ${sizeClass} ${surfaceClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'body' : 'bodyLarge'}
        isBold
        tone={foreground}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
