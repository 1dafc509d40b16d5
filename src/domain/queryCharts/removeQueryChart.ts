import type { Runtime } from '../runtime';

/** Removes the chart with its result and its history. Its saved query stays. */
export function removeQueryChart({ stores, sampleStore }: Runtime, chartId: string): void {
  const chart = stores.queryCharts.getRecord(chartId);
  if (chart) {
    stores.queryCharts.removeRecord(chartId);
    stores.chartResults.removeRecord(chartId);
    sampleStore.removeSeries(chart.connectionId, chartId);
  }
}
