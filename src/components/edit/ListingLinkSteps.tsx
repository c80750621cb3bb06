import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const STEPS = [
  { id: 'open', icon: 'home-search-outline' },
  { id: 'copy', icon: 'share-variant-outline' },
  { id: 'paste', icon: 'content-paste' },
] as const;

export function ListingLinkSteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('edit.url.stepsTitle')} className="gap-3">
      {STEPS.map(({ id, icon }) => (
        <View key={id} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text tone="muted" className="flex-1">
            {t(`edit.url.steps.${id}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
