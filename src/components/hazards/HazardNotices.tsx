import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutOfDate } from '../../domain/publicData/snapshots';
import { useServices } from '../../hooks/useAppContext';
import { useRefreshProperty } from '../../hooks/useRefreshProperty';
import type { HazardInfo } from '../../types/publicData.types';
import { OutOfDateNotice } from '../detail/SnapshotAge';
import { Notice } from '../ui/Notice';

interface HazardNoticesProps {
  propertyId: string;
  /** Oldest first. */
  hazards: HazardInfo[];
}

/** The five hazards are fetched separately, so some can be out of date or missing while the rest are current. */
export function HazardNotices({ propertyId, hazards }: HazardNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const refreshProperty = useRefreshProperty(propertyId);
  const outOfDateHazard = hazards.find((info) => isOutOfDate(info, clock.getNow()));
  const failedNames = hazards
    .filter(({ state, fetchedAt }) => state === 'error' && fetchedAt === null)
    .map(({ hazard }) => t(`hazards.names.${hazard}`));
  return (
    <>
      {outOfDateHazard && <OutOfDateNotice propertyId={propertyId} snapshot={outOfDateHazard} />}
      {failedNames.length > 0 && (
        <Notice
          tone="negative"
          message={t('hazards.failed', { names: failedNames.join(t('compare.listSeparator')) })}
          detail={t('hazards.failedDetail')}
          action={{ label: t('common.refresh'), onPress: () => void refreshProperty() }}
        />
      )}
    </>
  );
}
