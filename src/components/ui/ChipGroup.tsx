import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Text } from './Text';

/** A scrolling row of single-choice chips. It spans the screen and supplies the page padding itself. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                className="min-h-11 justify-center active:opacity-70"
              >
                <View className={`rounded-full px-4 py-2 ${isSelected ? 'bg-primary' : 'bg-chip'}`}>
                  <Text isBold tone={isSelected ? 'onPrimary' : 'muted'}>
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
