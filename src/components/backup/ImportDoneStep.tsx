import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ChangeCounts, ImportPreview } from '../../types/backup.types';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { MissingPartsNotices } from './MissingPartsNotices';

function countWritten({ addedCount, updatedCount }: ChangeCounts): number {
  return addedCount + updatedCount;
}

interface ImportDoneStepProps {
  preview: ImportPreview;
  onChooseFiles: () => void;
}

export function ImportDoneStep({ preview, onChooseFiles }: ImportDoneStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasMissingParts = preview.exports.some(({ missingPartNumbers }) => missingPartNumbers.length > 0);
  const summary = [
    t('backup.import.propertyCount', { count: countWritten(preview.properties) }),
    t('backup.import.noteCount', { count: countWritten(preview.notes) }),
    t('backup.import.photoCount', { count: countWritten(preview.photos) }),
  ].join(t('backup.import.listSeparator'));
  return (
    <EmptyState
      icon="check"
      title={t(hasMissingParts ? 'backup.import.donePartlyTitle' : 'backup.import.doneTitle')}
      message={t('backup.import.doneMessage', { summary })}
    >
      <MissingPartsNotices exports={preview.exports} />
      <Button
        label={t('backup.import.viewProperties')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Properties' })}
      />
      {hasMissingParts && (
        <Button variant="outline" label={t('backup.import.chooseOthers')} onPress={onChooseFiles} />
      )}
    </EmptyState>
  );
}
