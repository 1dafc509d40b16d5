import type { Session } from '../../types/insights';
import type { SqlStatement } from '../../types/sql';

/**
 * The operating system reuses pids, so the backend's start time is part of the match. A signal is
 * asynchronous: the pg_sleep lets the backend act on it before the session list is read again.
 */
function buildSignalQuery(outcomeExpression: string): string {
  return `with signal as materialized (
  select ${outcomeExpression} as outcome
  from pg_catalog.pg_stat_activity
  where pid = $1::integer and backend_start = $2::timestamptz
)
select coalesce(outcome, 'sessionGone') as outcome,
  pg_catalog.pg_sleep(case when outcome = 'signalled' then 0.2 else 0 end)
from (select) one left join signal on true`;
}

/** Also matches `queryStart`: a pooled backend may already be running another client's query. */
export function buildCancelQueryStatement(session: Session): SqlStatement {
  return {
    query: buildSignalQuery(`case
    when state <> 'active' or query_start is distinct from $3::timestamptz then 'queryFinished'
    when pg_catalog.pg_cancel_backend(pid) then 'signalled' end`),
    parameters: [String(session.pid), session.backendStart, session.queryStart],
  };
}

export function buildTerminateSessionStatement(session: Session): SqlStatement {
  return {
    query: buildSignalQuery(`case when pg_catalog.pg_terminate_backend(pid) then 'signalled' end`),
    parameters: [String(session.pid), session.backendStart],
  };
}
