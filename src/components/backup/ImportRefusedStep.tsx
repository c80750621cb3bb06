import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_FILE_BYTES } from '../../config/limits';
import type { ImportRefusal, RefusedFile } from '../../types/backup.types';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/Screen';

const BYTES_PER_MEGABYTE = 1_000_000;

function formatRefusal(t: TFunction, refusal: ImportRefusal): string {
  switch (refusal.reason) {
    case 'invalidRecord':
      return t('backup.refusals.invalidRecord', {
        section: t(`backup.refusals.sections.${refusal.section}`),
        recordNumber: refusal.recordNumber,
      });
    case 'invalidField':
      return t('backup.refusals.invalidField', { fieldName: refusal.fieldName });
    case 'tooLarge':
      return t('backup.refusals.tooLarge', { megabyteCount: MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE });
    default:
      return t(`backup.refusals.${refusal.reason}`);
  }
}

interface ImportRefusedStepProps {
  refusedFiles: RefusedFile[];
  onChooseFiles: () => void;
}

export function ImportRefusedStep({ refusedFiles, onChooseFiles }: ImportRefusedStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <Notice
          tone="negative"
          message={t('backup.import.refusedTitle', { count: refusedFiles.length })}
          detail={t('backup.import.refusedMessage')}
        />
        {refusedFiles.map(({ fileName, refusal }, index) => (
          <MessageCard
            key={index}
            icon="file-alert-outline"
            tone="negative"
            title={fileName || t('backup.import.unnamedFile')}
            message={formatRefusal(t, refusal)}
          />
        ))}
      </ScrollBody>
      <ActionBar>
        <Button
          icon="folder-open-outline"
          label={t('backup.import.chooseOthers')}
          className="flex-1"
          onPress={onChooseFiles}
        />
      </ActionBar>
    </>
  );
}
