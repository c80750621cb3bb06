import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'heading' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
