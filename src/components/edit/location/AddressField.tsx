import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocationFormValues } from '../../../domain/address/locationForm';
import { useAutoMark } from '../../../hooks/useAutoMark';
import { useFormErrorMessage } from '../../../hooks/useFormErrorMessage';
import { TextField } from '../../ui/TextField';

export function AddressField(): ReactElement {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext<LocationFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<LocationFormValues, 'address'>({ name: 'address' });
  const { badge, clearAutoMark } = useAutoMark('address');
  const error = useFormErrorMessage(fieldState.error?.message);

  /** The other location values describe the previous address, so they are discarded. */
  function changeAddress(address: string): void {
    setValue('coordinatesText', '', { shouldDirty: true });
    setValue('selectedTown', null, { shouldDirty: true });
    setValue('listingPin', null, { shouldDirty: true });
    setValue('listingMunicipalityCode', null);
    clearErrors('coordinatesText');
    onChange(address);
    clearAutoMark();
  }

  return (
    <TextField
      ref={ref}
      label={t('edit.fields.address')}
      badge={badge}
      hint={value.trim() === '' ? t('location.addressHint') : undefined}
      error={error}
      value={value}
      placeholder={t('location.addressPlaceholder')}
      autoComplete="off"
      returnKeyType="done"
      onBlur={onBlur}
      onChangeText={changeAddress}
    />
  );
}
