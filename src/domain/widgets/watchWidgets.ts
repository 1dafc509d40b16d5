import { shallow } from 'zustand/shallow';
import { getChartInputs, subscribeToStoredData } from '../charts/charts';
import type { Runtime } from '../runtime';
import { publishWidgets } from './publishWidgets';

function getWidgetInputs(runtime: Runtime): unknown[] {
  const { widgets, entitlement } = runtime.stores;
  return [...getChartInputs(runtime), widgets.state.getState(), entitlement.state.getState()];
}

/** Publishes now and after each change that a widget can show. Returns the function that stops it. */
export function watchWidgets(runtime: Runtime): () => void {
  let publishedInputs: unknown[] = [];

  function publishIfChanged(): void {
    const inputs = getWidgetInputs(runtime);
    if (!shallow(inputs, publishedInputs)) {
      publishedInputs = inputs;
      void publishWidgets(runtime);
    }
  }

  // The microtask lets an operation that writes several records finish first.
  const schedulePublish = () => Promise.resolve().then(publishIfChanged);
  void schedulePublish();
  return subscribeToStoredData(runtime, schedulePublish);
}
