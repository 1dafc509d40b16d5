import { hasFailureKind, PlatformError } from '../../networking/errors';
import type { ProjectAccess } from '../../networking/managementApi';
import type { Connection } from '../../store/records/connections';
import type { Runtime } from '../runtime';
import { getConnection } from './connections';
import { clearConnectionStatus, setConnectionStatus } from './status';

/** Resolves with null when the keystore has no item for `key`. */
export async function readSecret({ services }: Runtime, key: string): Promise<string | null> {
  try {
    return await services.secretStore.getSecret(key);
  } catch {
    throw new PlatformError({ kind: 'keystore' });
  }
}

export function assertOnline({ session }: Runtime): void {
  if (!session.getState().isOnline) {
    throw new PlatformError({ kind: 'offline' });
  }
}

/** Calls `send` unless the phone is offline. Switching or deleting the connection aborts its signal. */
export async function sendConnectionRequest<Result>(
  runtime: Runtime,
  connectionId: string,
  send: (connection: Connection, signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const connection = getConnection(runtime, connectionId);
  if (!connection) {
    throw new PlatformError({ kind: 'cancelled' });
  }
  assertOnline(runtime);
  return runtime.requestTracker.trackRequest(connectionId, callerSignal, signal => send(connection, signal));
}

/** Sends a Management API request with the connection's token, and records whether the token was accepted. */
export function sendWithToken<Result>(
  runtime: Runtime,
  connectionId: string,
  send: (access: ProjectAccess) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  async function sendAuthenticated(
    { tokenKey, projectRef }: Connection,
    signal: AbortSignal,
  ): Promise<Result> {
    const token = await readSecret(runtime, tokenKey);
    try {
      if (token === null) {
        throw new PlatformError({ kind: 'unauthorized' });
      }
      const result = await send({ token, projectRef, signal });
      clearConnectionStatus(runtime, connectionId, 'unauthorized');
      return result;
    } catch (error) {
      if (hasFailureKind(error, 'unauthorized')) {
        setConnectionStatus(runtime, connectionId, 'unauthorized');
      }
      throw error;
    }
  }
  return sendConnectionRequest(runtime, connectionId, sendAuthenticated, callerSignal);
}
