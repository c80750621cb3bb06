import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LoanPreview } from '../components/settings/LoanPreview';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { DiscardGuard } from '../components/ui/DiscardGuard';
import { Footnote } from '../components/ui/Footnote';
import { FormBody } from '../components/ui/FormBody';
import { Notice } from '../components/ui/Notice';
import { StackScreen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { MAX_NUMBER_INPUT_LENGTH } from '../config/limits';
import { LOAN_RANGES, loanFormSchema, toLoanFormValues } from '../domain/settings/loanForm';
import { useActions, useNotebook } from '../hooks/useAppContext';
import { useLoan } from '../hooks/useLoan';
import { useRunAction } from '../hooks/useRunAction';
import type { ScreenProps } from '../types/navigation.types';
import type { LoanProfile } from '../types/settings.types';
import { showToast } from '../utils/showToast';

/** The preview's price when the screen is not opened from a property. */
const EXAMPLE_PRICE_YEN = 50_000_000;

const FIELDS = [
  { name: 'annualRatePercent', keyboardType: 'decimal-pad' },
  { name: 'termYears', keyboardType: 'number-pad' },
  { name: 'downPaymentPercent', keyboardType: 'decimal-pad' },
] as const;

export function LoanScreen({ navigation, route }: ScreenProps<'Loan'>): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const runAction = useRunAction();
  const { loan, isExample } = useLoan();
  const property = useNotebook((state) => route.params && state.properties[route.params.propertyId]);
  const isSavedRef = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(loanFormSchema),
    defaultValues: toLoanFormValues(loan),
    mode: 'onTouched',
  });
  const enteredLoan = loanFormSchema.safeParse(useWatch({ control })).data ?? null;

  async function saveLoan(newLoan: LoanProfile): Promise<void> {
    if (!(await runAction(() => updateSettings({ loan: newLoan })))) return;
    isSavedRef.current = true;
    showToast('success', t('settings.loan.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      isBusy={formState.isSubmitting}
      className="flex-1"
      onPress={() => void handleSubmit(saveLoan)()}
    />
  );
  return (
    <StackScreen title={t('settings.loan.title')}>
      <FormBody actions={saveButton}>
        <LoanPreview priceYen={property?.askingPriceYen ?? EXAMPLE_PRICE_YEN} loan={enteredLoan} />
        {isExample && <Notice message={t('settings.loan.example')} />}
        <Card className="gap-3.5">
          {FIELDS.map(({ name, keyboardType }) => (
            <Controller
              key={name}
              name={name}
              control={control}
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label={t(`settings.loan.fields.${name}.label`)}
                  suffix={t(`settings.loan.fields.${name}.suffix`)}
                  error={fieldState.error && t(`settings.loan.fields.${name}.error`, LOAN_RANGES[name])}
                  value={field.value}
                  keyboardType={keyboardType}
                  maxLength={MAX_NUMBER_INPUT_LENGTH}
                  selectTextOnFocus
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                />
              )}
            />
          ))}
        </Card>
        <Footnote icon="information-outline" text={t('settings.loan.footnote')} />
      </FormBody>
      <DiscardGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </StackScreen>
  );
}
