export type SessionState = 'running' | 'blocked' | 'idleInTransaction' | 'idle';

/** A row of pg_stat_activity. */
export interface Session {
  pid: number;
  /** ISO 8601 with microseconds. Null when the role may not see the session's details. */
  backendStart: string | null;
  queryStart: string | null;
  /** The application name, else the role, else the backend type. */
  name: string;
  role: string | null;
  state: SessionState;
  /** The time spent in `state`. */
  durationMs: number;
  /** The running query, or the last one when idle. */
  query: string;
  /** The processes whose locks this session waits for. A prepared transaction has pid 0. */
  blockerPids: number[];
}
