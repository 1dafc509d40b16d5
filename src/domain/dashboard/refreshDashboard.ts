import { hasFailureKind } from '../../networking/errors';
import type { RefreshStatus } from '../../store/refreshStatusStore';
import { refreshApiUsage } from '../metrics/refreshApiUsage';
import { refreshMetrics } from '../metrics/refreshMetrics';
import { refreshQueryCharts, type RefreshOptions } from '../queryCharts/refreshQueryCharts';
import type { Runtime } from '../runtime';

const INITIAL_STATUS: RefreshStatus = { isRefreshing: false, failureCount: 0, error: null };

export function getRefreshStatus({ refreshStatuses }: Runtime, connectionId: string): RefreshStatus {
  return refreshStatuses.getState()[connectionId] ?? INITIAL_STATUS;
}

async function refreshMetricsWithStatus(runtime: Runtime, connectionId: string, signal?: AbortSignal) {
  const { failureCount, error: previousError } = getRefreshStatus(runtime, connectionId);
  const setStatus = (status: RefreshStatus) => runtime.refreshStatuses.setState({ [connectionId]: status });
  setStatus({ isRefreshing: true, failureCount, error: previousError });
  try {
    await refreshMetrics(runtime, connectionId, signal);
    setStatus(INITIAL_STATUS);
  } catch (error) {
    // In these cases the database was not asked, so there is no load to back off from.
    const isSkipped = hasFailureKind(error, 'cancelled', 'offline', 'projectUnavailable');
    setStatus({ isRefreshing: false, failureCount: isSkipped ? failureCount : failureCount + 1, error });
  }
}

/** Refreshes the preset cards, or joins the refresh that is in flight. Resolves with whether it succeeded. */
export async function refreshPresetCards(runtime: Runtime, connectionId: string, signal?: AbortSignal) {
  await runtime.exclusiveTasks.run(`metrics/${connectionId}`, () =>
    refreshMetricsWithStatus(runtime, connectionId, signal),
  );
  return getRefreshStatus(runtime, connectionId).error === null;
}

/**
 * Refreshes the preset cards, then API requests and query charts. Failures are stored, not thrown.
 * Each of the three parts has at most one run in flight per connection. They are separate so that a query chart
 * that waits for a lock does not hold back the next refresh of the preset cards.
 */
export async function refreshDashboard(
  runtime: Runtime,
  connectionId: string,
  options: RefreshOptions,
): Promise<void> {
  const { exclusiveTasks, sampleStore } = runtime;
  sampleStore.removeExpiredSamples(Date.now());
  if (!(await refreshPresetCards(runtime, connectionId, options.signal))) {
    return;
  }
  await Promise.all([
    exclusiveTasks.run(`apiUsage/${connectionId}`, () =>
      refreshApiUsage(runtime, connectionId, options.signal),
    ),
    exclusiveTasks.run(`queryCharts/${connectionId}`, () =>
      refreshQueryCharts(runtime, connectionId, options),
    ),
  ]);
}
