import type { Connection } from '../../store/records/connections';
import { updatePreferences } from '../preferences';
import type { Runtime } from '../runtime';
import { publishWidgets } from '../widgets/publishWidgets';
import { removeConnectionData } from './connectionData';
import { getActiveConnection } from './connections';

const SECRET_KEY_PATTERN = /^connection\.([^.]+)\./;

/** The record goes last: while it exists with `isDeleted`, the next launch repeats every step. */
export async function deleteConnection(runtime: Runtime, connection: Connection): Promise<void> {
  const { stores, requestTracker, services } = runtime;
  stores.connections.updateRecord(connection.id, { isDeleted: true });
  updatePreferences(runtime, { activeConnectionId: getActiveConnection(runtime)?.id ?? null });
  requestTracker.abortRequests(connection.id);
  await Promise.all([
    removeConnectionData(runtime, connection.id),
    services.secretStore.removeSecret(connection.tokenKey),
    services.secretStore.removeSecret(connection.serviceKeyKey),
  ]);
  await publishWidgets(runtime);
  stores.connections.removeRecord(connection.id);
}

/** The iOS keychain outlives an uninstall. An unreadable record keeps its secrets, since it may open again. */
async function removeOrphanedSecrets({ services, stores, quarantine }: Runtime): Promise<void> {
  for (const key of await services.secretStore.listKeys()) {
    const connectionId = SECRET_KEY_PATTERN.exec(key)?.[1];
    if (connectionId && !stores.connections.getRecord(connectionId) && !quarantine.hasId(connectionId)) {
      await services.secretStore.removeSecret(key);
    }
  }
}

/** Finishes interrupted deletions and removes secrets without a connection. The next launch retries a failure. */
export async function cleanUpConnections(runtime: Runtime): Promise<void> {
  const deletedConnections = runtime.stores.connections.listRecords().filter(({ isDeleted }) => isDeleted);
  await Promise.allSettled([
    ...deletedConnections.map(connection => deleteConnection(runtime, connection)),
    removeOrphanedSecrets(runtime),
  ]);
}
