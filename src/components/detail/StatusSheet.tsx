import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useAppContext';
import { useRunAction } from '../../hooks/useRunAction';
import { PROPERTY_STATUSES, type Property, type PropertyStatus } from '../../types/property.types';
import type { IconName } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';

const STATUS_ICONS: Record<PropertyStatus, IconName> = {
  considering: 'thought-bubble-outline',
  viewed: 'eye-check-outline',
  applied: 'file-sign',
  rejected: 'close-circle-outline',
  archived: 'archive-outline',
};

interface StatusSheetProps {
  property: Property;
  isOpen: boolean;
  onClose: () => void;
}

export function StatusSheet({ property, isOpen, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateProperty } = useActions();
  const runAction = useRunAction();
  return (
    <OptionSheet
      title={t('detail.status.title')}
      isOpen={isOpen}
      onClose={onClose}
      options={PROPERTY_STATUSES.map((status) => ({
        value: status,
        label: t(`common.status.${status}`),
        description: status === 'archived' ? t('detail.menu.archiveHint') : undefined,
        icon: STATUS_ICONS[status],
      }))}
      value={property.status}
      onChange={(status) => void runAction(() => updateProperty(property.id, { status }))}
    />
  );
}
