import { PlatformError } from '../../networking/errors';
import type { Connection } from '../../store/records/connections';
import type { Runtime } from '../runtime';
import { getConnection } from './connections';
import { fetchOptionalServiceKey, verifyProjectAccess } from './projectLookup';
import { SetupError } from './setupError';
import { toConnectionStatus } from './status';

export function renameConnection({ stores }: Runtime, connectionId: string, label: string): void {
  stores.connections.updateRecord(connectionId, { label });
}

/** Replaces the token once the platform has accepted it for this project. All stored data stays. */
export async function updateToken(runtime: Runtime, connection: Connection, token: string): Promise<void> {
  const { secretStore } = runtime.services;
  const access = { token, projectRef: connection.projectRef };
  const project = await verifyProjectAccess(runtime, access);
  // The stored key stays when no new one can be fetched, and Storage fetches it again if it is refused.
  const serviceKey = await fetchOptionalServiceKey(runtime, access).catch(() => null);

  if (!getConnection(runtime, connection.id)) {
    throw new PlatformError({ kind: 'cancelled' });
  }
  try {
    if (serviceKey !== null) {
      await secretStore.setSecret(connection.serviceKeyKey, serviceKey);
    }
    await secretStore.setSecret(connection.tokenKey, token);
  } catch {
    throw new SetupError('secretNotStored');
  }

  // A late 401 for the previous token would otherwise mark the new one as rejected.
  runtime.requestTracker.abortRequests(connection.id);
  runtime.stores.connections.updateRecord(
    connection.id,
    project
      ? { status: toConnectionStatus(project.status), projectName: project.name, region: project.region }
      : { status: 'ok' },
  );
  // Invalidation alone would join an aborted first load, and its screen would show the cancellation.
  await runtime.queryClient.cancelQueries({ queryKey: [connection.id] });
  void runtime.queryClient.invalidateQueries({ queryKey: [connection.id] });
}
