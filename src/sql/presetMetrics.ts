import type { SqlStatement } from '../types/sql';

const LARGEST_TABLE_COUNT = 5;
export const SLOW_QUERY_MEAN_MS = 1000;

/**
 * The live-row counter follows every insert and delete, but restarts from 0 after a crash or a restore. Until the
 * next vacuum or analyze corrects it, the planner's reltuples is the better estimate.
 */
const LEAF_ROW_ESTIMATE = `case
      when coalesce(pg_stat_get_last_vacuum_time(leaf.oid), pg_stat_get_last_autovacuum_time(leaf.oid),
        pg_stat_get_last_analyze_time(leaf.oid), pg_stat_get_last_autoanalyze_time(leaf.oid)) is null
      then greatest(pg_stat_get_live_tuples(leaf.oid), leaf.reltuples::int8)
      else pg_stat_get_live_tuples(leaf.oid)
    end`;

/** Ranks by relpages, because the pg_*relation_size functions wait for a lock on the table. */
const LARGEST_TABLES = `
  select namespace.nspname as schema, root.relname as name,
    sum(leaf.relpages::int8 + coalesce(toast.relpages, 0)) as page_count,
    sum(${LEAF_ROW_ESTIMATE}) as row_count
  from pg_catalog.pg_class leaf
  left join pg_catalog.pg_class toast on toast.oid = leaf.reltoastrelid
  join pg_catalog.pg_class root on root.oid = coalesce(pg_partition_root(leaf.oid), leaf.oid)
  join pg_catalog.pg_namespace namespace on namespace.oid = root.relnamespace
  where leaf.relkind = 'r' and namespace.nspname !~ $1
  group by schema, name
  order by page_count desc, row_count desc, schema, name
  limit ${LARGEST_TABLE_COUNT}`;

/** Has no row when the extension is not installed. Its setting exists only when its library is preloaded. */
const STATEMENTS_EXTENSION = `
  select namespace.nspname as schema,
    case
      when not exists (select from pg_catalog.pg_settings where name = 'pg_stat_statements.max') then 'notPreloaded'
      when has_schema_privilege(namespace.oid, 'usage') and has_function_privilege(procedure.oid, 'execute')
        and 'mean_exec_time' = any (procedure.proargnames) then 'available'
      else 'unreadable'
    end as status
  from pg_catalog.pg_extension extension
  join pg_catalog.pg_namespace namespace on namespace.oid = extension.extnamespace
  join pg_catalog.pg_proc procedure
    on procedure.pronamespace = namespace.oid and procedure.proname = 'pg_stat_statements'
  where extension.extname = 'pg_stat_statements'
  limit 1`;

/**
 * A static reference to a missing extension would fail the whole statement, so query_to_xml runs the count
 * dynamically. The argument `false` skips reading the statements' text.
 */
const SLOW_QUERY_COUNT = `
    select substring(query_to_xml(format(
      'select count(*) from %I.pg_stat_statements(false) where dbid = %s and mean_exec_time >= ${SLOW_QUERY_MEAN_MS}',
      schema, (select oid from pg_catalog.pg_database where datname = current_database())
    ), false, true, '')::text from '<count>([0-9]+)</count>')::int
    from statements_extension where status = 'available'`;

/** A role without pg_monitor sees no backend_type for other roles' sessions, but does see their database and role. */
const CONNECTION_COUNT = `
    select count(*)::int from pg_catalog.pg_stat_activity
    where coalesce(backend_type = 'client backend', datid is not null and usesysid is not null)`;

/**
 * Returns one row with every preset metric. It reads only catalogs and statistics and takes no table lock, so it
 * answers during a lock incident. Tables in schemas that match `systemSchemaPattern` are left out.
 */
export function buildPresetMetricsStatement(systemSchemaPattern: string): SqlStatement {
  return {
    query: `with largest_tables as (${LARGEST_TABLES}
), statements_extension as materialized (${STATEMENTS_EXTENSION}
)
select pg_database_size(current_database())::float8 as "databaseSizeBytes",
  (${CONNECTION_COUNT}
  ) as "connectionCount",
  current_setting('max_connections')::int as "maxConnectionCount",
  (select json_build_object('hit', coalesce(sum(heap_blks_hit), 0), 'read', coalesce(sum(heap_blks_read), 0))
    from pg_catalog.pg_statio_user_tables) as "heapBlocks",
  coalesce((select status from statements_extension), 'missing') as "slowQueriesStatus",
  (${SLOW_QUERY_COUNT}
  ) as "slowQueryCount",
  (select coalesce(json_agg(json_build_object('schema', schema, 'name', name, 'rowCount', row_count)
    order by page_count desc, row_count desc, schema, name), '[]') from largest_tables) as "largestTables"`,
    parameters: [systemSchemaPattern],
  };
}
