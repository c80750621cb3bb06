import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useNotebook } from '../../hooks/useAppContext';
import { useExport } from '../../hooks/useExport';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../theme/useColors';
import { ListRow } from '../ui/ListRow';
import { ExportDialog } from './ExportDialog';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const colors = useColors();
  const controls = useExport();
  const lastExportedAt = useNotebook((state) => state.settings.lastExportedAt);
  const status =
    lastExportedAt === null
      ? t('backup.export.neverExported')
      : t('backup.export.lastExported', { date: formatDate(lastExportedAt) });
  return (
    <>
      <ListRow
        icon="export-variant"
        title={t('backup.export.title')}
        subtitle={controls.isBusy ? t('backup.export.preparing') : status}
        trailing={controls.isBusy ? <ActivityIndicator aria-hidden color={colors.heading} /> : undefined}
        onPress={controls.startExport}
      />
      <ExportDialog controls={controls} />
    </>
  );
}
