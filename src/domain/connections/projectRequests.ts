import { getFailure, PlatformError } from '../../networking/errors';
import type { ProjectAccess } from '../../networking/managementApi';
import type { Connection } from '../../store/records/connections';
import type { SqlStatement } from '../../types/sql';
import type { Runtime } from '../runtime';
import { readProjectState } from './projectState';
import { getRateLimitedUntil, setRateLimitedUntil } from './rateLimit';
import { clearConnectionStatus, isUnavailable, setConnectionStatus } from './status';
import { sendConnectionRequest, sendWithToken } from './tokenRequests';

/** A project that was unavailable gets no request until its status says that it is back. */
async function assertProjectAvailable(runtime: Runtime, connection: Connection): Promise<void> {
  if (!isUnavailable(connection.status)) {
    return;
  }
  const state = await readProjectState(runtime, connection.id);
  setConnectionStatus(runtime, connection.id, state);
  if (state !== 'ok') {
    throw new PlatformError({ kind: 'projectUnavailable', state });
  }
}

/** Returns the error to report if the project's status explains a failed request, and null otherwise. */
async function findUnavailability(runtime: Runtime, connectionId: string): Promise<PlatformError | null> {
  const state = await readProjectState(runtime, connectionId).catch(() => 'ok' as const);
  if (state === 'ok') {
    return null;
  }
  setConnectionStatus(runtime, connectionId, state);
  return new PlatformError({ kind: 'projectUnavailable', state });
}

/** Records what `error` says about the project, and returns the error that the caller should see. */
async function diagnoseError(runtime: Runtime, connectionId: string, error: unknown): Promise<unknown> {
  const failure = getFailure(error);
  switch (failure?.kind) {
    case 'projectUnavailable':
      setConnectionStatus(runtime, connectionId, failure.state);
      return error;
    case 'sql':
      clearConnectionStatus(runtime, connectionId, 'unreachable');
      return error;
    case 'timeout':
      // "Timed out" is shown at once; the paused banner follows if that was the cause.
      void findUnavailability(runtime, connectionId);
      return error;
    case 'server':
    case 'unreachable': {
      const unavailability = await findUnavailability(runtime, connectionId);
      const isStatusOk = runtime.stores.connections.getRecord(connectionId)?.status === 'ok';
      if (isStatusOk && runtime.session.getState().isOnline) {
        setConnectionStatus(runtime, connectionId, 'unreachable');
      }
      return unavailability ?? error;
    }
    default:
      return error;
  }
}

/** Sends a request that needs a running project, and keeps the connection's status true. */
export function sendToProject<Result>(
  runtime: Runtime,
  connectionId: string,
  send: (connection: Connection, signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  async function sendIfAvailable(connection: Connection, signal: AbortSignal): Promise<Result> {
    await assertProjectAvailable(runtime, connection);
    try {
      const result = await send(connection, signal);
      clearConnectionStatus(runtime, connectionId, 'unreachable');
      return result;
    } catch (error) {
      throw await diagnoseError(runtime, connectionId, error);
    }
  }
  return sendConnectionRequest(runtime, connectionId, sendIfAvailable, callerSignal);
}

async function sendSqlRequest(
  runtime: Runtime,
  connectionId: string,
  send: (access: ProjectAccess) => Promise<unknown[]>,
  callerSignal?: AbortSignal,
): Promise<unknown[]> {
  const retryAt = getRateLimitedUntil(runtime, connectionId);
  if (retryAt !== null) {
    throw new PlatformError({ kind: 'rateLimited', retryAt });
  }
  try {
    return await sendToProject(
      runtime,
      connectionId,
      (_connection, signal) => sendWithToken(runtime, connectionId, send, signal),
      callerSignal,
    );
  } catch (error) {
    const failure = getFailure(error);
    if (failure?.kind === 'rateLimited') {
      setRateLimitedUntil(runtime, connectionId, failure.retryAt);
    }
    // The path of a SQL request names nothing but the project, so 404 can mean that it is gone.
    throw (failure?.kind === 'notFound' && (await findUnavailability(runtime, connectionId))) || error;
  }
}

/** Runs `statement` as the platform's read-only role. */
export function runReadOnlySql(
  runtime: Runtime,
  connectionId: string,
  statement: SqlStatement,
  signal?: AbortSignal,
): Promise<unknown[]> {
  return sendSqlRequest(
    runtime,
    connectionId,
    access => runtime.managementApi.runReadOnlySql(access, statement),
    signal,
  );
}

/** Runs `statement` as the project's owner role. It is never retried. */
export function runSql(
  runtime: Runtime,
  connectionId: string,
  statement: SqlStatement,
  signal?: AbortSignal,
): Promise<unknown[]> {
  return sendSqlRequest(
    runtime,
    connectionId,
    access => runtime.managementApi.runSql(access, statement),
    signal,
  );
}

/** Sends the cheapest request that shows whether the project is back. Its outcome updates the status. */
export async function probeProject(runtime: Runtime, connectionId: string): Promise<void> {
  await runReadOnlySql(runtime, connectionId, { query: 'select 1' }).catch(() => undefined);
}
