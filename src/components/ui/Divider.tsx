import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** Puts a `Divider` between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
