import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Photo } from '../../types/property.types';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { getPhotoLabel } from './getPhotoLabel';
import { PhotoImage } from './PhotoImage';

function MissingThumbnail(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-1 p-1">
      <Icon name="image-off-outline" color="muted" />
      <Text variant="tag" tone="muted" className="text-center">
        {t('photos.missing.short')}
      </Text>
    </View>
  );
}

/** A square thumbnail that opens the viewer. Its texts are siblings of the button, so screen readers reach them. */
export function PhotoTile({ photo, index }: { photo: Photo; index: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View className="aspect-square w-full overflow-hidden rounded-field bg-field">
      <PhotoImage fileName={photo.fileName} fallback={<MissingThumbnail />}>
        {index === 0 && (
          <View className="flex-row p-1.5">
            <Tag label={t('photos.cover')} tone="accent" />
          </View>
        )}
      </PhotoImage>
      <Pressable
        role="button"
        aria-label={getPhotoLabel(t, photo, index)}
        onPress={() =>
          navigation.navigate('PhotoViewer', { propertyId: photo.propertyId, photoId: photo.id })
        }
        className="absolute inset-0 active:bg-overlay"
      />
    </View>
  );
}
