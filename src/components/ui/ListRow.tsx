import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  isChecked,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} isRound />}
      <View className="flex-1">
        <Text isBold tone={tone === 'negative' ? 'negative' : 'heading'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined) return <View className={ROW_CLASS}>{content}</View>;

  const isRadio = isChecked !== undefined;
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      {content}
      {isRadio && (
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          color={isChecked ? 'primary' : 'outline'}
        />
      )}
      {!isRadio && trailing === undefined && <Icon name="chevron-right" color="outline" />}
    </Pressable>
  );
}
