import { z } from 'zod';
import { relationDetailsSchema, type RelationName } from './catalog';
import { filterSchema, type Filter } from './filter';
import type { GridCell } from './grid';

export const tableViewSchema = z.object({
  sortColumn: z.string().nullable(),
  sortDir: z.enum(['asc', 'desc']),
  filters: z.array(filterSchema),
  /** Zero-based. */
  page: z.number().int().nonnegative(),
});

export const tablePageSchema = z.object({
  relation: relationDetailsSchema,
  view: tableViewSchema,
  /** Cells are in the order of `relation.columns`. */
  rows: z.array(z.array(z.object({ text: z.string().nullable(), isTruncated: z.boolean() }))),
  durationMs: z.number(),
});

export type TableView = z.infer<typeof tableViewSchema>;
export type SortDirection = TableView['sortDir'];
export type TablePage = z.infer<typeof tablePageSchema>;

export interface RowTotal {
  count: number;
  precision: 'exact' | 'estimate' | 'lowerBound';
}

export type RecordLocator =
  /** Equality filters on the columns of a unique key. */
  | { kind: 'key'; filters: Filter[] }
  /** For a relation without a key: the row's index in a page. */
  | { kind: 'position'; view: TableView; rowIndex: number };

/** Everything that Record Detail needs to open one row. */
export interface RecordReference {
  relationName: RelationName;
  locator: RecordLocator;
  /** The record's name in the breadcrumb. */
  label: string;
  /** The row as the grid showed it. Absent when the record is reached through a foreign key. */
  gridRow?: { columnNames: string[]; cells: GridCell[] };
}
