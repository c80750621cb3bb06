import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parsePriceInput } from '../../domain/input/numberInput';
import { PRICE_RANGE_YEN } from '../../domain/property/propertyLimits';
import type { PropertyFormValues } from '../../domain/propertyForm/formValues';
import { useFormatter } from '../../hooks/useFormatter';
import { FormTextField } from './FormTextField';

const PRICE_UNIT = '万円';

/** Shows the amount in yen while the user types 万円. */
export function PriceField(): ReactElement {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  const priceYen = parsePriceInput(
    useWatch<PropertyFormValues, 'askingPriceYen'>({ name: 'askingPriceYen' }),
  );
  // An amount above the maximum could grow until it leaves no room for the input.
  const isAmountShown = priceYen !== null && priceYen <= PRICE_RANGE_YEN.max;
  return (
    <FormTextField
      name="askingPriceYen"
      isLarge
      keyboardType="decimal-pad"
      hint={isAmountShown ? undefined : t('edit.hints.askingPriceYen')}
      suffix={isAmountShown ? `${PRICE_UNIT} · ${formatYen(priceYen)}` : PRICE_UNIT}
    />
  );
}
