import { z } from 'zod';
import { parseResponse } from '../../networking/http';
import type { WrappedSql } from '../../sql/userSql/insertions';
import { getMaxCellLength, MAX_RESULT_COLUMNS, MAX_RESULT_ROWS } from '../../sql/userSql/resultEncoding';
import { NO_ROWS_COLUMN } from '../../sql/userSql/writeWrapper';
import type { CellText, QueryResult } from '../../types/grid';
import { createGridCell } from '../gridCells';

export interface QueryOutput {
  /** Null for a statement that returns no rows, such as an UPDATE without RETURNING. */
  result: QueryResult | null;
  /** The number of rows before the cap. Null for a read, which stops at the cap. */
  totalRowCount: number | null;
}

const encodedResponseSchema = z.tuple([
  z.object({
    names: z.array(z.string()),
    types: z.array(z.string()),
    rows: z.array(z.array(z.string().nullable())).nullable(),
    total_row_count: z.number().nullable(),
  }),
]);
const rawResponseSchema = z.array(z.record(z.string(), z.unknown()));

function createResult(names: string[], typeNames: string[], rows: CellText[][]): QueryResult {
  const maxLength = getMaxCellLength(rows.length);
  return {
    columns: names
      .slice(0, MAX_RESULT_COLUMNS)
      .map((name, index) => ({ name, typeName: typeNames[index] ?? 'text' })),
    rows: rows
      .slice(0, MAX_RESULT_ROWS)
      .map(row => row.slice(0, MAX_RESULT_COLUMNS).map(text => createGridCell(text, maxLength))),
    hasMoreRows: rows.length > MAX_RESULT_ROWS,
    hasMoreColumns: names.length > MAX_RESULT_COLUMNS,
  };
}

function formatRawValue(value: unknown): CellText {
  return value === null || typeof value === 'string' ? value : JSON.stringify(value, null, 2);
}

function decodeRawRows(responseRows: unknown[]): QueryResult | null {
  const rows = parseResponse(rawResponseSchema, responseRows);
  if (!rows[0] || NO_ROWS_COLUMN in rows[0]) {
    return null;
  }
  return createResult(
    Object.keys(rows[0]),
    [],
    rows.map(row => Object.values(row).map(formatRawValue)),
  );
}

export function decodeOutput({ resultFormat }: WrappedSql, responseRows: unknown[]): QueryOutput {
  if (resultFormat === 'encoded') {
    const [encoded] = parseResponse(encodedResponseSchema, responseRows);
    const result = createResult(encoded.names, encoded.types, encoded.rows ?? []);
    return { result, totalRowCount: encoded.total_row_count };
  }
  return { result: resultFormat === 'raw' ? decodeRawRows(responseRows) : null, totalRowCount: null };
}
