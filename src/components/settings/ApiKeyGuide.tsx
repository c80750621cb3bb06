import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { API_KEY_APPLICATION_URL } from '../../config/ministryLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

const STEPS = ['apply', 'wait', 'paste'] as const;

export function ApiKeyGuide(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Card title={t('settings.apiKey.guideTitle')} className="gap-3">
      <Text tone="muted">{t('settings.apiKey.guideIntro')}</Text>
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
            <Text variant="caption" isBold tone="onPrimary">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{t(`settings.apiKey.steps.${step}`)}</Text>
        </View>
      ))}
      <TextLink
        label={t('settings.apiKey.applyLink')}
        icon="open-in-new"
        className="-mb-2 -mt-1"
        onPress={() => openUrl(API_KEY_APPLICATION_URL)}
      />
    </Card>
  );
}
