import { useWindowDimensions } from 'react-native';
import { NARROW_SCREEN_WIDTH } from './tokens';

/** Whether a layout should drop its optional parts. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
