import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { Text } from './Text';

const PADDING_CLASSES = { regular: 'p-[18px]', rows: 'px-[18px] py-1.5', tight: 'p-3.5', none: '' };

interface CardProps {
  children: ReactNode;
  title?: string;
  /** `rows` suits a card that holds only `ListRow`s. */
  padding?: keyof typeof PADDING_CLASSES;
  /** Makes the whole card one button. */
  onPress?: () => void;
  className?: string;
}

export function Card({
  children,
  title,
  padding = 'regular',
  onPress,
  className = '',
}: CardProps): ReactElement {
  const cardClass = `rounded-card border border-border bg-card ${PADDING_CLASSES[padding]} ${className}`;
  const content = (
    <>
      {title !== undefined && (
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  if (onPress === undefined) {
    return (
      <View className={cardClass} style={SHADOWS.card}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${cardClass} active:opacity-80`}
      style={SHADOWS.card}
    >
      {content}
    </Pressable>
  );
}
