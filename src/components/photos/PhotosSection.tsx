import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePhotos } from '../../hooks/useAttachments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Photo } from '../../types/property.types';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MessageCard } from '../ui/MessageCard';
import { Section } from '../ui/Section';
import { TextLink } from '../ui/TextLink';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoTile } from './PhotoTile';

/** Two rows of three, with the add button. */
const PREVIEW_PHOTO_COUNT = 5;

function PreviewGrid({ photos, onAdd }: { photos: Photo[]; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="none" className="flex-row flex-wrap p-2">
      {photos.slice(0, PREVIEW_PHOTO_COUNT).map((photo, index) => (
        <View key={photo.id} className="w-[33.33%] p-1">
          <PhotoTile photo={photo} index={index} />
        </View>
      ))}
      <View className="w-[33.33%] p-1">
        <Pressable
          role="button"
          aria-label={t('photos.add')}
          onPress={() => onAdd()}
          className="aspect-square w-full items-center justify-center rounded-field bg-field active:opacity-60"
        >
          <Icon name="camera-plus-outline" size={26} />
        </Pressable>
      </View>
    </Card>
  );
}

export function PhotosSection({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const photos = usePhotos(propertyId);
  const addSheet = useDisclosure();
  const seeAllLink = (
    <TextLink
      label={t('photos.seeAll', { total: photos.length })}
      onPress={() => navigation.navigate('Photos', { propertyId })}
    />
  );
  return (
    <Section title={t('photos.title')} accessory={photos.length > 1 && seeAllLink}>
      {photos.length === 0 ? (
        <MessageCard
          icon="image-multiple-outline"
          title={t('photos.empty.title')}
          message={t('photos.empty.message')}
          action={{ label: t('photos.add'), icon: 'camera-plus-outline', onPress: addSheet.open }}
        />
      ) : (
        <PreviewGrid photos={photos} onAdd={addSheet.open} />
      )}
      <AddPhotoSheet propertyId={propertyId} isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </Section>
  );
}
