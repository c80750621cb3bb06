import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The label and the switch are one touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center justify-between gap-3 active:opacity-60"
    >
      <Text className="shrink">{label}</Text>
      <View
        className={`h-7 w-12 rounded-full p-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-outline'}`}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
