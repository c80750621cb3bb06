import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';

export function FirstPropertyPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState title={t('list.empty.title')} message={t('list.empty.message')}>
      <Button
        label={t('list.pasteUrl')}
        icon="link-variant"
        onPress={() => navigation.navigate('AddFromUrl')}
      />
      <Button
        label={t('list.enterManually')}
        icon="pencil-outline"
        variant="outline"
        onPress={() => navigation.navigate('Edit', { mode: 'manual' })}
      />
      <View className="mt-2 items-center">
        <Footnote icon="lock-outline" text={t('list.empty.privacy')} />
      </View>
    </EmptyState>
  );
}
