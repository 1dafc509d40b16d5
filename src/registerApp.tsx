import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { runBackgroundRefresh } from './domain/widgets/backgroundRefresh';
import { createLinking } from './routes/linking';
import { createRuntimeGetter } from './runtime';
import type { Services } from './services';

/** Registers the screens and the background task, which share one runtime. Call it synchronously at start-up. */
export function registerApp(services: Services) {
  const getRuntime = createRuntimeGetter(services);
  const linking = createLinking();
  const Root = () => <App getRuntime={getRuntime} linking={linking} />;
  services.backgroundScheduler.registerTask(async () => runBackgroundRefresh(await getRuntime()));
  AppRegistry.registerComponent(appName, () => Root);
  return { getRuntime, Root };
}
