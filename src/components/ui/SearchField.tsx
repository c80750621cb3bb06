import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus = true }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View className="mx-5 mb-2 flex-row items-center gap-2 rounded-full border border-primary bg-card px-4">
      <Icon name="magnify" size={20} color="muted" />
      <TextInput
        autoFocus={autoFocus}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        className="min-h-11 min-w-0 flex-1 py-0 font-app-regular text-[16px] text-heading"
      />
    </View>
  );
}
