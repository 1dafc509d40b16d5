import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useActiveConnection } from '../../hooks/useConnections';
import { useDashboardPolling } from '../../hooks/useDashboardPolling';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';

export function useHome() {
  const connectionId = useActiveConnection().id;
  const snapshot = useRecord(useRuntime().stores.metricSnapshots, connectionId);
  const polling = useDashboardPolling(connectionId);
  const problem = useConnectionProblem();
  const canRequest = problem === null || problem === 'unreachable';
  return {
    ...polling,
    connectionId,
    /** Null until the metrics have loaded once. */
    updatedAt: snapshot?.updatedAt ?? null,
    problem,
    /** False when the last attempt failed, or none can be made. */
    isExpectingData: canRequest && (polling.isRefreshing || polling.error === null),
  };
}
