import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PropertyStatus } from '../../types/property.types';
import type { IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import type { Tone } from '../ui/tones';

const STATUS_TONES: Record<PropertyStatus, Tone> = {
  considering: 'neutral',
  viewed: 'accent',
  applied: 'positive',
  rejected: 'negative',
  archived: 'neutral',
};

export function StatusTag({ status, icon }: { status: PropertyStatus; icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} icon={icon} />;
}
