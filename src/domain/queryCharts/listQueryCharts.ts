import { classifySql } from '../../sql/userSql/classification';
import type { ChartResult } from '../../store/records/chartResults';
import type { QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import type { Chart } from '../../types/chart';
import { loadLatestSeries } from '../charts/ranges';
import type { Runtime } from '../runtime';
import { WRITE_PROBLEM } from './chartRuns';
import { presentChart } from './presentChart';
import { SLOW_QUERY_MS } from './refreshSchedule';

const SLOW_QUERY_NOTE = 'This query takes over 1 s, so it refreshes on its own every 5 minutes.';

function findProblem(query: SavedQuery | undefined, result: ChartResult | undefined): string | null {
  if (!query) {
    return 'The saved query of this chart is missing. Remove the chart.';
  }
  if (result?.lastRun.sql === query.sql) {
    return result.lastRun.problem;
  }
  // The query was edited after its last run, so that run's problem no longer applies.
  return classifySql(query.sql).isRead ? null : WRITE_PROBLEM;
}

function createChart({ stores, sampleStore }: Runtime, queryChart: QueryChart, nowMs: number): Chart {
  const query = stores.savedQueries.getRecord(queryChart.savedQueryId);
  const result = stores.chartResults.getRecord(queryChart.id);
  const content = presentChart(queryChart, query?.name ?? 'Chart', result?.data ?? null, nowMs);
  const isSlow = result !== undefined && result.lastRun.durationMs > SLOW_QUERY_MS;
  const chart: Chart = {
    ...content,
    id: queryChart.id,
    connectionId: queryChart.connectionId,
    source: 'query',
    updatedAt: result?.updatedAt ?? null,
    problem: findProblem(query, result),
    notes: isSlow ? [...content.notes, SLOW_QUERY_NOTE] : content.notes,
  };
  if (!chart.hasHistory) {
    return chart;
  }
  const series = loadLatestSeries(sampleStore, chart, nowMs);
  const lastSample = series.points.at(-1);
  // Clear cache removes the result and keeps the samples.
  return !result?.data && lastSample
    ? { ...chart, series, value: lastSample.y, updatedAt: lastSample.x }
    : { ...chart, series };
}

/** Returns the connection's query charts with their stored data, oldest first. */
export function listQueryCharts(runtime: Runtime, connectionId: string): Chart[] {
  const nowMs = Date.now();
  return runtime.stores.queryCharts
    .listRecords(connectionId)
    .sort((left, right) => left.createdAt - right.createdAt)
    .map(queryChart => createChart(runtime, queryChart, nowMs));
}
