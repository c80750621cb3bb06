import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportControls } from '../../hooks/useExport';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

/** Lists the parts of a large export, and reports omitted photos. */
export function ExportDialog({ controls }: { controls: ExportControls }): ReactElement | null {
  const { t } = useTranslation();
  const { progress, isBusy, sharePart, closeExport } = controls;
  if (progress === null) return null;

  const { isPartShared, omittedPhotoCount } = progress;
  const partCount = isPartShared.length;
  const isComplete = isPartShared.every(Boolean);
  return (
    <Dialog
      isOpen
      onClose={closeExport}
      icon={isComplete ? 'check' : 'file-multiple-outline'}
      tone={isComplete ? 'positive' : 'accent'}
      title={isComplete ? t('backup.export.done') : t('backup.export.partsTitle', { partCount })}
      message={isComplete ? undefined : t('backup.export.partsMessage')}
    >
      {partCount > 1 && (
        <DividedList>
          {isPartShared.map((isShared, index) => (
            <ListRow
              key={index}
              icon={isShared ? 'check' : 'export-variant'}
              tone={isShared ? 'positive' : 'neutral'}
              title={t('backup.export.part', { partNumber: index + 1, partCount })}
              subtitle={t(isShared ? 'backup.export.partShared' : 'backup.export.partNotShared')}
              onPress={() => sharePart(index)}
            />
          ))}
        </DividedList>
      )}
      {omittedPhotoCount > 0 && (
        <Notice tone="accent" message={t('backup.export.omittedPhotos', { count: omittedPhotoCount })} />
      )}
      {isBusy && <Button variant="tonal" label={t('backup.export.preparing')} isBusy onPress={closeExport} />}
      {!isBusy && (
        <Button
          variant={isComplete ? 'primary' : 'tonal'}
          label={t(isComplete ? 'common.done' : 'backup.export.stop')}
          onPress={closeExport}
        />
      )}
    </Dialog>
  );
}
