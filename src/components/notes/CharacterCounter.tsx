import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/formatNumber';
import { Text } from '../ui/Text';

export function CharacterCounter({ length, maxLength }: { length: number; maxLength: number }): ReactElement {
  const { t } = useTranslation();
  const isOverLimit = length > maxLength;
  return (
    <View className="flex-1">
      <Text tone={isOverLimit ? 'negative' : 'muted'} isBold={isOverLimit}>
        {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
      </Text>
      {isOverLimit && (
        <Text variant="caption" tone="negative">
          {t('notes.counter.excess', { excess: formatNumber(length - maxLength) })}
        </Text>
      )}
    </View>
  );
}
