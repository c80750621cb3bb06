import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutOfDate } from '../../domain/publicData/snapshots';
import { useServices } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useRefreshProperty } from '../../hooks/useRefreshProperty';
import { useSnapshotStatus } from '../../hooks/useSnapshotStatus';
import type { Snapshot } from '../../types/publicData.types';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** The date of a snapshot's values, for a section's accessory. */
export function FetchedDate({ snapshot }: { snapshot: Snapshot }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const status = useSnapshotStatus(snapshot);
  if (snapshot.fetchedAt === null) return null;
  const date = formatDate(snapshot.fetchedAt);
  return (
    <Text variant="caption" tone="muted">
      {t(status === 'loading' ? 'detail.snapshot.updating' : 'detail.snapshot.fetched', { date })}
    </Text>
  );
}

interface OutOfDateNoticeProps {
  propertyId: string;
  snapshot: Snapshot;
}

/** Shown above values that expired or whose refresh failed. */
export function OutOfDateNotice({ propertyId, snapshot }: OutOfDateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const status = useSnapshotStatus(snapshot);
  const refreshProperty = useRefreshProperty(propertyId);
  if (snapshot.fetchedAt === null || !isOutOfDate(snapshot, clock.getNow())) return null;

  const canRefresh = status === 'error' || status === 'settled';
  return (
    <Notice
      tone="accent"
      icon="history"
      message={t('detail.snapshot.outOfDate', { date: formatDate(snapshot.fetchedAt) })}
      detail={status === 'settled' ? undefined : t(`detail.snapshot.${status}`)}
      action={canRefresh ? { label: t('common.refresh'), onPress: () => void refreshProperty() } : undefined}
    />
  );
}
