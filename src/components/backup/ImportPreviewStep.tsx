import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { PreviewState } from '../../hooks/useImport';
import type { ChangeCounts } from '../../types/backup.types';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/Screen';
import { TextLink } from '../ui/TextLink';
import { MissingPartsNotices } from './MissingPartsNotices';

const SECTIONS = [
  { section: 'properties', icon: 'home-city-outline' },
  { section: 'notes', icon: 'note-text-outline' },
  { section: 'photos', icon: 'image-outline' },
] as const;

const CHANGES = ['added', 'updated', 'kept'] as const;

function formatChanges(t: TFunction, counts: ChangeCounts): string {
  const phrases = CHANGES.flatMap((change) => {
    const count = counts[`${change}Count`];
    return count === 0 ? [] : [t(`backup.import.${change}`, { count })];
  });
  return phrases.length === 0 ? t('backup.import.none') : phrases.join(' · ');
}

interface ImportPreviewStepProps {
  state: PreviewState;
  onChooseFiles: () => void;
  onConfirm: () => void;
}

export function ImportPreviewStep({ state, onChooseFiles, onConfirm }: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { preview, failure } = state;
  return (
    <>
      <ScrollBody>
        {failure && <Notice tone="negative" message={t(`backup.import.${failure}`)} />}
        <Card padding="rows">
          <DividedList>
            {preview.exports.map(({ exportedAt, partCount, missingPartNumbers }) => (
              <ListRow
                key={`${exportedAt}/${partCount}`}
                icon="file-check-outline"
                tone="positive"
                title={t('backup.import.exportedAt', { date: formatDateTime(exportedAt) })}
                subtitle={t('backup.import.fileCount', { count: partCount - missingPartNumbers.length })}
              />
            ))}
          </DividedList>
        </Card>
        <MissingPartsNotices exports={preview.exports} />
        <Card title={t('backup.import.changesTitle')} className="gap-1 pb-2">
          <DividedList>
            {SECTIONS.map(({ section, icon }) => (
              <ListRow
                key={section}
                icon={icon}
                title={t(`backup.import.counts.${section}`)}
                subtitle={formatChanges(t, preview[section])}
              />
            ))}
            <ListRow
              icon="cog-outline"
              title={t('backup.import.settings')}
              subtitle={t(
                preview.replacesSettings ? 'backup.import.settingsReplaced' : 'backup.import.settingsKept',
              )}
            />
          </DividedList>
        </Card>
        {preview.omittedPhotoCount > 0 && (
          <Notice message={t('backup.import.omittedPhotos', { count: preview.omittedPhotoCount })} />
        )}
        {preview.unreadableRecordCount > 0 && (
          <Notice message={t('backup.import.unreadableRecords', { count: preview.unreadableRecordCount })} />
        )}
        <Footnote icon="information-outline" text={t('backup.import.mergeRule')} />
        <TextLink label={t('backup.import.chooseOthers')} className="self-center" onPress={onChooseFiles} />
      </ScrollBody>
      <ActionBar>
        <Button icon="import" label={t('backup.import.confirm')} className="flex-1" onPress={onConfirm} />
      </ActionBar>
    </>
  );
}
