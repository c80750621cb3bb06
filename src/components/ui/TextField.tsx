import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className' | 'onFocus'> {
  ref?: Ref<TextInput>;
  /** A unit, such as "m²". */
  suffix?: string;
  /** A control inside the box, such as a clear button. */
  trailing?: ReactNode;
  /** The bold figure of a price input. */
  isLarge?: boolean;
  /** Height classes of a multiline input. They replace the default minimum height. */
  inputClassName?: string;
}

function getBoxClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-negative bg-card';
  return isFocused ? 'border-primary bg-card' : 'border-field bg-field';
}

export function TextField({
  label,
  badge,
  hint,
  error,
  suffix,
  trailing,
  isLarge = false,
  inputClassName = isLarge ? 'min-h-[60px]' : 'min-h-[50px]',
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const fontClass = isLarge ? 'font-app-bold text-[26px]' : 'font-app-regular text-[16px]';
  return (
    <Field label={label} badge={badge} hint={hint} error={error}>
      <View
        className={`flex-row items-center rounded-field border ${getBoxClass(error !== undefined, isFocused)}`}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 text-heading ${inputProps.multiline ? 'py-3' : 'py-0'} ${fontClass} ${inputClassName}`}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="caption" tone="muted" className="-ml-2 pr-4">
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { includeFontPadding: false } });
