import type { SqlStatement } from '../../types/sql';

/**
 * Counts the server's client backends by state, and lists this database's busy sessions together with
 * every process that blocks one. It takes no table lock. Timestamps travel inside JSON, where they are
 * ISO 8601 with microseconds under any DateStyle. Brief queries of the current role are left out: they are the
 * app's own refresh, which runs at the same moment.
 */
export function buildSessionsStatement(): SqlStatement {
  return {
    query: `with activity as materialized (
  select *,
    case when wait_event_type = 'Lock' then pg_catalog.pg_blocking_pids(pid) else '{}' end as blocker_pids
  from pg_catalog.pg_stat_activity
),
busy as (
  select * from activity
  where datname = current_database() and pid <> pg_catalog.pg_backend_pid() and state <> 'idle'
    and (backend_type = 'client backend' or cardinality(blocker_pids) > 0)
    and (usename <> current_user or query_start < now() - interval '1 second' or cardinality(blocker_pids) > 0)
),
clients as (select * from activity where backend_type = 'client backend')
select
  json_build_object(
    'running', (select count(*) from clients where state = 'active' and cardinality(blocker_pids) = 0),
    'blocked', (select count(*) from clients where cardinality(blocker_pids) > 0),
    'idleInTransaction', (select count(*) from clients where state like 'idle in transaction%'),
    'idle', (select count(*) from clients where state = 'idle'),
    'hidden', (select count(*) from activity where backend_type is null and datname is not null)
  ) as "stateCounts",
  (select coalesce(json_agg(json_build_object(
    'pid', pid,
    'backendStart', backend_start,
    'queryStart', query_start,
    'name', coalesce(nullif(application_name, ''), usename, backend_type, ''),
    'role', usename,
    'state', case
      when cardinality(blocker_pids) > 0 then 'blocked'
      when state like 'idle in transaction%' then 'idleInTransaction'
      when state = 'idle' then 'idle'
      else 'running' end,
    'durationMs', greatest(0, round(1000 * extract(epoch from
      clock_timestamp() - case when state = 'active' then query_start else state_change end))),
    'query', coalesce(query, ''),
    'blockerPids', blocker_pids
  )), '[]')
  from activity
  where pid in (select pid from busy union select unnest(blocker_pids) from busy)) as sessions`,
  };
}
