import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from './paperTheme';
import { darkTheme, lightTheme, ThemeContext } from './theme';

export type Appearance = 'system' | 'light' | 'dark';

export function ThemeProvider({ appearance, children }: { appearance: Appearance; children: ReactNode }) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'light' ? lightTheme : darkTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
