import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../config/limits';
import type { Note } from '../types/property.types';
import { createId } from '../utils/createId';
import { showToast } from '../utils/showToast';
import { useActions } from './useAppContext';
import { useNotes } from './useAttachments';
import { useLimitedText, type LimitedText } from './useLimitedText';
import { useRootNavigation } from './useRootNavigation';
import { useRunAction } from './useRunAction';

interface NoteEditor {
  /** The note as it was when the editor opened; `undefined` for a new one. */
  note: Note | undefined;
  draft: LimitedText;
  canSave: boolean;
  isBusy: boolean;
  isSavedRef: RefObject<boolean>;
  saveNote: () => Promise<void>;
  deleteNote: () => Promise<void>;
}

export function useNoteEditor(propertyId: string, existingNoteId?: string): NoteEditor {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const actions = useActions();
  const runAction = useRunAction();
  const notes = useNotes(propertyId);
  const [note] = useState(() => notes.find(({ id }) => id === existingNoteId));
  // Chosen once, so that saving again cannot create a second note.
  const [noteId] = useState(() => existingNoteId ?? createId());
  const draft = useLimitedText(note?.text ?? '', MAX_NOTE_LENGTH);
  const [isBusy, setIsBusy] = useState(false);
  const isSavedRef = useRef(false);

  async function writeAndClose(write: () => Promise<void>, successMessage: string): Promise<void> {
    setIsBusy(true);
    const hasSucceeded = await runAction(write);
    if (!hasSucceeded) return setIsBusy(false);

    isSavedRef.current = true;
    showToast('success', successMessage);
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    note,
    draft,
    canSave: draft.trimmedText !== '' && draft.error === undefined,
    isBusy,
    isSavedRef,
    saveNote: () =>
      writeAndClose(() => actions.saveNote(propertyId, noteId, draft.trimmedText), t('notes.saved')),
    deleteNote: async () => note && writeAndClose(() => actions.deleteNote(note), t('notes.deleted')),
  };
}
