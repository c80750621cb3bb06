import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

/** For SVG and library props, which take no class names. */
export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
