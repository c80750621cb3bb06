import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Text } from './Text';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-field p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const surfaceClass = isSelected ? 'border-outline bg-raised' : 'border-transparent';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 flex-auto items-center justify-center rounded-full border px-1.5 active:opacity-60 ${surfaceClass}`}
          >
            <Text isBold tone={isSelected ? 'heading' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
