import { describeError } from '../../networking/describeError';
import type { SqlError } from '../../networking/sqlError';
import { getSourcePosition, type WrappedSql } from '../../sql/userSql/insertions';
import { STATEMENT_TIMEOUT_SECONDS } from '../../sql/userSql/readWrapper';
import type { SyntaxProblem } from '../../sql/userSql/syntaxCheck';
import { tokenizeSql } from '../../sql/userSql/tokenizer';

export interface SqlLocation {
  /** A UTF-16 index into the user's SQL. */
  offset: number;
  /** One-based. */
  lineNumber: number;
  /** The line around `offset`, split at the token that starts there. */
  textBefore: string;
  markedText: string;
  textAfter: string;
}

/** Why a run failed, in user text. */
export interface QueryFailure {
  message: string;
  detail: string | null;
  hint: string | null;
  location: SqlLocation | null;
}

/** A fault of the user's SQL, as opposed to a PlatformError, which is a fault of the request. */
export class QueryError extends Error {
  readonly failure: QueryFailure;
  /** Null when the SQL was not sent. */
  readonly sqlState: string | null;

  constructor(
    failure: Pick<QueryFailure, 'message'> & Partial<QueryFailure>,
    sqlState: string | null = null,
  ) {
    super(`User SQL failed: sqlState=${sqlState}`);
    this.name = 'QueryError';
    this.failure = { detail: null, hint: null, location: null, ...failure };
    this.sqlState = sqlState;
  }
}

/** Keeps the marked token of a long line in view. */
const MAX_CONTEXT_LENGTH = 40;
/** PostgreSQL reads these characters as letters, so pasted ‘a’ fails as an unknown column. */
const UNQUOTED_SMART_PUNCTUATION = /^[^'"$]*[‘’“”–—]/;
const SYNTAX_ERROR = '42601';
const QUERY_CANCELED = '57014';

const SYNTAX_PROBLEM_MESSAGES: Record<SyntaxProblem['kind'], string> = {
  empty: 'There is no SQL to run.',
  unclosedQuote: 'This quote is never closed.',
  unclosedComment: 'This comment is never closed.',
  unclosedParenthesis: 'This bracket is never closed.',
  unexpectedParenthesis: 'This bracket was never opened.',
};

function getLocation(sql: string, offset: number): SqlLocation {
  const linesBefore = sql.slice(0, offset).split('\n');
  const lineStart = (linesBefore.at(-1) ?? '').trimStart();
  const [lineEnd = ''] = sql.slice(offset).split('\n');
  const markedText = tokenizeSql(lineEnd)[0]?.text ?? '';
  return {
    offset,
    lineNumber: linesBefore.length,
    textBefore:
      lineStart.length > MAX_CONTEXT_LENGTH ? `…${lineStart.slice(-MAX_CONTEXT_LENGTH)}` : lineStart,
    markedText,
    textAfter: lineEnd.slice(markedText.length),
  };
}

export function createSyntaxError(sql: string, { kind, offset }: SyntaxProblem): QueryError {
  const location = kind === 'empty' ? null : getLocation(sql, offset);
  return new QueryError({ message: SYNTAX_PROBLEM_MESSAGES[kind], location });
}

/** Restates the server's error about `wrapped` in terms of the user's `sql`. */
export function createDatabaseError(sql: string, wrapped: WrappedSql, sqlError: SqlError): QueryError {
  const { code, message, detail, hint, line, column } = sqlError;
  if (code === QUERY_CANCELED && message.includes('statement timeout')) {
    const explanation = `The database cancelled the statement after ${STATEMENT_TIMEOUT_SECONDS} seconds.`;
    return new QueryError({ message: 'Timed out', detail: explanation }, code);
  }
  if (line === null || column === null) {
    return new QueryError({ message, detail, hint }, code);
  }
  const { offset, isInWrapper } = getSourcePosition(wrapped, line, column);
  const location = getLocation(sql, Math.min(offset, sql.trimEnd().length));
  // An incomplete statement runs into the wrapper's parenthesis, which the user never typed.
  const isIncomplete = isInWrapper && code === SYNTAX_ERROR;
  const hasSmartPunctuation = UNQUOTED_SMART_PUNCTUATION.test(location.markedText);
  const failure = {
    message: isIncomplete ? 'syntax error at end of input' : message,
    detail,
    hint: hasSmartPunctuation ? 'Replace the curly quotes or long dash with straight ones.' : hint,
    location,
  };
  return new QueryError(failure, code);
}

/** Returns user text for anything that running user SQL rejects with. */
export function describeQueryError(error: unknown): QueryFailure {
  if (error instanceof QueryError) {
    return error.failure;
  }
  return { message: describeError(error), detail: null, hint: null, location: null };
}
