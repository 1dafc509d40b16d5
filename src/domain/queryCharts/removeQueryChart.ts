import { resetDetailKind } from '../chartDetail/chartKind';
import type { Runtime } from '../runtime';

/** Removes the chart with its result and its history. Its saved query stays. */
export function removeQueryChart(runtime: Runtime, chartId: string): void {
  const { stores, sampleStore } = runtime;
  const chart = stores.queryCharts.getRecord(chartId);
  if (chart) {
    stores.queryCharts.removeRecord(chartId);
    stores.chartResults.removeRecord(chartId);
    sampleStore.removeSeries(chart.connectionId, chartId);
    resetDetailKind(runtime, chart);
  }
}
