import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshProperty } from '../../hooks/useRefreshProperty';
import { useSnapshotStatus } from '../../hooks/useSnapshotStatus';
import type { Snapshot } from '../../types/publicData.types';
import { MessageCard } from '../ui/MessageCard';
import { Skeleton } from '../ui/Skeleton';

const WAITING_ICONS = {
  offline: 'cloud-off-outline',
  keyMissing: 'key-outline',
  keyRejected: 'key-alert-outline',
} as const;

interface SnapshotPlaceholderProps {
  propertyId: string;
  snapshot: Snapshot;
  /** The section's shape, of `SkeletonBlock`s, shown while loading. */
  children: ReactNode;
}

/** Stands in for a section whose snapshot has no values yet. */
export function SnapshotPlaceholder({
  propertyId,
  snapshot,
  children,
}: SnapshotPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const status = useSnapshotStatus(snapshot);
  const refreshProperty = useRefreshProperty(propertyId);

  if (status === 'loading' || status === 'settled') {
    return <Skeleton label={t('detail.snapshot.loading')}>{children}</Skeleton>;
  }
  if (status === 'error') {
    return (
      <MessageCard
        icon="alert-circle-outline"
        tone="negative"
        title={t('detail.snapshot.error')}
        message={t('detail.snapshot.errorMessage')}
        action={{ label: t('common.refresh'), icon: 'refresh', onPress: () => void refreshProperty() }}
      />
    );
  }
  return (
    <MessageCard
      icon={WAITING_ICONS[status]}
      title={t('detail.snapshot.notChecked')}
      message={t(`detail.snapshot.${status}`)}
    />
  );
}
