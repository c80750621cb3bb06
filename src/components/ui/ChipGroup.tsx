import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Text } from './Text';

function Chips<Value extends string>({
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'label'>): ReactElement {
  return (
    <>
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
    </>
  );
}

/** Single-choice chips that wrap, so that every option is visible. */
export function WrappedChipGroup<Value extends string>({
  label,
  ...chipProps
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-1">
      <Chips {...chipProps} />
    </View>
  );
}

/** A scrolling row of single-choice chips. It spans the screen and supplies the page padding itself. */
export function ChipGroup<Value extends string>({ label, ...chipProps }: ChoiceProps<Value>): ReactElement {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
          <Chips {...chipProps} />
        </View>
      </ScrollView>
    </View>
  );
}
