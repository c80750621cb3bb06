import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../hooks/useExport';
import { Button } from '../ui/Button';
import { ExportDialog } from './ExportDialog';

export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const controls = useExport();
  return (
    <>
      <Button
        variant="outline"
        icon="export-variant"
        label={t('backup.export.title')}
        isBusy={controls.isBusy}
        onPress={controls.startExport}
      />
      <ExportDialog controls={controls} />
    </>
  );
}
