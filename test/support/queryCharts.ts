import dayjs from 'dayjs';

import { createSavedQuery } from '../../src/domain/queries/savedQueries';
import { createChartSource, runChartQuery } from '../../src/domain/queryCharts/chartRuns';
import { listQueryCharts } from '../../src/domain/queryCharts/listQueryCharts';
import { addQueryChart, createDefaultSettings } from '../../src/domain/queryCharts/saveQueryChart';
import { suggestAxes } from '../../src/domain/queryCharts/suggestSettings';
import type { ChartSettings } from '../../src/store/records/queryCharts';
import type { Chart } from '../../src/types/chart';
import type { TestRuntime } from './createTestRuntime';

declare global {
  /** Exists in a test file whose environment is timeZoneEnvironment.js. */
  function setTimeZone(timeZone: string): void;
}

/** Saves `sql`, runs it and promotes the result, with the suggested settings where `settings` has none. */
export async function promoteQuery(
  { runtime, connection }: TestRuntime,
  sql: string,
  { name = 'Chart', ...settings }: Partial<ChartSettings> & { name?: string } = {},
) {
  const query = createSavedQuery(runtime, connection.id, { name, sql });
  const run = await runChartQuery(runtime, connection.id, sql);
  const axes = suggestAxes(createChartSource(run.result).columns)!;
  const record = addQueryChart(runtime, query, { ...createDefaultSettings(axes), ...settings }, run);
  const getChart = () => listQueryCharts(runtime, connection.id).find(({ id }) => id === record.id)!;
  return { query, run, record, getChart };
}

/** Returns each point of a time series as its local time and its value. */
export function listLocalPoints({ series }: Chart, template = 'YYYY-MM-DD') {
  return series.points.map(({ x, y }) => [dayjs(x).format(template), y]);
}
