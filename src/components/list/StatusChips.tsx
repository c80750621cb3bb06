import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesStatus, type StatusFilter } from '../../domain/list/listProperties';
import { PROPERTY_STATUSES } from '../../types/property.types';
import type { Assessment } from '../../types/score.types';
import { ChipGroup } from '../ui/ChipGroup';

const STATUS_FILTERS: StatusFilter[] = ['all', ...PROPERTY_STATUSES];

interface StatusChipsProps {
  assessments: Assessment[];
  value: StatusFilter;
  onChange: (statusFilter: StatusFilter) => void;
}

export function StatusChips({ assessments, value, onChange }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = STATUS_FILTERS.map((statusFilter) => {
    const name = statusFilter === 'all' ? t('list.all') : t(`common.status.${statusFilter}`);
    const propertyCount = assessments.filter(({ property }) => matchesStatus(property, statusFilter)).length;
    return { value: statusFilter, label: propertyCount === 0 ? name : `${name} ${propertyCount}` };
  });
  return <ChipGroup label={t('list.filter')} options={options} value={value} onChange={onChange} />;
}
