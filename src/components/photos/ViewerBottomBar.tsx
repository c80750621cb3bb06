import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../hooks/useFormatter';
import type { Photo } from '../../types/property.types';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const CAPTION_LINE_COUNT = 4;

interface ViewerBottomBarProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onShowIndex: (index: number) => void;
  onEditCaption: () => void;
}

/** The caption and date, and buttons for people who cannot swipe. */
export function ViewerBottomBar({
  photo,
  index,
  photoCount,
  onShowIndex,
  onEditCaption,
}: ViewerBottomBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const { caption } = photo;
  return (
    <View className="absolute inset-x-0 bottom-0 bg-scrim px-5" style={{ paddingBottom: bottom }}>
      <Pressable
        role="button"
        aria-label={caption ? t('photos.caption.edit', { caption }) : t('photos.caption.add')}
        onPress={() => onEditCaption()}
        className="min-h-11 flex-row items-center justify-center gap-2 py-2 active:opacity-60"
      >
        <Text
          isBold={!caption}
          tone={caption ? 'onPanel' : 'panelAccent'}
          numberOfLines={CAPTION_LINE_COUNT}
          className="shrink"
        >
          {caption || t('photos.caption.add')}
        </Text>
        <Icon name="pencil-outline" size={18} color="panelAccent" />
      </Pressable>
      <View className="mb-3 h-11 flex-row items-center gap-2">
        <View className="w-11">
          {index > 0 && (
            <IconButton
              icon="chevron-left"
              variant="overlay"
              label={t('photos.previous')}
              onPress={() => onShowIndex(index - 1)}
            />
          )}
        </View>
        <Text variant="caption" tone="onPanelMuted" className="flex-1 text-center">
          {t('photos.addedAt', { time: formatDateTime(photo.createdAt) })}
        </Text>
        <View className="w-11">
          {index < photoCount - 1 && (
            <IconButton
              icon="chevron-right"
              variant="overlay"
              label={t('photos.next')}
              onPress={() => onShowIndex(index + 1)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
