import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PropertyFormValues } from '../../domain/propertyForm/formValues';
import { useAutoMark } from '../../hooks/useAutoMark';
import { LAND_TENURES, PROPERTY_STATUSES, STRUCTURES } from '../../types/property.types';
import { WrappedChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

/** A fifth segment for "Unknown" does not fit a small phone, so a second tap clears the choice. */
export function StructureField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<PropertyFormValues, 'structure'>({ name: 'structure' }).field;
  const { badge, clearAutoMark } = useAutoMark('structure');
  const label = t('edit.fields.structure');
  return (
    <Field label={label} badge={badge} hint={t('edit.hints.structure')}>
      <SegmentedControl
        label={label}
        options={STRUCTURES.map((structure) => ({
          value: structure,
          label: t(`common.structure.${structure}`),
        }))}
        value={value}
        onChange={(structure) => {
          onChange(structure === value ? null : structure);
          clearAutoMark();
        }}
      />
    </Field>
  );
}

export function LandTenureField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<PropertyFormValues, 'landTenure'>({ name: 'landTenure' }).field;
  const { badge, clearAutoMark } = useAutoMark('landTenure');
  const label = t('edit.fields.landTenure');
  return (
    <Field label={label} badge={badge}>
      <SegmentedControl
        label={label}
        options={[
          ...LAND_TENURES.map((tenure) => ({ value: tenure, label: t(`common.tenure.${tenure}`) })),
          { value: 'unknown', label: t('common.unknown') },
        ]}
        value={value ?? 'unknown'}
        onChange={(tenure) => {
          onChange(tenure === 'unknown' ? null : tenure);
          if (tenure !== value) clearAutoMark();
        }}
      />
    </Field>
  );
}

export function StatusField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<PropertyFormValues, 'status'>({ name: 'status' }).field;
  const label = t('edit.fields.status');
  return (
    <Field label={label}>
      <WrappedChipGroup
        label={label}
        options={PROPERTY_STATUSES.map((status) => ({
          value: status,
          label: t(`common.status.${status}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
