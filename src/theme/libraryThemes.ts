import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { kebabCase, mapKeys } from 'es-toolkit';
import { vars } from 'nativewind';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { FONT_FAMILIES } from './tokens';

interface LibraryThemes {
  /** The CSS variables behind the colour classes of tailwind.config.js. */
  variables: ReturnType<typeof vars>;
  paper: MD3Theme;
  navigation: Theme;
}

function createLibraryThemes(colors: Colors, paperBase: MD3Theme, navigationBase: Theme): LibraryThemes {
  return {
    variables: vars(mapKeys(colors, (_value, name) => `--color-${kebabCase(name)}`)),
    paper: {
      ...paperBase,
      fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
      colors: {
        ...paperBase.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        surface: colors.card,
        onSurface: colors.body,
        error: colors.negative,
        backdrop: `${colors.scrim}80`,
      },
    },
    navigation: {
      ...navigationBase,
      colors: {
        ...navigationBase.colors,
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
      },
    },
  };
}

export const lightThemes = createLibraryThemes(lightColors, MD3LightTheme, DefaultTheme);
export const darkThemes = createLibraryThemes(darkColors, MD3DarkTheme, DarkTheme);
