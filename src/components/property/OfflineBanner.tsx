import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnection } from '../../hooks/useAppContext';
import { Notice } from '../ui/Notice';

export function OfflineBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useConnection((state) => state.isOnline);
  const isFocused = useIsFocused();
  useAnnouncement(!isOnline && isFocused ? t('common.offline') : undefined);
  if (isOnline) return null;
  return (
    <View className={className}>
      <Notice tone="accent" icon="cloud-off-outline" message={t('common.offline')} />
    </View>
  );
}
