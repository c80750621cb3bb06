import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINISTRY_API_NOTICE, MINISTRY_SOURCE } from '../../i18n/credits';
import { Text } from '../ui/Text';

/** The disclaimer and the source credit, below every screen that shows public data. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-1 pt-2">
      <Text variant="caption" isBold tone="muted">
        {t('common.disclaimer')}
      </Text>
      {[t('common.credit'), MINISTRY_API_NOTICE, MINISTRY_SOURCE].map((line) => (
        <Text key={line} variant="tag" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}
