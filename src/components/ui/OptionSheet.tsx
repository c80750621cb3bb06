import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

/** Chooses one value and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & Omit<ChoiceProps<Value>, 'label'>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export interface SheetAction extends ListRowProps {
  onPress: () => void;
}

/** Runs one action and closes. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
