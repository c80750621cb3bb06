import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  tonal: { surfaceClass: 'bg-field', foreground: 'heading' },
  plain: { surfaceClass: '', foreground: 'muted' },
  overlay: { surfaceClass: 'border border-overlay-border bg-overlay', foreground: 'onPanel' },
} as const;

type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** 54 wide instead of 44, to stand beside a `Button`. */
  isLarge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  isLarge = false,
}: IconButtonProps): ReactElement {
  const { surfaceClass, foreground } = VARIANTS[variant];
  const sizeClass = isLarge ? 'h-[54px] w-[54px]' : 'h-11 w-11';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-60 ${sizeClass} ${surfaceClass}`}
    >
      <Icon name={icon} color={foreground} />
    </Pressable>
  );
}
