import { v4 as createUuid } from 'uuid';
import type { Connection } from '../../store/records/connections';
import type { WidgetConfig } from '../../store/records/widgets';
import type { Chart } from '../../types/chart';
import type { WidgetSize, WidgetSnapshot } from '../../types/widgetDocument';
import { isFeatureLocked } from '../billing/entitlement';
import { getChart } from '../charts/charts';
import { getConnection } from '../connections/connections';
import type { Runtime } from '../runtime';
import { createFallbackSnapshot, createSnapshot } from './snapshot';
import { captureWidgetData } from './widgetData';

interface WidgetChoice {
  /** The widget to change. Without it, a new one is made. */
  widgetId?: string;
  chart: Chart;
  size: WidgetSize;
}

/** Returns the widgets of connections that are not being deleted, newest first. */
export function listWidgets(runtime: Runtime, connectionId?: string): WidgetConfig[] {
  return runtime.stores.widgets
    .listRecords(connectionId)
    .filter(widget => getConnection(runtime, widget.connectionId))
    .sort((left, right) => right.createdAt - left.createdAt);
}

/** An edit keeps the id, by which placed widgets find it. */
function createWidgetConfig(runtime: Runtime, { widgetId, chart, size }: WidgetChoice): WidgetConfig {
  const previous = widgetId === undefined ? undefined : runtime.stores.widgets.getRecord(widgetId);
  const previousData = previous?.sourceId === chart.id ? previous.data : null;
  return {
    id: previous?.id ?? createUuid(),
    connectionId: chart.connectionId,
    source: chart.source,
    sourceId: chart.id,
    size,
    data: captureWidgetData(runtime, chart) ?? previousData,
    createdAt: previous?.createdAt ?? Date.now(),
  };
}

export function saveWidget(runtime: Runtime, choice: WidgetChoice): WidgetConfig {
  const widget = createWidgetConfig(runtime, choice);
  runtime.stores.widgets.saveRecord(widget);
  return widget;
}

/** Returns the snapshot that saving `choice` would publish for a subscriber. */
export function createPreviewSnapshot(
  runtime: Runtime,
  connection: Connection,
  choice: WidgetChoice,
): WidgetSnapshot {
  return createSnapshot({
    widget: createWidgetConfig(runtime, choice),
    connection,
    chart: choice.chart,
    isLocked: false,
  });
}

export function getWidgetSnapshot(runtime: Runtime, widget: WidgetConfig): WidgetSnapshot {
  const connection = getConnection(runtime, widget.connectionId);
  if (!connection) {
    return createFallbackSnapshot();
  }
  const chart = getChart(runtime, connection.id, widget.sourceId);
  return createSnapshot({ widget, connection, chart, isLocked: isFeatureLocked(runtime, 'widgets') });
}
