import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { getPollIntervalMs, refreshIfNotLoaded, startPolling } from '../domain/dashboard/polling';
import { getRefreshStatus, refreshDashboard, refreshPresetCards } from '../domain/dashboard/refreshDashboard';
import { hasFailureKind } from '../networking/errors';
import { useConnectionProblem } from './useConnectionProblem';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { usePreference } from './usePreferences';
import { useRecord } from './useRecords';
import { useRuntime } from './useRuntime';

/** Keeps the dashboard of `connectionId` current while the calling screen is visible. */
export function useDashboardPolling(connectionId: string) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const hasConnectionProblem = useConnectionProblem() !== null;
  const [isAutoRefreshEnabled] = usePreference('isAutoRefreshEnabled');
  const status = useRecord(runtime.stores.connections, connectionId)?.status;
  const { isRefreshing, failureCount, error } = useStore(runtime.refreshStatuses, () =>
    getRefreshStatus(runtime, connectionId),
  );
  const canRefresh =
    isFocused && isForeground && isOnline && status !== undefined && status !== 'unauthorized';

  useEffect(() => {
    // A dashboard that cannot be refreshed must still drop its expired samples.
    runtime.sampleStore.removeExpiredSamples(Date.now());
    if (!canRefresh) {
      return;
    }
    return isAutoRefreshEnabled
      ? startPolling(runtime, connectionId)
      : refreshIfNotLoaded(runtime, connectionId);
  }, [runtime, connectionId, canRefresh, isAutoRefreshEnabled]);

  // Without polling, nothing else repeats a refresh that a pause, an outage or a rate limit prevented.
  useEffect(() => {
    if (canRefresh && !isAutoRefreshEnabled && !hasConnectionProblem) {
      refreshIfNotLoaded(runtime, connectionId);
    }
  }, [runtime, connectionId, canRefresh, isAutoRefreshEnabled, hasConnectionProblem]);

  /** Resolves when the preset cards are current; slower charts update when they finish. */
  const refresh = useCallback(async () => {
    void refreshDashboard(runtime, connectionId, { trigger: 'manual' });
    await refreshPresetCards(runtime, connectionId);
  }, [runtime, connectionId]);

  return {
    refresh,
    isRefreshing,
    isPolling: canRefresh && isAutoRefreshEnabled,
    /** Of the last refresh. Null after a success or a cancellation. */
    error: hasFailureKind(error, 'cancelled') ? null : error,
    pollIntervalMs: getPollIntervalMs(failureCount),
  };
}
