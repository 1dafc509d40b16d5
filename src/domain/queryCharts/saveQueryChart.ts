import { v4 as createUuid } from 'uuid';

import type { ChartSettings, QueryChart } from '../../store/records/queryCharts';
import { SAMPLE_RETENTION_MS } from '../../store/sampleStore';
import type { SavedQuery } from '../../store/records/savedQueries';
import { createSavedQuery } from '../queries/savedQueries';
import type { Runtime } from '../runtime';
import { storeRun, type QueryRun } from './chartRuns';
import type { ChartAxes } from './suggestSettings';

export function createDefaultSettings(axes: ChartAxes): ChartSettings {
  const color = axes.kind === 'number' ? 'violet' : 'blue';
  return { ...axes, title: '', prefix: '', suffix: '', divisor: 1, color };
}

/** Adds a chart that shows `run` at once, with no further request. */
export function addQueryChart(
  runtime: Runtime,
  query: Pick<SavedQuery, 'id' | 'connectionId'>,
  settings: ChartSettings,
  run: QueryRun,
): QueryChart {
  const { id: savedQueryId, connectionId } = query;
  const chart: QueryChart = {
    ...settings,
    id: createUuid(),
    connectionId,
    savedQueryId,
    createdAt: Date.now(),
  };
  runtime.stores.queryCharts.saveRecord(chart);
  storeRun(runtime, chart, run);
  return chart;
}

/** Saves the SQL of `run` as a query called `name`, and adds its chart. The chart follows the query's name. */
export function addQueryWithChart(
  runtime: Runtime,
  connectionId: string,
  name: string,
  settings: ChartSettings,
  run: QueryRun,
): QueryChart {
  const query = createSavedQuery(runtime, connectionId, { name, sql: run.sql });
  return addQueryChart(runtime, query, { ...settings, title: '' }, run);
}

/** Samples of one column say nothing about another. */
export function isHistoryDiscarded(chart: ChartSettings, settings: Pick<ChartSettings, 'yColumn'>): boolean {
  return chart.yColumn !== settings.yColumn;
}

/** Samples are stored after division, so a new divisor would otherwise show as a step in the history. */
function rescaleHistory({ sampleStore }: Runtime, chart: QueryChart, divisor: number): void {
  const { id, connectionId } = chart;
  const { timestamps, values } = sampleStore.readSamples(connectionId, id, SAMPLE_RETENTION_MS, Date.now());
  sampleStore.appendSamples(
    connectionId,
    timestamps.map((takenAt, index) => ({
      seriesId: id,
      takenAt,
      value: (values[index]! * chart.divisor) / divisor,
    })),
  );
}

/** Without `run`, such as offline, `settings` must keep the chart's kind and columns. */
export function updateQueryChart(
  runtime: Runtime,
  chartId: string,
  settings: ChartSettings,
  run: QueryRun | null,
): void {
  const { stores, sampleStore } = runtime;
  const chart = stores.queryCharts.getRecord(chartId);
  if (!chart) {
    return;
  }
  stores.queryCharts.updateRecord(chartId, settings);
  if (isHistoryDiscarded(chart, settings)) {
    sampleStore.removeSeries(chart.connectionId, chartId);
  } else if (settings.divisor !== chart.divisor) {
    rescaleHistory(runtime, chart, settings.divisor);
  }
  if (run) {
    storeRun(runtime, { ...chart, ...settings }, run);
  }
}
