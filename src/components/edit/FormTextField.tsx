import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PropertyFormValues, TextFactField } from '../../domain/propertyForm/formValues';
import { useAutoMark } from '../../hooks/useAutoMark';
import { useFormErrorMessage } from '../../hooks/useFormErrorMessage';
import { TextField, type TextFieldProps } from '../ui/TextField';

type FieldName = TextFactField | 'listingUrl';

interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: FieldName;
  /** A field whose validity depends on this one. */
  dependentField?: FieldName;
}

/** Subscribes to its own value, error and "auto" mark only. */
export function FormTextField({ name, dependentField, ...textFieldProps }: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<PropertyFormValues, FieldName>({ name, rules: { deps: dependentField } });
  const { badge, clearAutoMark } = useAutoMark(name);
  const error = useFormErrorMessage(fieldState.error?.message);

  return (
    <TextField
      ref={ref}
      label={t(`edit.fields.${name}`)}
      badge={badge}
      error={error}
      value={value}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      // The button above an iOS number pad is otherwise always in English.
      inputAccessoryViewButtonLabel={t('common.done')}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        clearAutoMark();
      }}
      {...textFieldProps}
    />
  );
}
