import { useStore } from 'zustand';
import type { ConnectionStatus } from '../store/records/connections';
import { useOptionalActiveConnection } from './useConnections';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export type ConnectionProblem = 'offline' | 'rateLimited' | Exclude<ConnectionStatus, 'ok'>;

/** Returns when the active connection's rate limit ends, in epoch milliseconds, or null if it has none. */
export function useRateLimitedUntil(): number | null {
  const connection = useOptionalActiveConnection();
  return useStore(
    useRuntime().session,
    state => (connection && state.rateLimitedUntil[connection.id]) ?? null,
  );
}

/** Returns what keeps the active connection from loading data, or null. */
export function useConnectionProblem(): ConnectionProblem | null {
  const status = useOptionalActiveConnection()?.status ?? 'ok';
  const isOnline = useIsOnline();
  const rateLimitedUntil = useRateLimitedUntil();
  if (!isOnline) {
    return 'offline';
  }
  if (status !== 'ok') {
    return status;
  }
  return rateLimitedUntil === null ? null : 'rateLimited';
}
