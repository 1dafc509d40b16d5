import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../src/registerApp';
import { SCENARIOS } from '../scenarios/scenarioNames';
import { applyScenario } from '../scenarios/scenarios';
import { createPreviewServices } from './createPreviewServices';
import { PREVIEW_READY_EVENT } from './previewHandle';

export async function mountApp(rootElement: HTMLElement): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const scenario = SCENARIOS.find(name => name === parameters.get('scenario'));
  if (scenario) {
    localStorage.clear();
  }
  const services = createPreviewServices();
  if (scenario) {
    await applyScenario(services, scenario, parameters.get('project'));
    // Without the query string, a reload restarts the app with its data.
    window.history.replaceState(null, '', window.location.pathname);
  }
  window.rowlightBeforeLaunch?.(services);
  const { getRuntime } = registerApp(services);
  window.rowlightPreview = { services, getRuntime };
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
  // react-native-web takes an element where React Native takes a numeric root tag.
  AppRegistry.runApplication(appName, { rootTag: rootElement as never, initialProps: {} });
}
