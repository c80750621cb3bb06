import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { CaptionEditor } from '../components/photos/CaptionEditor';
import { PhotoGallery } from '../components/photos/PhotoGallery';
import { ViewerBottomBar } from '../components/photos/ViewerBottomBar';
import { ViewerTopBar } from '../components/photos/ViewerTopBar';
import { useActions } from '../hooks/useAppContext';
import { usePhotos } from '../hooks/useAttachments';
import { useDisclosure } from '../hooks/useDisclosure';
import { useRunAction } from '../hooks/useRunAction';
import type { ScreenProps } from '../types/navigation.types';
import type { Photo } from '../types/property.types';
import { showToast } from '../utils/showToast';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { propertyId, photoId } = route.params;
  const photos = usePhotos(propertyId);
  const actions = useActions();
  const runAction = useRunAction();
  const galleryRef = useRef<GalleryRefType>(null);
  const captionEditor = useDisclosure();
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const [selectedIndex, setSelectedIndex] = useState(() => photos.findIndex(({ id }) => id === photoId));
  // Deleting the last photo leaves `selectedIndex` past the end.
  const index = Math.max(0, Math.min(selectedIndex, photos.length - 1));
  const photo = photos[index];
  if (photo === undefined) return <View className="flex-1 bg-scrim" />;

  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function deletePhoto(deletedPhoto: Photo): Promise<void> {
    if (!(await runAction(() => actions.deletePhoto(deletedPhoto)))) return;
    showToast('success', t('photos.deleted'));
    if (photos.length === 1) closeViewer();
  }

  function showIndex(newIndex: number): void {
    setSelectedIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  return (
    <View className="flex-1 bg-scrim">
      <StatusBar barStyle="light-content" />
      {/* The photo must not change while its caption is being edited. */}
      <View className="flex-1" style={{ pointerEvents: captionEditor.isOpen ? 'none' : 'auto' }}>
        {/* The gallery keeps its own index and zoom, so it is remounted after a deletion. */}
        <PhotoGallery
          key={photos.length}
          ref={galleryRef}
          photos={photos}
          initialIndex={index}
          onIndexChange={setSelectedIndex}
          onTap={() => setAreBarsVisible((areVisible) => !areVisible)}
          onPullToClose={closeViewer}
        />
      </View>
      {captionEditor.isOpen && <CaptionEditor photo={photo} onClose={captionEditor.close} />}
      {areBarsVisible && (
        <ViewerTopBar
          index={index}
          photoCount={photos.length}
          canDelete={!captionEditor.isOpen}
          onClose={closeViewer}
          onDelete={() => void deletePhoto(photo)}
        />
      )}
      {areBarsVisible && !captionEditor.isOpen && (
        <ViewerBottomBar
          photo={photo}
          index={index}
          photoCount={photos.length}
          onShowIndex={showIndex}
          onEditCaption={captionEditor.open}
        />
      )}
    </View>
  );
}
