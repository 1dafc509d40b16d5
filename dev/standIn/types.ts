export interface LoggedRequest {
  method: string;
  /** As sent: percent-encoded, with the query string. */
  path: string;
  /** The parsed JSON body, or null. */
  body: unknown;
  /** 0 until the response has been sent, and for a dropped or aborted request. */
  status: number;
  responseBytes: number;
}

export type FaultEffect =
  /** 401, as for a revoked token. */
  | { kind: 'unauthorized' }
  /** The 403 of a scoped token. */
  | { kind: 'missingPermission'; permission?: string }
  /** The 403 of an account without access to the project. */
  | { kind: 'forbidden' }
  | { kind: 'rateLimited'; retryAfterSeconds?: number }
  /** 502 with an HTML body. */
  | { kind: 'serverError' }
  /** 200 with a truncated JSON body. */
  | { kind: 'malformedJson' }
  | { kind: 'droppedConnection' }
  | { kind: 'delay'; delayMs: number }
  /** The request is handled after `releaseHeldRequests`. */
  | { kind: 'hold' }
  /** A recorded response, for a state that the local server cannot produce. */
  | { kind: 'response'; status: number; body: unknown };

export type Fault = FaultEffect & {
  /** Limits the fault to requests whose path contains this text. */
  pathIncludes?: string;
  /** Limits the fault to requests whose JSON body contains this text. */
  bodyIncludes?: string;
  /** The number of requests to affect. Without it, the fault lasts until `clearFaults`. */
  count?: number;
};

/** Which service keys `api-keys` returns: both kinds, only the legacy JWT, a masked secret key, or none. */
export type KeyMode = 'secret' | 'legacy' | 'masked' | 'none';

export const PROJECT_STATUSES = {
  active: 'ACTIVE_HEALTHY',
  paused: 'INACTIVE',
  restoring: 'RESTORING',
  removed: 'REMOVED',
} as const;

export interface ProjectSummary {
  ref: string;
  name: string;
  region: string;
  status: string;
}

export interface SnippetInput {
  name: string;
  sql: string;
  favorite?: boolean;
}
