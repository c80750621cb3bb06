import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ConfirmDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface ViewerTopBarProps {
  index: number;
  photoCount: number;
  canDelete: boolean;
  onClose: () => void;
  onDelete: () => void;
}

export function ViewerTopBar({
  index,
  photoCount,
  canDelete,
  onClose,
  onDelete,
}: ViewerTopBarProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const deleteDialog = useDisclosure();
  const position = t('photos.position', { number: index + 1, total: photoCount });
  useAnnouncement(position);
  return (
    <View className="absolute inset-x-0 top-0 bg-scrim" style={{ paddingTop: top }}>
      <View className="h-16 flex-row items-center gap-2 px-5">
        <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
        <Text
          variant="cardTitle"
          tone="onPanel"
          role="heading"
          aria-live="polite"
          className="flex-1 text-center"
        >
          {position}
        </Text>
        <View className="w-11">
          {canDelete && (
            <IconButton
              icon="trash-can-outline"
              variant="overlay"
              label={t('photos.delete.open')}
              onPress={deleteDialog.open}
            />
          )}
        </View>
      </View>
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('photos.delete.title')}
        message={t('photos.delete.message')}
        confirmLabel={t('common.delete')}
        onClose={deleteDialog.close}
        onConfirm={onDelete}
      />
    </View>
  );
}
