import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
