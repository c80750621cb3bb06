import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedNotes } from '../../domain/comparison/summary';
import { useNotebook, useServices } from '../../hooks/useAppContext';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

interface SummaryPreviewProps {
  propertyIds: string[];
  createSummary: (notes: SharedNotes) => string;
  /** Further buttons. */
  children?: ReactNode;
}

/** The content of a share sheet. It mounts on opening, so notes start excluded every time. */
export function SummaryPreview({ propertyIds, createSummary, children }: SummaryPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const runAction = useRunAction();
  const notes = useNotebook((state) => state.notes);
  const [includesNotes, setIncludesNotes] = useState(false);
  const hasNotes = propertyIds.some((propertyId) => (notes[propertyId]?.length ?? 0) > 0);
  const summary = createSummary(includesNotes ? notes : {});

  return (
    <>
      {hasNotes && (
        <SwitchRow label={t('share.includeNotes')} isOn={includesNotes} onChange={setIncludesNotes} />
      )}
      <Button
        icon="share-variant"
        label={t('share.shareText')}
        onPress={() => void runAction(() => sharing.shareText(summary))}
      />
      {children}
      <Text isBold role="heading" className="mt-1">
        {t('share.preview')}
      </Text>
      <View className="rounded-field bg-field p-3.5">
        <Text variant="caption">{summary}</Text>
      </View>
    </>
  );
}
