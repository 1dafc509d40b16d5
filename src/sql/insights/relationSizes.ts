import type { SqlStatement } from '../../types/sql';

/**
 * Lists the largest tables and materialized views, with partitions summed into their root. The size
 * functions lock each relation; without lock_timeout they would queue behind a migration.
 */
export function buildRelationSizesStatement(): SqlStatement {
  return {
    query: `set local lock_timeout = '2s';
with sizes as materialized (
  select coalesce(pg_catalog.pg_partition_root(c.oid), c.oid) as root_oid,
    coalesce(pg_catalog.pg_table_size(c.oid), 0) as table_bytes,
    coalesce(pg_catalog.pg_indexes_size(c.oid), 0) as index_bytes
  from pg_catalog.pg_class c join pg_catalog.pg_namespace n on n.oid = c.relnamespace
  where c.relkind in ('r', 'm') and c.relpersistence <> 't'
    and n.nspname not in ('pg_catalog', 'information_schema')
)
select n.nspname as schema, c.relname as name,
  sum(table_bytes) as "tableBytes", sum(index_bytes) as "indexBytes"
from sizes
  join pg_catalog.pg_class c on c.oid = root_oid
  join pg_catalog.pg_namespace n on n.oid = c.relnamespace
group by 1, 2
order by sum(table_bytes + index_bytes) desc, 1, 2
limit 10`,
  };
}
