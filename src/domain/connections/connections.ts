import type { Connection } from '../../store/records/connections';
import { getPreferences, updatePreferences } from '../preferences';
import type { Runtime } from '../runtime';

/** Returns the connections that are not being deleted, oldest first. */
export function listConnections({ stores }: Runtime): Connection[] {
  return stores.connections
    .listRecords()
    .filter(connection => !connection.isDeleted)
    .sort((left, right) => left.createdAt - right.createdAt);
}

/** Returns null for a connection that is unknown or being deleted. */
export function getConnection({ stores }: Runtime, connectionId: string): Connection | null {
  const connection = stores.connections.getRecord(connectionId);
  return connection && !connection.isDeleted ? connection : null;
}

/** Returns the connection that the user chose or, if that one is gone, the most recently used. */
export function getActiveConnection(runtime: Runtime): Connection | null {
  const { activeConnectionId } = getPreferences(runtime);
  const chosenConnection = activeConnectionId === null ? null : getConnection(runtime, activeConnectionId);
  return (
    chosenConnection ??
    listConnections(runtime).sort((left, right) => right.lastUsedAt - left.lastUsedAt)[0] ??
    null
  );
}

/** Makes `connectionId` the active connection, and aborts the requests of the one that it replaces. */
export function activateConnection(runtime: Runtime, connectionId: string): void {
  const previousConnection = getActiveConnection(runtime);
  if (previousConnection && previousConnection.id !== connectionId) {
    runtime.requestTracker.abortRequests(previousConnection.id);
  }
  runtime.stores.connections.updateRecord(connectionId, { lastUsedAt: Date.now() });
  updatePreferences(runtime, { activeConnectionId: connectionId });
}
