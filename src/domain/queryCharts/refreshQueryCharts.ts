import { hasFailureKind } from '../../networking/errors';
import { classifySql } from '../../sql/userSql/classification';
import type { QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import { isFeatureLocked } from '../billing/entitlement';
import { clearConnectionStatus } from '../connections/status';
import { describeQueryError } from '../queries/queryError';
import type { Runtime } from '../runtime';
import { runChartQuery, storeReading, storeRun } from './chartRuns';
import { isRefreshDue, reserveRequest, type RefreshTrigger } from './refreshSchedule';

const MAX_CONCURRENT_REQUESTS = 3;

export interface RefreshOptions {
  /** An automatic refresh skips query charts that are slow or were refreshed moments ago. */
  trigger: RefreshTrigger;
  signal?: AbortSignal;
}

/** One request, which serves every chart of the query. */
interface QueryJob {
  query: SavedQuery;
  charts: QueryChart[];
  /** 0 when a chart has not run this SQL yet. */
  lastRunAt: number;
}

/** Returns the jobs that are due, least recently run first, so that a spent budget starves none of them. */
function listDueJobs({ stores }: Runtime, connectionId: string, trigger: RefreshTrigger): QueryJob[] {
  const nowMs = Date.now();
  const allCharts = stores.queryCharts.listRecords(connectionId);
  const jobs: QueryJob[] = [];
  for (const queryId of new Set(allCharts.map(chart => chart.savedQueryId))) {
    const query = stores.savedQueries.getRecord(queryId);
    const charts = allCharts.filter(chart => chart.savedQueryId === queryId);
    const lastRuns = charts
      .map(chart => stores.chartResults.getRecord(chart.id)?.lastRun)
      .map(lastRun => (lastRun?.sql === query?.sql ? lastRun : undefined));
    if (query && lastRuns.some(run => isRefreshDue(run, trigger, nowMs)) && classifySql(query.sql).isRead) {
      jobs.push({ query, charts, lastRunAt: Math.min(...lastRuns.map(run => run?.finishedAt ?? 0)) });
    }
  }
  return jobs.sort((left, right) => left.lastRunAt - right.lastRunAt);
}

/** Saving replaces a record, so a chart that is not the same object was edited or removed after `job` was planned. */
function listUnchangedCharts({ stores }: Runtime, { query, charts }: QueryJob): QueryChart[] {
  const isSameSql = stores.savedQueries.getRecord(query.id)?.sql === query.sql;
  return isSameSql ? charts.filter(chart => stores.queryCharts.getRecord(chart.id) === chart) : [];
}

/** These failures say nothing about one chart, and the connection's banner reports them. */
function isConnectionFailure(error: unknown): boolean {
  return hasFailureKind(
    error,
    'offline',
    'cancelled',
    'keystore',
    'unauthorized',
    'rateLimited',
    'projectUnavailable',
  );
}

/** Resolves with false when no other job of the connection can succeed either. */
async function runJob(runtime: Runtime, job: QueryJob, signal?: AbortSignal): Promise<boolean> {
  const { connectionId, sql } = job.query;
  const startedAt = Date.now();
  try {
    const run = await runChartQuery(runtime, connectionId, sql, signal);
    listUnchangedCharts(runtime, job).forEach(chart => storeRun(runtime, chart, run));
  } catch (error) {
    if (isConnectionFailure(error)) {
      return false;
    }
    if (hasFailureKind(error, 'server')) {
      // Charts run only after the preset cards were answered, so this error belongs to the query, not the project.
      clearConnectionStatus(runtime, connectionId, 'unreachable');
    }
    const timing = { sql, durationMs: Date.now() - startedAt, finishedAt: Date.now() };
    const reading = { data: null, problem: describeQueryError(error).message };
    listUnchangedCharts(runtime, job).forEach(chart => storeReading(runtime, chart, timing, reading));
  }
  return true;
}

/** Runs the charts' queries and stores the results. A chart's failure is stored with it and rejects nothing. */
export async function refreshQueryCharts(
  runtime: Runtime,
  connectionId: string,
  { trigger, signal }: RefreshOptions,
): Promise<void> {
  if (isFeatureLocked(runtime, 'charts')) {
    return;
  }
  const pendingJobs = listDueJobs(runtime, connectionId, trigger);

  async function runPendingJobs(): Promise<void> {
    for (let job = pendingJobs.shift(); job; job = pendingJobs.shift()) {
      if (listUnchangedCharts(runtime, job).length === 0) {
        continue;
      }
      const canContinue =
        reserveRequest(runtime, connectionId, Date.now()) && (await runJob(runtime, job, signal));
      if (!canContinue) {
        pendingJobs.length = 0;
      }
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runPendingJobs));
}
