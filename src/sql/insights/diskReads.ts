import type { SqlStatement } from '../../types/sql';

/** Lists the tables with the most heap blocks read from outside the buffer cache. It takes no table lock. */
export function buildDiskReadsStatement(): SqlStatement {
  return {
    query: `select schemaname as schema, relname as name,
  heap_blks_read as read, heap_blks_hit as hit,
  heap_blks_read * current_setting('block_size')::numeric as "readBytes"
from pg_catalog.pg_statio_user_tables
where heap_blks_read > 0
order by heap_blks_read desc, 1, 2
limit 5`,
  };
}
