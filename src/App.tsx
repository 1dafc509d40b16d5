import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from './components/common/OverlayProvider';
import type { Runtime } from './domain/runtime';
import { useLaunch } from './hooks/useLaunch';
import { usePreference } from './hooks/usePreferences';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { AppNavigation } from './routes/AppNavigation';
import type { AppLinking } from './routes/linking';
import { LaunchFailedScreen } from './screens/launch/LaunchFailedScreen';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  getRuntime: () => Promise<Runtime>;
  linking: AppLinking;
}

export function App({ getRuntime, linking }: AppProps) {
  const { launch, retry } = useLaunch(getRuntime);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {launch.status === 'ready' ? (
          <RuntimeContext value={launch.runtime}>
            <LaunchedApp linking={linking} />
          </RuntimeContext>
        ) : (
          <ThemeProvider appearance="system">
            <OverlayProvider>
              {launch.status === 'failed' ? (
                <LaunchFailedScreen error={launch.error} onRetry={retry} />
              ) : (
                <LaunchScreen />
              )}
            </OverlayProvider>
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedApp({ linking }: Pick<AppProps, 'linking'>) {
  const { queryClient } = useRuntime();
  const [appearance] = usePreference('appearance');
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider appearance={appearance}>
        <AppNavigation linking={linking} />
      </ThemeProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
