import type { TestRuntime } from './createTestRuntime';
import { promoteQuery } from './queryCharts';
import { renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

export function getChartPath(connectionId: string, chartId: string): string {
  return `connections/${connectionId}/charts/${chartId}`;
}

/** Launches the app through a chart's deep link, as a widget does. */
export function openChart(chartId: string, options: RenderOptions) {
  return renderApp({ ...options, path: ({ connection }) => getChartPath(connection.id, chartId) });
}

/** Saves `sql` as a chart of its columns x and y, called "Sales", and opens it. */
export function openQueryChart(kind: 'line' | 'bar' | 'number', sql: string, options: RenderOptions) {
  let chartId = '';
  async function addChart(device: TestRuntime) {
    chartId = (await promoteQuery(device, sql, { name: 'Sales', kind, xColumn: 'x', yColumn: 'y' })).record
      .id;
  }
  return renderApp({
    ...options,
    prepare: addChart,
    path: ({ connection }) => getChartPath(connection.id, chartId),
  });
}
