import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

interface UnknownHatchProps {
  /** The side of the square, in the units of the enclosing `Svg`. */
  size: number;
  spacing: number;
}

/** Diagonal stripes, so that an unknown area differs from level 0 by more than its colour. */
export function UnknownHatch({ size, spacing }: UnknownHatchProps): ReactElement {
  const colors = useColors();
  const stripes = range(spacing, 2 * size, spacing).map((offset) => `M${offset} 0L0 ${offset}`);
  return (
    <>
      <Rect width={size} height={size} fill={colors.card} />
      <Path d={stripes.join('')} stroke={colors.outline} strokeWidth={spacing / 6} />
    </>
  );
}
