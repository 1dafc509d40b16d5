import type { SqlError } from './sqlError';

/** A state in which a project accepts no queries. */
export type UnavailableState = 'paused' | 'starting' | 'removed';

export type PlatformFailure =
  | { kind: 'offline' }
  | { kind: 'cancelled' }
  | { kind: 'timeout' }
  | { kind: 'unreachable' }
  | { kind: 'keystore' }
  | { kind: 'unauthorized' }
  | { kind: 'serviceKeyMissing' }
  | { kind: 'serviceKeyRejected' }
  | { kind: 'forbidden'; missingPermissions: string[] }
  | { kind: 'rateLimited'; retryAt: number }
  | { kind: 'projectUnavailable'; state: UnavailableState }
  | { kind: 'notFound' }
  | { kind: 'sql'; sqlError: SqlError }
  | { kind: 'refused'; status: number; message: string | null }
  | { kind: 'server'; status: number }
  | { kind: 'invalidResponse' };

/** The only error that a request rejects with. It has no `cause`, because an AxiosError holds the token. */
export class PlatformError extends Error {
  readonly failure: PlatformFailure;

  constructor(failure: PlatformFailure) {
    super(`Platform request failed: kind=${failure.kind}`);
    this.name = 'PlatformError';
    this.failure = failure;
  }
}

export function getFailure(error: unknown): PlatformFailure | null {
  return error instanceof PlatformError ? error.failure : null;
}

/** Returns null unless PostgreSQL rejected the statement. */
export function getSqlError(error: unknown): SqlError | null {
  const failure = getFailure(error);
  return failure?.kind === 'sql' ? failure.sqlError : null;
}

export function hasFailureKind(error: unknown, ...kinds: PlatformFailure['kind'][]): boolean {
  return error instanceof PlatformError && kinds.includes(error.failure.kind);
}
