import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../domain/links';
import type { RootStackParams } from '../types/routes/root';

export type AppLinking = LinkingOptions<RootStackParams>;

const config: AppLinking['config'] = {
  initialRouteName: 'Main',
  screens: {
    Main: {
      screens: {
        Home: '',
        Tables: {
          initialRouteName: 'Schemas',
          screens: { Schemas: 'tables', TableBrowser: 'tables/:schema/:table' },
        },
        Queries: 'queries',
        Storage: { screens: { Buckets: 'storage' } },
        Settings: 'settings',
      },
    },
    ChartDetail: 'connections/:connectionId/charts/:chartId',
    QueryEditor: 'queries/new',
    Widgets: 'widgets/:connectionId?',
  },
};

/**
 * Call it from the entry point. After a background launch on iOS, the URL that opens the app arrives as an event
 * before any screen exists, so the listener must be registered first.
 */
export function createLinking(): AppLinking {
  let pendingUrl: string | null = null;
  let navigationListener: ((url: string) => void) | null = null;

  Linking.addEventListener('url', ({ url }) => {
    if (navigationListener) {
      navigationListener(url);
    } else {
      pendingUrl = url;
    }
  });

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  return {
    prefixes: [LINK_PREFIX],
    config,
    async getInitialURL() {
      const launchUrl = await Linking.getInitialURL();
      return takePendingUrl() ?? launchUrl;
    },
    subscribe(listener) {
      navigationListener = listener;
      return () => {
        navigationListener = null;
      };
    },
    // A link only navigates. Query parameters would reach the screen as route parameters, such as shouldRun.
    getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/s, ''), options),
    // Without an action the link replaces the stack, which may hold screens of another connection.
    getActionFromState: () => undefined,
  };
}
