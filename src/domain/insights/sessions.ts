import { z } from 'zod';

import { describeError } from '../../networking/describeError';
import { getSqlError, hasFailureKind } from '../../networking/errors';
import { parseResponse } from '../../networking/http';
import { buildSessionsStatement } from '../../sql/insights/sessions';
import { buildCancelQueryStatement, buildTerminateSessionStatement } from '../../sql/insights/sessionSignals';
import type { Session } from '../../types/insights';
import { runSql } from '../connections/projectRequests';
import { readRows } from '../connections/readRows';
import type { Runtime } from '../runtime';
import { rankSessions, type RankedSession } from './lockChains';

const INSUFFICIENT_PRIVILEGE = '42501';

const sessionSchema: z.ZodType<Session> = z.object({
  pid: z.number(),
  backendStart: z.string().nullable(),
  queryStart: z.string().nullable(),
  name: z.string(),
  role: z.string().nullable(),
  state: z.enum(['running', 'blocked', 'idleInTransaction', 'idle']),
  durationMs: z.number(),
  query: z.string(),
  blockerPids: z.array(z.number()),
});

const stateCountsSchema = z.object({
  running: z.number(),
  blocked: z.number(),
  idleInTransaction: z.number(),
  idle: z.number(),
  /** Sessions whose state the role may not see. */
  hidden: z.number(),
});

const activityRowsSchema = z.tuple([
  z.object({ stateCounts: stateCountsSchema, sessions: z.array(sessionSchema) }),
]);
const signalRowsSchema = z.tuple([
  z.object({ outcome: z.enum(['signalled', 'queryFinished', 'sessionGone']) }),
]);

export type StateCounts = z.infer<typeof stateCountsSchema>;
export type SessionSignal = 'cancel' | 'terminate';
export type SignalOutcome = z.infer<typeof signalRowsSchema>[0]['outcome'];

export async function fetchSessions(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<{ stateCounts: StateCounts; sessions: RankedSession[] }> {
  const statement = buildSessionsStatement();
  const [{ stateCounts, sessions }] = await readRows(
    runtime,
    connectionId,
    statement,
    activityRowsSchema,
    signal,
  );
  return { stateCounts, sessions: rankSessions(sessions) };
}

/** A cancel request has no effect on a session that is not executing a query. */
export function canCancelQuery(session: Session): boolean {
  return session.state === 'running' || session.state === 'blocked';
}

export async function signalSession(
  runtime: Runtime,
  connectionId: string,
  session: Session,
  sessionSignal: SessionSignal,
): Promise<SignalOutcome> {
  const statement =
    sessionSignal === 'cancel' ? buildCancelQueryStatement(session) : buildTerminateSessionStatement(session);
  const [{ outcome }] = parseResponse(signalRowsSchema, await runSql(runtime, connectionId, statement));
  return outcome;
}

/** Returns user text for an error from `signalSession`. */
export function describeSignalError(error: unknown): string {
  const sqlError = getSqlError(error);
  if (sqlError?.code === INSUFFICIENT_PRIVILEGE) {
    // PostgreSQL uses one SQLSTATE for both refusals.
    return /superuser/i.test(`${sqlError.message} ${sqlError.detail}`)
      ? 'This session belongs to a superuser, which on Supabase is the platform itself. Your role may not stop it.'
      : 'This token’s database role may not stop other sessions. Use a token with “Database: Read-write”.';
  }
  if (hasFailureKind(error, 'timeout', 'unreachable', 'server')) {
    return 'Supabase did not answer, so it may or may not have stopped. Refresh to check.';
  }
  return describeError(error);
}
