import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CAPTION_LENGTH } from '../../config/limits';
import { useActions } from '../../hooks/useAppContext';
import { useLimitedText } from '../../hooks/useLimitedText';
import { useRunAction } from '../../hooks/useRunAction';
import type { Photo } from '../../types/property.types';
import { CharacterCounter } from '../notes/CharacterCounter';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { TextField } from '../ui/TextField';

export function CaptionEditor({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { setPhotoCaption } = useActions();
  const runAction = useRunAction();
  const { bottom } = useSafeAreaInsets();
  const draft = useLimitedText(photo.caption ?? '', MAX_CAPTION_LENGTH);

  async function saveCaption(): Promise<void> {
    if (await runAction(() => setPhotoCaption(photo, draft.trimmedText || null))) onClose();
  }

  return (
    <View className="absolute inset-0 justify-end">
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View className="rounded-t-panel bg-card px-5 pt-4" style={{ paddingBottom: bottom }}>
          <TextField
            label={t('photos.caption.label')}
            placeholder={t('photos.caption.placeholder')}
            value={draft.text}
            error={draft.error}
            multiline
            autoFocus
            inputClassName="max-h-24 min-h-[50px]"
            onChangeText={draft.setText}
          />
          <View className="flex-row items-center gap-2 py-3">
            <CharacterCounter length={draft.text.length} maxLength={MAX_CAPTION_LENGTH} />
            <Button label={t('common.cancel')} variant="tonal" isCompact onPress={onClose} />
            <Button
              label={t('common.save')}
              isCompact
              isDisabled={draft.error !== undefined}
              onPress={() => void saveCaption()}
            />
          </View>
        </View>
      </KeyboardStickyView>
      <DiscardGuard hasChanges={draft.hasChanges} />
    </View>
  );
}
