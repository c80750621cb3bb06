import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parsePriceInput } from '../../domain/input/numberInput';
import type { PropertyFormValues } from '../../domain/propertyForm/formValues';
import { useFormatter } from '../../hooks/useFormatter';
import { FormTextField } from './FormTextField';

/** Shows the amount in yen while the user types 万円. Inside the box it would hide a long price. */
export function PriceField(): ReactElement {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  const priceYen = parsePriceInput(
    useWatch<PropertyFormValues, 'askingPriceYen'>({ name: 'askingPriceYen' }),
  );
  const hint = priceYen === null ? t('edit.hints.askingPriceYen') : `= ${formatYen(priceYen)}`;
  return <FormTextField name="askingPriceYen" isLarge keyboardType="decimal-pad" suffix="万円" hint={hint} />;
}
