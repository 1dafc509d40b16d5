import { z } from 'zod';
import {
  buildPageStatement,
  buildRecordStatement,
  getCellLimits,
  MAX_GRID_CELL_LENGTH,
  MAX_RECORD_CELL_LENGTH,
} from '../../sql/tables/rowsSql';
import type { RelationDetails } from '../../types/catalog';
import type { CellText, GridCell } from '../../types/grid';
import type { RecordLocator, TablePage, TableView } from '../../types/tableView';
import { readRows } from '../connections/readRows';
import { createGridCell } from '../gridCells';
import type { Runtime } from '../runtime';

const cellsResponseSchema = z.tuple([z.object({ rows: z.array(z.array(z.string().nullable())) })]);

function createRows(relation: RelationDetails, rows: CellText[][], maxLength: number): GridCell[][] {
  const limits = getCellLimits(relation, maxLength);
  return rows.map(row => row.map((text, index) => createGridCell(text, limits[index] ?? null)));
}

export async function fetchPage(
  runtime: Runtime,
  connectionId: string,
  relation: RelationDetails,
  view: TableView,
  signal?: AbortSignal,
): Promise<TablePage> {
  const startedAt = Date.now();
  const statement = buildPageStatement(relation, view);
  const [{ rows }] = await readRows(runtime, connectionId, statement, cellsResponseSchema, signal);
  return {
    relation,
    view,
    rows: createRows(relation, rows, MAX_GRID_CELL_LENGTH),
    durationMs: Date.now() - startedAt,
  };
}

/** Resolves with null when `locator` selects no row. */
export async function fetchRecord(
  runtime: Runtime,
  connectionId: string,
  relation: RelationDetails,
  locator: RecordLocator,
  signal?: AbortSignal,
): Promise<GridCell[] | null> {
  const statement = buildRecordStatement(relation, locator);
  const [{ rows }] = await readRows(runtime, connectionId, statement, cellsResponseSchema, signal);
  return createRows(relation, rows, MAX_RECORD_CELL_LENGTH)[0] ?? null;
}

/** Returns whether `cells` can be the row that the grid showed, with its truncated values, as `gridCells`. */
export function matchesGridRow(cells: GridCell[], gridCells: GridCell[]): boolean {
  return gridCells.every(({ text, isTruncated }, index) => {
    const loadedText = cells[index]?.text;
    return isTruncated && text !== null ? loadedText?.startsWith(text) : loadedText === text;
  });
}
