import type { IconName } from './Icon';

export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  /** Shown in a sheet only. */
  description?: string;
  /** Shown in a sheet only. */
  icon?: IconName;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value extends string> {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
