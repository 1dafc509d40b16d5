import { hasFailureKind, PlatformError } from '../../networking/errors';
import type { StorageAccess } from '../../networking/storageRequests';
import type { Connection } from '../../store/records/connections';
import { getConnection } from '../connections/connections';
import { sendToProject } from '../connections/projectRequests';
import { readSecret, sendWithToken } from '../connections/tokenRequests';
import type { Runtime } from '../runtime';

/** Reads the project's current service key with the token, and stores it. */
async function renewServiceKey(
  runtime: Runtime,
  connection: Connection,
  signal: AbortSignal,
): Promise<string> {
  const { secretStore } = runtime.services;
  const serviceKey = await sendWithToken(runtime, connection.id, runtime.managementApi.getServiceKey, signal);
  if (serviceKey === null) {
    throw new PlatformError({ kind: 'serviceKeyMissing' });
  }
  await secretStore.setSecret(connection.serviceKeyKey, serviceKey).catch(() => {
    throw new PlatformError({ kind: 'keystore' });
  });
  // A deletion that ran during the write has already removed the connection's secrets.
  if (!getConnection(runtime, connection.id)) {
    await secretStore.removeSecret(connection.serviceKeyKey);
  }
  return serviceKey;
}

/** Sends a Storage request with the stored service key. A missing or rejected key is fetched again, once. */
export function sendToStorage<Result>(
  runtime: Runtime,
  connectionId: string,
  send: (access: StorageAccess) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  async function sendWithServiceKey(connection: Connection, signal: AbortSignal): Promise<Result> {
    const { defaultHeaders } = runtime.services.endpoints;
    const access = { apiUrl: connection.apiUrl, defaultHeaders, signal };
    const storedKey = await readSecret(runtime, connection.serviceKeyKey);
    if (storedKey !== null) {
      try {
        return await send({ ...access, serviceKey: storedKey });
      } catch (error) {
        if (!hasFailureKind(error, 'serviceKeyRejected')) {
          throw error;
        }
      }
    }
    return send({ ...access, serviceKey: await renewServiceKey(runtime, connection, signal) });
  }
  return sendToProject(runtime, connectionId, sendWithServiceKey, callerSignal);
}
