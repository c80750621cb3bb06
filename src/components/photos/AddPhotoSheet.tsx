import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { MAX_PHOTOS_PER_PICK } from '../../config/limits';
import { useAddPhotos, type CameraIssue, type PhotoSource } from '../../hooks/useAddPhotos';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useColors } from '../../theme/useColors';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const SOURCES: { source: PhotoSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
];

function CameraNotice({ issue }: { issue: CameraIssue }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const runAction = useRunAction();
  const message = t(`photos.${issue}.message`);
  useAnnouncement(message);
  const settingsLink = {
    label: t('photos.openSettings'),
    onPress: () => void runAction(links.openSystemSettings),
  };
  return (
    <View role="alert">
      <Notice
        tone="accent"
        icon="camera-off-outline"
        message={message}
        detail={t(`photos.${issue}.detail`)}
        action={issue === 'permissionDenied' ? settingsLink : undefined}
      />
    </View>
  );
}

interface AddPhotoSheetProps {
  propertyId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddPhotoSheet({ propertyId, isOpen, onClose }: AddPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { busySource, cameraIssue, addPhotos, close } = useAddPhotos(propertyId, onClose);
  return (
    <Sheet title={t('photos.add')} isOpen={isOpen} onClose={close}>
      {cameraIssue !== null && <CameraNotice issue={cameraIssue} />}
      <View>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`photos.${source}.title`)}
            subtitle={t(`photos.${source}.subtitle`, { maxCount: MAX_PHOTOS_PER_PICK })}
            trailing={
              source === busySource ? (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
              ) : null
            }
            onPress={() => void addPhotos(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
