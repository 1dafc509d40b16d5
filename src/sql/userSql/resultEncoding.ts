export const MAX_RESULT_ROWS = 1000;
export const MAX_RESULT_COLUMNS = 200;
/** Compiling the encoding of 200 columns takes longer than running it. */
export const DISABLE_JIT_SQL = 'set local jit = off;';

const SHORT_RESULT_ROWS = 10;
const SHORT_RESULT_CELL_LENGTH = 100_000;
const CELL_LENGTH = 2000;

/** The number of characters that a cell keeps in a result of `rowCount` rows. */
export function getMaxCellLength(rowCount: number): number {
  return rowCount <= SHORT_RESULT_ROWS ? SHORT_RESULT_CELL_LENGTH : CELL_LENGTH;
}

function listColumns(formatColumn: (alias: string) => string): string {
  return Array.from({ length: MAX_RESULT_COLUMNS }, (_, index) => formatColumn(`c${index + 1}`)).join(',');
}

/**
 * Continues a WITH list that defines `rowlight_capped`, and selects one row with its column names, their types and
 * its cells as exact text. Each cell holds one character more than is kept, which shows that it was truncated.
 * The padding lets the columns be renamed by index without knowing their count.
 */
export function buildResultEncoding(totalRowCountSql: string): string {
  const aliases = listColumns(alias => alias);
  return `,
rowlight_null_row as (
  select empty.* from (select) one left join (select * from rowlight_capped limit 0) empty on true),
rowlight_header as materialized (
  select array(select json_object_keys(to_json(null_row.*))) as names,
    (select case when count(*) <= ${SHORT_RESULT_ROWS} then ${SHORT_RESULT_CELL_LENGTH + 1} else ${
    CELL_LENGTH + 1
  } end
      from rowlight_capped) as length
  from rowlight_null_row null_row),
rowlight_padding as not materialized (select ${listColumns(() => 'null')})
select h.names,
  (select (array[${listColumns(alias => `pg_typeof(t.${alias})`)}]::text[])[:cardinality(h.names)]
    from (rowlight_null_row cross join rowlight_padding) t (${aliases})) as types,
  (select json_agg((array[${listColumns(alias => `left(t.${alias}::text,h.length)`)}])[:cardinality(h.names)])
    from (rowlight_capped cross join rowlight_padding) t (${aliases})) as rows,
  ${totalRowCountSql} as total_row_count
from rowlight_header h`;
}
