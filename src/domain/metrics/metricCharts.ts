import type { MetricSnapshot } from '../../store/records/metricSnapshots';
import type { RelationName } from '../../types/catalog';
import type { Chart } from '../../types/chart';
import { formatCount } from '../../utils/formatNumber';
import { loadLatestSeries } from '../charts/ranges';
import type { Runtime } from '../runtime';
import { countRequests } from './apiUsageBuckets';
import { createTableChartId, formatTableName, parseTableChartId } from './metricIds';
import { getMetricValues } from './metricValues';

type MetricDefinition = Pick<Chart, 'id' | 'title' | 'color' | 'format'>;

const SAMPLED_METRICS: MetricDefinition[] = [
  { id: 'activeConnections', title: 'Active connections', color: 'accent', format: { kind: 'number' } },
  { id: 'dbSize', title: 'Database size', color: 'blue', format: { kind: 'bytes' } },
  { id: 'cacheHit', title: 'Cache hit ratio', color: 'accent', format: { kind: 'percent' } },
  { id: 'slowQueries', title: 'Slow queries', color: 'warning', format: { kind: 'number' } },
];

const API_REQUESTS: MetricDefinition = {
  id: 'apiRequests',
  title: 'API requests',
  color: 'pink',
  format: { kind: 'number' },
};

const SLOW_QUERY_PROBLEMS: Record<MetricSnapshot['slowQueriesStatus'], string | null> = {
  available: null,
  missing: 'Enable pg_stat_statements under Database › Extensions in Supabase.',
  notPreloaded: 'Add pg_stat_statements to shared_preload_libraries and restart the database.',
  unreadable: 'Update pg_stat_statements and let the read-only role use it.',
};

function createEmptyChart(connectionId: string, definition: MetricDefinition): Chart {
  return {
    ...definition,
    connectionId,
    source: 'metric',
    kind: 'line',
    hasHistory: true,
    series: { xKind: 'time', points: [] },
    value: null,
    valueCaption: null,
    updatedAt: null,
    problem: null,
    notes: [],
    isTruncated: false,
  };
}

function createSampledChart(runtime: Runtime, connectionId: string, definition: MetricDefinition): Chart {
  const { id } = definition;
  const chart = createEmptyChart(connectionId, definition);
  const series = loadLatestSeries(runtime.sampleStore, chart, Date.now());
  const snapshot = runtime.stores.metricSnapshots.getRecord(connectionId);
  if (!snapshot) {
    return { ...chart, series };
  }
  return {
    ...chart,
    series,
    value: getMetricValues(snapshot).get(id) ?? null,
    valueCaption: id === 'activeConnections' ? `of ${formatCount(snapshot.maxConnectionCount)}` : null,
    updatedAt: snapshot.updatedAt,
    problem: id === 'slowQueries' ? SLOW_QUERY_PROBLEMS[snapshot.slowQueriesStatus] : null,
  };
}

/** A table that left the five largest keeps its chart until its samples expire, since a widget may show it. */
function createTableChart(runtime: Runtime, connectionId: string, table: RelationName): Chart | null {
  const chart = createSampledChart(runtime, connectionId, {
    id: createTableChartId(table),
    title: formatTableName(table),
    color: 'violet',
    format: { kind: 'number' },
  });
  const lastSample = chart.series.points.at(-1);
  const value = chart.value ?? lastSample?.y ?? null;
  const valueCaption = value === 1 ? 'row' : 'rows';
  if (chart.value !== null) {
    return { ...chart, valueCaption };
  }
  const problem = 'This table is no longer one of the five largest, so it gets no new samples.';
  return lastSample ? { ...chart, value, valueCaption, updatedAt: lastSample.x, problem } : null;
}

/** Returns null when the token may not read usage analytics. */
function createApiRequestsChart({ stores }: Runtime, connectionId: string): Chart | null {
  const usage = stores.apiUsages.getRecord(connectionId);
  if (usage?.isForbidden) {
    return null;
  }
  const points = (usage?.buckets ?? []).map(bucket => ({ x: bucket.startAt, y: countRequests(bucket) }));
  const hasData = points.length > 0;
  return {
    ...createEmptyChart(connectionId, API_REQUESTS),
    kind: 'bar',
    hasHistory: false,
    series: { xKind: 'time', bucket: 'hour', points },
    value: hasData ? points.reduce((total, point) => total + point.y, 0) : null,
    isValueTotal: true,
    valueCaption: hasData ? 'in 24 hours' : null,
    updatedAt: usage?.updatedAt ?? null,
    problem: usage?.problem ?? null,
  };
}

/** Returns null when `chartId` names no preset metric of this connection. */
export function getMetricChart(runtime: Runtime, connectionId: string, chartId: string): Chart | null {
  if (chartId === API_REQUESTS.id) {
    return createApiRequestsChart(runtime, connectionId);
  }
  const table = parseTableChartId(chartId);
  if (table) {
    return createTableChart(runtime, connectionId, table);
  }
  const definition = SAMPLED_METRICS.find(({ id }) => id === chartId);
  return definition ? createSampledChart(runtime, connectionId, definition) : null;
}

export function listMetricCharts(runtime: Runtime, connectionId: string): Chart[] {
  const tables = runtime.stores.metricSnapshots.getRecord(connectionId)?.largestTables ?? [];
  return [...SAMPLED_METRICS.map(({ id }) => id), API_REQUESTS.id, ...tables.map(createTableChartId)]
    .map(chartId => getMetricChart(runtime, connectionId, chartId))
    .filter(chart => chart !== null);
}
