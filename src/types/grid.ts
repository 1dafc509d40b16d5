/** PostgreSQL's exact text for a value, or null for SQL NULL. */
export type CellText = string | null;

export interface GridColumn {
  name: string;
  /** A PostgreSQL type name, shown under the column name. */
  typeName?: string;
  isNumeric: boolean;
  isPrimaryKey?: boolean;
  isForeignKey?: boolean;
}

export interface GridCell {
  text: CellText;
  /** True when `text` is only a prefix of the value. */
  isTruncated: boolean;
}

interface QueryResultColumn {
  name: string;
  /** As printed by pg_typeof, such as "timestamp with time zone". */
  typeName: string;
}

/** The result of the last statement of the user's SQL. Cells are addressed by column index. */
export interface QueryResult {
  columns: QueryResultColumn[];
  rows: GridCell[][];
  /** True when the statement returned more rows than `rows` holds. */
  hasMoreRows: boolean;
  /** True when the statement returned more columns than `columns` holds. */
  hasMoreColumns: boolean;
}
