import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PropertyFormValues } from '../domain/propertyForm/formValues';

interface AutoMark {
  /** "auto" while the field holds the listing's value. */
  badge: string | undefined;
  clearAutoMark: () => void;
}

/** Re-renders its caller only when the mark of `fieldName` changes. */
export function useAutoMark(fieldName: keyof PropertyFormValues): AutoMark {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<PropertyFormValues>();
  const isAuto = useWatch({
    control,
    name: 'autoFields',
    compute: (autoFields) => autoFields.some((field) => field === fieldName),
  });

  function clearAutoMark(): void {
    if (!isAuto) return;
    const autoFields = getValues('autoFields').filter((field) => field !== fieldName);
    setValue('autoFields', autoFields);
  }

  return { badge: isAuto ? t('common.auto') : undefined, clearAutoMark };
}
