import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotes } from '../../hooks/useAttachments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Note } from '../../types/property.types';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { MessageCard } from '../ui/MessageCard';
import { Section } from '../ui/Section';
import { TextLink } from '../ui/TextLink';
import { NoteRow } from './NoteRow';

const COLLAPSED_NOTE_COUNT = 3;

function NoteList({ notes }: { notes: Note[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  return (
    <Card padding="rows">
      <DividedList>
        {visibleNotes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {notes.length > COLLAPSED_NOTE_COUNT && (
          <TextLink
            label={isExpanded ? t('notes.showFewer') : t('notes.showAll', { total: notes.length })}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            className="justify-center"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </Card>
  );
}

export function NotesSection({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const notes = useNotes(propertyId);
  const openNewNote = (): void => navigation.navigate('Note', { propertyId });

  if (notes.length === 0) {
    return (
      <Section title={t('notes.title')}>
        <MessageCard
          icon="note-text-outline"
          title={t('notes.empty.title')}
          message={t('notes.empty.message')}
          action={{ label: t('notes.empty.action'), icon: 'pencil-outline', onPress: openNewNote }}
        />
      </Section>
    );
  }
  return (
    <Section
      title={t('notes.title')}
      accessory={<TextLink label={t('notes.new')} icon="plus" onPress={openNewNote} />}
    >
      <NoteList notes={notes} />
    </Section>
  );
}
