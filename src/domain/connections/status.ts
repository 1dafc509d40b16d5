import type { UnavailableState } from '../../networking/errors';
import type { ConnectionStatus } from '../../store/records/connections';
import type { Runtime } from '../runtime';

const STATE_BY_PLATFORM_STATUS = new Map<string, UnavailableState>([
  ['INACTIVE', 'paused'],
  ['PAUSING', 'paused'],
  ['GOING_DOWN', 'paused'],
  ['RESTORE_FAILED', 'paused'],
  ['COMING_UP', 'starting'],
  ['RESTORING', 'starting'],
  ['RESTARTING', 'starting'],
  ['UPGRADING', 'starting'],
  ['RESIZING', 'starting'],
  ['PROMOTING', 'starting'],
  ['RIGHTSIZING', 'starting'],
  ['REMOVED', 'removed'],
]);

/** Maps the platform's project status. A degraded or unknown status is 'ok', since queries may work. */
export function toConnectionStatus(platformStatus: string): 'ok' | UnavailableState {
  return STATE_BY_PLATFORM_STATUS.get(platformStatus) ?? 'ok';
}

export function isUnavailable(status: ConnectionStatus): status is UnavailableState {
  return status === 'paused' || status === 'starting' || status === 'removed';
}

export function setConnectionStatus(
  { stores }: Runtime,
  connectionId: string,
  status: ConnectionStatus,
): void {
  if (stores.connections.getRecord(connectionId)?.status !== status) {
    stores.connections.updateRecord(connectionId, { status });
  }
}

/** Sets the status to 'ok' if it is `disprovedStatus`. */
export function clearConnectionStatus(
  runtime: Runtime,
  connectionId: string,
  disprovedStatus: ConnectionStatus,
): void {
  if (runtime.stores.connections.getRecord(connectionId)?.status === disprovedStatus) {
    setConnectionStatus(runtime, connectionId, 'ok');
  }
}
