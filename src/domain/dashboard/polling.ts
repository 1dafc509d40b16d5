import { SECOND_MS } from '../../utils/duration';
import { getRateLimitedUntil } from '../connections/rateLimit';
import type { Runtime } from '../runtime';
import { getRefreshStatus, refreshDashboard } from './refreshDashboard';

export const POLL_INTERVAL_MS = 30 * SECOND_MS;
const BACKOFF_INTERVAL_MS = 120 * SECOND_MS;
const BACKOFF_FAILURE_COUNT = 3;

export function getPollIntervalMs(failureCount: number): number {
  return failureCount >= BACKOFF_FAILURE_COUNT ? BACKOFF_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Refreshes now, and again one interval after each refresh ends. Returns the function that stops it. */
export function startPolling(runtime: Runtime, connectionId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startRefresh(): void {
    void refreshDashboard(runtime, connectionId, { trigger: 'automatic' });
  }

  function scheduleNextPoll(): void {
    clearTimeout(timer);
    const { isRefreshing, failureCount } = getRefreshStatus(runtime, connectionId);
    if (!isRefreshing) {
      const rateLimitMs = (getRateLimitedUntil(runtime, connectionId) ?? 0) - Date.now();
      timer = setTimeout(startRefresh, Math.max(getPollIntervalMs(failureCount), rateLimitMs));
    }
  }

  // Following the status, not the poll's own promise, lets a manual refresh restart the interval and end a backoff.
  const unsubscribe = runtime.refreshStatuses.subscribe((statuses, previousStatuses) => {
    if (statuses[connectionId] !== previousStatuses[connectionId]) {
      scheduleNextPoll();
    }
  });
  startRefresh();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** With auto-refresh off, loads the dashboard unless this process's last refresh succeeded. */
export function refreshIfNotLoaded(runtime: Runtime, connectionId: string): void {
  const status = runtime.refreshStatuses.getState()[connectionId];
  if (status?.error !== null) {
    void refreshDashboard(runtime, connectionId, { trigger: 'automatic' });
  }
}
