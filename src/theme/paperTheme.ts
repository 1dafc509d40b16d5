import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { getTint } from './colors';
import type { Theme } from './theme';
import { fontFamily } from './tokens';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamily.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.surface,
      primaryContainer: colors.fill,
      onPrimaryContainer: colors.onFill,
      secondary: colors.accent,
      secondaryContainer: getTint(colors.accent),
      onSecondaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.raisedSurface,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.raisedSurface,
        level5: colors.raisedSurface,
      },
    },
  };
}
