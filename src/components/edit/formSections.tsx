import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PropertyFormValues } from '../../domain/propertyForm/formValues';
import { Text } from '../ui/Text';
import { LandTenureField, StatusField, StructureField } from './ChoiceFields';
import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { LocationFields } from './location/LocationFields';
import { PriceField } from './PriceField';

export type FormSectionId = 'price' | 'building' | 'location' | 'fees' | 'record';

interface FormSection {
  id: FormSectionId;
  Fields: ComponentType;
  /** The fields that can have an error, from top to bottom. */
  fieldNames: (keyof PropertyFormValues)[];
}

/** A number pad has no letters, which `H17` and `B1` need. Android shows its full keyboard for this type. */
const ALPHANUMERIC_KEYBOARD = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
} as const;

function PriceFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField name="name" placeholder={t('edit.placeholders.name')} />
      <PriceField />
      <FieldRow>
        <FormTextField name="areaM2" keyboardType="decimal-pad" suffix="m²" />
        <FormTextField
          name="layout"
          autoCapitalize="characters"
          placeholder={t('edit.placeholders.layout')}
        />
      </FieldRow>
    </>
  );
}

function BuildingFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <FormTextField
          name="builtYear"
          {...ALPHANUMERIC_KEYBOARD}
          placeholder={t('edit.placeholders.builtYear')}
        />
        <FormTextField name="builtMonth" keyboardType="number-pad" />
      </FieldRow>
      <FieldRow>
        <FormTextField name="floor" {...ALPHANUMERIC_KEYBOARD} placeholder={t('edit.placeholders.floor')} />
        <FormTextField name="totalFloors" dependentField="floor" keyboardType="number-pad" />
      </FieldRow>
      <StructureField />
    </>
  );
}

function LocationAndAccessFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LocationFields />
      <FormTextField name="station" />
      <FormTextField name="walkMinutes" keyboardType="number-pad" suffix={t('edit.units.minutes')} />
    </>
  );
}

function FeeFields(): ReactElement {
  const { t } = useTranslation();
  const feeProps = { keyboardType: 'number-pad', suffix: t('edit.units.yenPerMonth') } as const;
  return (
    <>
      <Text variant="caption" tone="muted" className="-mt-2.5">
        {t('edit.hints.fees')}
      </Text>
      <FormTextField name="mgmtFeeYen" {...feeProps} />
      <FormTextField name="repairFundYen" {...feeProps} />
      <LandTenureField />
      <FormTextField name="groundRentYen" {...feeProps} hint={t('edit.hints.groundRentYen')} />
    </>
  );
}

function RecordFields(): ReactElement {
  return (
    <>
      <FormTextField
        name="listingUrl"
        keyboardType="url"
        autoCapitalize="none"
        placeholder="https://suumo.jp/…"
      />
      <StatusField />
    </>
  );
}

export const FORM_SECTIONS: FormSection[] = [
  { id: 'price', Fields: PriceFields, fieldNames: ['name', 'askingPriceYen', 'areaM2', 'layout'] },
  { id: 'building', Fields: BuildingFields, fieldNames: ['builtYear', 'builtMonth', 'floor', 'totalFloors'] },
  {
    id: 'location',
    Fields: LocationAndAccessFields,
    fieldNames: ['address', 'coordinatesText', 'station', 'walkMinutes'],
  },
  { id: 'fees', Fields: FeeFields, fieldNames: ['mgmtFeeYen', 'repairFundYen', 'groundRentYen'] },
  { id: 'record', Fields: RecordFields, fieldNames: ['listingUrl'] },
];
