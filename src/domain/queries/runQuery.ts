import { getSqlError, hasFailureKind, PlatformError } from '../../networking/errors';
import { classifySql, type ConfirmationReason } from '../../sql/userSql/classification';
import type { WrappedSql } from '../../sql/userSql/insertions';
import { wrapRead } from '../../sql/userSql/readWrapper';
import { findSyntaxProblem } from '../../sql/userSql/syntaxCheck';
import { wrapWrite } from '../../sql/userSql/writeWrapper';
import type { QueryResult } from '../../types/grid';
import { runSql } from '../connections/projectRequests';
import type { Runtime } from '../runtime';
import { decodeOutput, type QueryOutput } from './decodeResult';
import {
  createDatabaseError,
  createSyntaxError,
  describeQueryError,
  QueryError,
  type QueryFailure,
} from './queryError';

const READ_ONLY_TRANSACTION = '25006';

export interface WriteConfirmation {
  sql: string;
  reason: ConfirmationReason;
  hasOpenTransaction: boolean;
}

export interface RunRequest {
  connectionId: string;
  sql: string;
  signal?: AbortSignal;
  /** Asks "This changes data". Nothing is sent unless it resolves with true. */
  confirmWrite(confirmation: WriteConfirmation): Promise<boolean>;
  /** Called each time that the SQL is sent. */
  onSend?(isWrite: boolean): void;
}

interface FinishedRun {
  sql: string;
  isWrite: boolean;
  finishedAt: number;
}

export interface RunSuccess extends FinishedRun, QueryOutput {
  status: 'succeeded';
  durationMs: number;
  /** True when a BEGIN had no COMMIT. */
  isRolledBack: boolean;
}

export type RunOutcome =
  | RunSuccess
  | (FinishedRun & { status: 'failed'; failure: QueryFailure; isEffectUnknown: boolean })
  | (FinishedRun & { status: 'abandoned' });

function isReadOnlyRefusal(error: unknown): boolean {
  return error instanceof QueryError && error.sqlState === READ_ONLY_TRANSACTION;
}

async function sendUserSql(
  runtime: Runtime,
  { connectionId, sql, signal }: Pick<RunRequest, 'connectionId' | 'sql' | 'signal'>,
  wrapped: WrappedSql,
): Promise<QueryOutput> {
  try {
    return decodeOutput(wrapped, await runSql(runtime, connectionId, { query: wrapped.query }, signal));
  } catch (error) {
    const sqlError = getSqlError(error);
    throw sqlError ? createDatabaseError(sql, wrapped, sqlError) : error;
  }
}

/**
 * Runs `sql` in a read-only transaction, and rejects without sending anything unless it is a read.
 * `describeQueryError` gives user text for each rejection.
 */
export async function runReadQuery(
  runtime: Runtime,
  connectionId: string,
  sql: string,
  signal?: AbortSignal,
): Promise<QueryResult> {
  const notReadError = new QueryError({
    message: 'This query changes data, so it does not run automatically.',
  });
  const syntaxProblem = findSyntaxProblem(sql);
  if (syntaxProblem) {
    throw createSyntaxError(sql, syntaxProblem);
  }
  if (!classifySql(sql).isRead) {
    throw notReadError;
  }
  const { result } = await sendUserSql(runtime, { connectionId, sql, signal }, wrapRead(sql)).catch(error => {
    throw isReadOnlyRefusal(error) ? notReadError : error;
  });
  if (result === null) {
    throw new PlatformError({ kind: 'invalidResponse' });
  }
  return result;
}

async function runTimed(runtime: Runtime, request: RunRequest, isWrite: boolean): Promise<RunOutcome> {
  const { sql } = request;
  const wrapped = isWrite ? wrapWrite(sql) : wrapRead(sql);
  request.onSend?.(isWrite);
  const startedAt = Date.now();
  const output = await sendUserSql(runtime, request, wrapped);
  const finishedAt = Date.now();
  const durationMs = finishedAt - startedAt;
  const isRolledBack = isWrite && classifySql(sql).hasOpenTransaction;
  return { status: 'succeeded', sql, isWrite, finishedAt, durationMs, isRolledBack, ...output };
}

function createErrorOutcome(sql: string, isWrite: boolean, error: unknown): RunOutcome {
  const run = { sql, isWrite, finishedAt: Date.now() };
  if (hasFailureKind(error, 'cancelled')) {
    return { ...run, status: 'abandoned' };
  }
  // Without the database's answer, the statement may have committed or may still be running.
  const isEffectUnknown =
    isWrite && hasFailureKind(error, 'timeout', 'unreachable', 'server', 'invalidResponse');
  return { ...run, status: 'failed', failure: describeQueryError(error), isEffectUnknown };
}

/** Runs SQL that the user asked to run. Resolves with null when they decline the confirmation. */
export async function runUserSql(runtime: Runtime, request: RunRequest): Promise<RunOutcome | null> {
  const { sql } = request;
  const syntaxProblem = findSyntaxProblem(sql);
  if (syntaxProblem) {
    return createErrorOutcome(sql, false, createSyntaxError(sql, syntaxProblem));
  }
  const { isRead, confirmationReason, hasOpenTransaction } = classifySql(sql);
  const confirm = (reason: ConfirmationReason) => request.confirmWrite({ sql, reason, hasOpenTransaction });
  if (confirmationReason && !(await confirm(confirmationReason))) {
    return null;
  }
  if (isRead) {
    try {
      return await runTimed(runtime, request, false);
    } catch (error) {
      if (!isReadOnlyRefusal(error)) {
        return createErrorOutcome(sql, false, error);
      }
    }
    if (!(await confirm({ kind: 'refused' }))) {
      return null;
    }
  }
  const outcome = await runTimed(runtime, request, true).catch(error => createErrorOutcome(sql, true, error));
  // Cached tables and pages may now be out of date, even after an error.
  void runtime.queryClient.invalidateQueries({ queryKey: [request.connectionId] });
  return outcome;
}
