import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CharacterCounter } from '../components/notes/CharacterCounter';
import { NoteHeader } from '../components/notes/NoteHeader';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ConfirmDialog } from '../components/ui/Dialog';
import { DiscardGuard } from '../components/ui/DiscardGuard';
import { FormBody } from '../components/ui/FormBody';
import { IconButton } from '../components/ui/IconButton';
import { StackScreen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { MAX_NOTE_LENGTH } from '../config/limits';
import { useDisclosure } from '../hooks/useDisclosure';
import { useNoteEditor } from '../hooks/useNoteEditor';
import type { ScreenProps } from '../types/navigation.types';

export function NoteScreen({ route }: ScreenProps<'Note'>): ReactElement {
  const { t } = useTranslation();
  const { propertyId, noteId } = route.params;
  const { note, draft, canSave, isBusy, isSavedRef, saveNote, deleteNote } = useNoteEditor(
    propertyId,
    noteId,
  );
  const deleteDialog = useDisclosure();

  return (
    <StackScreen
      title={t(note ? 'notes.editTitle' : 'notes.new')}
      actions={
        note && (
          <IconButton icon="trash-can-outline" label={t('notes.delete.open')} onPress={deleteDialog.open} />
        )
      }
    >
      <FormBody
        actions={
          <>
            <CharacterCounter length={draft.text.length} maxLength={MAX_NOTE_LENGTH} />
            <Button
              label={t('common.save')}
              isBusy={isBusy}
              isDisabled={!canSave}
              className="w-1/2"
              onPress={() => void saveNote()}
            />
          </>
        }
      >
        <Card className="gap-3">
          <NoteHeader propertyId={propertyId} note={note} />
          <TextField
            label={t('notes.label')}
            placeholder={t('notes.placeholder')}
            value={draft.text}
            error={draft.error}
            multiline
            scrollEnabled={false}
            autoFocus={note === undefined}
            inputClassName="min-h-[240px]"
            onChangeText={draft.setText}
          />
        </Card>
      </FormBody>
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title={t('notes.delete.title')}
        message={t('notes.delete.message')}
        confirmLabel={t('common.delete')}
        onClose={deleteDialog.close}
        onConfirm={() => void deleteNote()}
      />
      <DiscardGuard hasChanges={draft.hasChanges} isSavedRef={isSavedRef} />
    </StackScreen>
  );
}
