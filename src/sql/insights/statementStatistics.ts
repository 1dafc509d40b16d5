import type { SqlStatement } from '../../types/sql';
import { quoteQualifiedName } from '../quoting';

export const STATEMENT_LIMIT = 10;
const MAX_QUERY_LENGTH = 100_000;

/** Returns no row when the extension is not installed. */
export function buildExtensionSchemaStatement(): SqlStatement {
  return {
    query: `select n.nspname as schema
from pg_catalog.pg_extension e join pg_catalog.pg_namespace n on n.oid = e.extnamespace
where e.extname = 'pg_stat_statements'`,
  };
}

/** Lists the union of this database's top statements by mean time and by total time. */
export function buildStatementStatisticsStatement(extensionSchema: string): SqlStatement {
  return {
    query: `with ranked as (
  select *,
    row_number() over (order by mean_exec_time desc) as mean_rank,
    row_number() over (order by total_exec_time desc) as total_rank
  from ${quoteQualifiedName(extensionSchema, 'pg_stat_statements')}
  where dbid = (select oid from pg_catalog.pg_database where datname = current_database()) and calls > 0
)
select mean_rank as id,
  left(coalesce(query, ''), ${MAX_QUERY_LENGTH}) as query,
  length(coalesce(query, '')) > ${MAX_QUERY_LENGTH} as "isQueryTruncated",
  pg_catalog.pg_get_userbyid(userid) as role,
  calls as "callCount",
  rows as "rowCount",
  mean_exec_time as "meanTimeMs",
  max_exec_time as "maxTimeMs",
  total_exec_time as "totalTimeMs",
  (select sum(total_exec_time) from ranked) as "databaseTimeMs"
from ranked
where mean_rank <= ${STATEMENT_LIMIT} or total_rank <= ${STATEMENT_LIMIT}`,
  };
}
