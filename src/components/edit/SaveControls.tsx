import type { ReactElement } from 'react';
import { useFormContext, useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { PropertyFormValues } from '../../domain/propertyForm/formValues';
import { useSaveProperty } from '../../hooks/useSaveProperty';
import type { PropertyDetails } from '../../types/property.types';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { DuplicateDialog } from './DuplicateDialog';

interface SaveControlsProps {
  /** `null` for a new property. */
  existingId: string | null;
  onInvalid: (errors: FieldErrors<PropertyFormValues>) => void;
}

/** The Save button and its dialogs. It alone subscribes to the state of the whole form. */
export function SaveControls({ existingId, onInvalid }: SaveControlsProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<PropertyFormValues, unknown, PropertyDetails>();
  const { isDirty, isSubmitting } = useFormState<PropertyFormValues>();
  const { saveProperty, duplicatePrompt, isSavedRef } = useSaveProperty(existingId);

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(saveProperty, onInvalid)();
  }

  return (
    <>
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} className="flex-1" />
      <DiscardGuard hasChanges={isDirty} isSavedRef={isSavedRef} />
      {duplicatePrompt && <DuplicateDialog prompt={duplicatePrompt} />}
    </>
  );
}
