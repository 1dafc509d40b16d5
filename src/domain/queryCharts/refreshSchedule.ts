import type { ChartResult } from '../../store/records/chartResults';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import type { Runtime } from '../runtime';

export type RefreshTrigger = 'manual' | 'automatic';

export const SLOW_QUERY_MS = SECOND_MS;
const SLOW_QUERY_INTERVAL_MS = 5 * MINUTE_MS;
/** Below the polling interval. Home also refreshes on every return to it, which this absorbs. */
const FAST_QUERY_INTERVAL_MS = 20 * SECOND_MS;
/** The platform allows 120 a minute (60 by its older documents), shared with the user's own queries and tools. */
const MAX_REQUESTS_PER_MINUTE = 40;

/** `lastRun` is undefined for a chart that has not run its current SQL. */
export function isRefreshDue(
  lastRun: ChartResult['lastRun'] | undefined,
  trigger: RefreshTrigger,
  nowMs: number,
): boolean {
  if (trigger === 'manual' || !lastRun) {
    return true;
  }
  const elapsedMs = nowMs - lastRun.finishedAt;
  const intervalMs = lastRun.durationMs > SLOW_QUERY_MS ? SLOW_QUERY_INTERVAL_MS : FAST_QUERY_INTERVAL_MS;
  // A negative elapsedMs means that the clock was set back.
  return elapsedMs < 0 || elapsedMs >= intervalMs;
}

/** Counts one request against the connection's budget. Returns false, and counts nothing, when it is spent. */
export function reserveRequest({ stores }: Runtime, connectionId: string, nowMs: number): boolean {
  const requestTimes = (stores.chartRequestLogs.getRecord(connectionId)?.requestTimes ?? []).filter(
    time => time <= nowMs && time > nowMs - MINUTE_MS,
  );
  if (requestTimes.length >= MAX_REQUESTS_PER_MINUTE) {
    return false;
  }
  stores.chartRequestLogs.saveRecord({
    id: connectionId,
    connectionId,
    requestTimes: [...requestTimes, nowMs],
  });
  return true;
}
