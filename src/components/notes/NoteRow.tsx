import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Note } from '../../types/property.types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const PREVIEW_LINE_COUNT = 5;

export function NoteRow({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useRootNavigation();
  const writtenTime = formatDateTime(note.createdAt);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Note', { propertyId: note.propertyId, noteId: note.id })}
      className="gap-1 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {note.updatedAt === note.createdAt
            ? writtenTime
            : t('notes.writtenAndEdited', { time: writtenTime })}
        </Text>
        <Icon name="pencil-outline" size={16} color="outline" />
      </View>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{note.text}</Text>
    </Pressable>
  );
}
