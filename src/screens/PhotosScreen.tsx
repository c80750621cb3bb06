import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPhotoSheet } from '../components/photos/AddPhotoSheet';
import { PhotoGrid } from '../components/photos/PhotoGrid';
import { ActionBar } from '../components/ui/ActionBar';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { StackScreen } from '../components/ui/Screen';
import { usePhotos } from '../hooks/useAttachments';
import { useDisclosure } from '../hooks/useDisclosure';
import type { ScreenProps } from '../types/navigation.types';

export function PhotosScreen({ route }: ScreenProps<'Photos'>): ReactElement {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const photos = usePhotos(propertyId);
  const addSheet = useDisclosure();
  return (
    <StackScreen title={t('photos.title')}>
      {photos.length === 0 ? (
        <EmptyState
          icon="image-multiple-outline"
          title={t('photos.empty.title')}
          message={t('photos.empty.message')}
        />
      ) : (
        <PhotoGrid photos={photos} />
      )}
      <ActionBar>
        <Button
          label={t('photos.add')}
          icon="camera-plus-outline"
          className="flex-1"
          onPress={addSheet.open}
        />
      </ActionBar>
      <AddPhotoSheet propertyId={propertyId} isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </StackScreen>
  );
}
