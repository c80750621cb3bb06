import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupUnreadableRecords, type RecordKindName } from '../../domain/records/unreadableRecords';
import { useReloadNotebook } from '../../hooks/useReloadNotebook';
import type { UnreadableRecord } from '../../types/notebook.types';
import { ExportButton } from '../backup/ExportButton';
import { Button } from '../ui/Button';
import { DividedList } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';

const KIND_ICONS: Record<RecordKindName, IconName> = {
  property: 'office-building-outline',
  note: 'note-text-outline',
  photo: 'image-outline',
  publicData: 'map-outline',
  settings: 'cog-outline',
};

interface UnreadableRecordsSheetProps extends Omit<SheetProps, 'title'> {
  records: UnreadableRecord[];
  onHide: () => void;
}

export function UnreadableRecordsSheet({
  records,
  onHide,
  ...sheetProps
}: UnreadableRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isReloading, reloadNotebook } = useReloadNotebook();
  const isRetryUseful = records.some(({ reason }) => reason === 'readFailed');
  return (
    <Sheet title={t('recovery.unreadable.title')} {...sheetProps}>
      <Text tone="muted">{t('recovery.unreadable.message')}</Text>
      <DividedList>
        {groupUnreadableRecords(records).map(({ kindName, reason, count }) => (
          <ListRow
            key={`${kindName}:${reason}`}
            icon={KIND_ICONS[kindName]}
            tone="accent"
            title={t(`recovery.unreadable.kinds.${kindName}`, { count })}
            subtitle={t(`recovery.unreadable.reasons.${reason}`)}
          />
        ))}
      </DividedList>
      {isRetryUseful && (
        <Button icon="refresh" label={t('common.retry')} isBusy={isReloading} onPress={reloadNotebook} />
      )}
      <ExportButton />
      <Button variant="tonal" label={t('recovery.unreadable.hide')} onPress={onHide} />
    </Sheet>
  );
}
