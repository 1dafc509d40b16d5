import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { probeProject } from '../domain/connections/projectRequests';
import { setRateLimitedUntil } from '../domain/connections/rateLimit';
import { hasFailureKind } from '../networking/errors';
import { SECOND_MS } from '../utils/duration';
import { useConnectionProblem, useRateLimitedUntil } from './useConnectionProblem';
import { useOptionalActiveConnection } from './useConnections';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';

const PROBE_INTERVAL_MS = 30 * SECOND_MS;

/** A timeout or a SQL error is absent: repeating such a query would load the database. */
function isCausedByConnection(error: unknown): boolean {
  return hasFailureKind(
    error,
    'offline',
    'unreachable',
    'server',
    'unauthorized',
    'rateLimited',
    'projectUnavailable',
  );
}

/** Ends a rate limit on time, and loads what failed once the active connection works again. Mount it once. */
export function useConnectionRecovery(): void {
  const runtime = useRuntime();
  const connectionId = useOptionalActiveConnection()?.id;
  const problem = useConnectionProblem();
  const rateLimitedUntil = useRateLimitedUntil();

  useEffect(() => {
    if (connectionId === undefined || rateLimitedUntil === null) {
      return;
    }
    const timer = setTimeout(
      () => setRateLimitedUntil(runtime, connectionId, undefined),
      rateLimitedUntil - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [runtime, connectionId, rateLimitedUntil]);

  useEffect(() => {
    if (connectionId !== undefined && problem === null) {
      void runtime.queryClient.refetchQueries(
        {
          queryKey: [connectionId],
          type: 'active',
          predicate: query => isCausedByConnection(query.state.error),
        },
        { cancelRefetch: false },
      );
    }
  }, [runtime, connectionId, problem]);
}

/** While the screen is visible and the project is not answering, checks periodically whether it is back. */
export function useProjectProbe(isEnabled: boolean): void {
  const runtime = useRuntime();
  const connectionId = useOptionalActiveConnection()?.id;
  const problem = useConnectionProblem();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isProjectDown =
    problem === 'unreachable' || problem === 'paused' || problem === 'starting' || problem === 'removed';
  const shouldProbe = isEnabled && isProjectDown && isFocused && isForeground;

  useEffect(() => {
    if (!shouldProbe || connectionId === undefined) {
      return;
    }
    const timer = setInterval(() => probeProject(runtime, connectionId), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, connectionId, shouldProbe]);
}
