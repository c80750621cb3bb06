import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import type { Photo } from '../../types/property.types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getPhotoLabel } from './getPhotoLabel';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 4;
const PHOTO_GAP = 16;
const CLOSING_PULL_DISTANCE = 120;
/** The current photo and its two neighbours. */
const MOUNTED_PHOTO_COUNT = 3;

function MissingPhoto(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8">
      <Icon name="image-off-outline" size={48} color="onPanelMuted" />
      <Text variant="cardTitle" tone="onPanel" className="text-center">
        {t('photos.missing.title')}
      </Text>
      <Text tone="onPanelMuted" className="text-center">
        {t('photos.missing.message')}
      </Text>
    </View>
  );
}

function FittedPhoto({ photo, index }: { photo: Photo; index: number }): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  // An imported record may have a dimension of 0.
  const aspectRatio = photo.width > 0 && photo.height > 0 ? photo.width / photo.height : 1;
  return (
    <View
      role="group"
      aria-label={getPhotoLabel(t, photo, index)}
      style={fitContainer(aspectRatio, windowSize)}
    >
      <PhotoImage fileName={photo.fileName} isFullResolution fallback={<MissingPhoto />} />
    </View>
  );
}

function renderPhoto(photo: Photo, index: number): ReactElement {
  return <FittedPhoto photo={photo} index={index} />;
}

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onPullToClose: () => void;
}

/** Swipes between photos, and zooms by pinch or double tap. */
export function PhotoGallery({ photos, onPullToClose, ...galleryProps }: PhotoGalleryProps): ReactElement {
  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > CLOSING_PULL_DISTANCE) scheduleOnRN(onPullToClose);
  }

  return (
    <Gallery
      {...galleryProps}
      data={photos}
      keyExtractor={(photo) => photo.id}
      renderItem={renderPhoto}
      gap={PHOTO_GAP}
      maxScale={MAX_ZOOM_SCALE}
      windowSize={MOUNTED_PHOTO_COUNT}
      tapOnEdgeToItem={false}
      onVerticalPull={handleVerticalPull}
    />
  );
}
