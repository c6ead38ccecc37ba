import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { font, palette } from './tokens';

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, type]) => [
    variant,
    {
      ...type,
      fontFamily: /^(body|default)/.test(variant) ? font.regular : font.bold,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  ]),
) as MD3Theme['fonts'];

export const appTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts,
  roundness: 3,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.green,
    primaryContainer: palette.greenTint,
    onPrimaryContainer: palette.greenDark,
    secondary: palette.blue,
    secondaryContainer: palette.greenTint,
    onSecondaryContainer: palette.greenDark,
    tertiary: palette.purple,
    tertiaryContainer: palette.purpleTint,
    error: palette.red,
    errorContainer: palette.redTint,
    background: palette.background,
    onBackground: palette.ink,
    surface: palette.surface,
    onSurface: palette.ink,
    surfaceVariant: palette.divider,
    onSurfaceVariant: palette.inkSoft,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: palette.ink,
    inversePrimary: palette.greenTint,
    backdrop: 'rgba(0, 0, 0, 0.5)',
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
};
