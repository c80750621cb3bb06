import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotebook } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { Note } from '../../types/property.types';
import { PropertyCover } from '../property/PropertyCover';
import { Text } from '../ui/Text';

/** The property that the note belongs to, and an existing note's timestamps. */
export function NoteHeader({ propertyId, note }: { propertyId: string; note?: Note }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const property = useNotebook((state) => state.properties[propertyId]);
  if (property === undefined) return null;

  return (
    <View className="flex-row items-center gap-3">
      <PropertyCover property={property} className="h-12 w-12 rounded-[14px]" />
      <View className="flex-1">
        <Text isBold numberOfLines={2}>
          {property.name}
        </Text>
        {note && (
          <Text variant="caption" tone="muted">
            {t('notes.written', { time: formatDateTime(note.createdAt) })}
          </Text>
        )}
        {note && note.updatedAt !== note.createdAt && (
          <Text variant="caption" tone="muted">
            {t('notes.edited', { time: formatDateTime(note.updatedAt) })}
          </Text>
        )}
      </View>
    </View>
  );
}
