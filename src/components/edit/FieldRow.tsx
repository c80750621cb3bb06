import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fits the longest label and its "auto" tag on one line, which keeps neighbouring inputs level. */
const MIN_FIELD_WIDTH = 134;

/** Puts fields side by side, and stacks them on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-3.5">
      {Children.map(children, (field) => (
        <View className="shrink grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
