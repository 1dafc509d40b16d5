import type { WidgetDocument } from '../../types/widgetDocument';
import { getChart } from '../charts/charts';
import type { Runtime } from '../runtime';
import { createFallbackSnapshot } from './snapshot';
import { selectWidgetData } from './widgetData';
import { getWidgetSnapshot, listWidgets } from './widgets';

function updateWidgetData(runtime: Runtime): void {
  for (const widget of listWidgets(runtime)) {
    const chart = getChart(runtime, widget.connectionId, widget.sourceId);
    const data = chart && selectWidgetData(runtime, widget, chart);
    if (data !== widget.data) {
      runtime.stores.widgets.updateRecord(widget.id, { data });
    }
  }
}

function createWidgetDocument(runtime: Runtime): WidgetDocument {
  return {
    version: 1,
    widgets: listWidgets(runtime).map(widget => getWidgetSnapshot(runtime, widget)),
    fallback: createFallbackSnapshot(),
  };
}

/**
 * Hands the current snapshots to the native widgets, and schedules background refresh only while a widget exists.
 * An unchanged document is not sent, since iOS limits reloads. A failure is recorded, and the next call tries again.
 */
export async function publishWidgets(runtime: Runtime): Promise<void> {
  const { session, services } = runtime;
  updateWidgetData(runtime);
  const document = createWidgetDocument(runtime);
  const documentJson = JSON.stringify(document);
  if (documentJson === session.getState().publishedWidgetsJson) {
    return;
  }
  session.setState({ publishedWidgetsJson: documentJson, hasWidgetPublishFailed: false });
  try {
    await Promise.all([
      services.widgetStore.publishDocument(documentJson),
      document.widgets.length > 0
        ? services.backgroundScheduler.start()
        : services.backgroundScheduler.stop(),
    ]);
  } catch {
    session.setState({ publishedWidgetsJson: null, hasWidgetPublishFailed: true });
  }
}
