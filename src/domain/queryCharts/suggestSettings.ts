import type { ChartSettings } from '../../store/records/queryCharts';
import type { ChartColumn } from './chartColumns';
import { readXAxis } from './xAxis';

const MAX_BAR_COUNT = 31;
const KEY_NAME_PATTERN = /^id$|_id$|[a-z]Id$/;

export type ChartAxes = Pick<ChartSettings, 'kind' | 'xColumn' | 'yColumn'>;

/** Prefers real numbers to digits in text, and measures to keys. */
function rankAsY(column: ChartColumn): number {
  return (KEY_NAME_PATTERN.test(column.name) ? 2 : 0) + (column.xKind === 'number' ? 0 : 1);
}

function suggestXColumn(columns: ChartColumn[]): ChartColumn | undefined {
  const numberColumns = columns.filter(column => column.hasNumbers);
  const candidates = columns.filter(column => numberColumns.length > 1 || !column.hasNumbers);
  const timeColumn = candidates.find(column => column.xKind === 'time');
  const categoryColumns = candidates.filter(column => column.xKind === 'category');
  const namedColumn = categoryColumns.find(column => !KEY_NAME_PATTERN.test(column.name));
  return timeColumn ?? namedColumn ?? categoryColumns[0] ?? candidates[0];
}

function suggestKind(xColumn: ChartColumn | undefined, rowCount: number): ChartSettings['kind'] {
  const { xKind, bucket } = readXAxis(xColumn, rowCount);
  if (xKind === 'category' || (bucket && rowCount <= MAX_BAR_COUNT)) {
    return 'bar';
  }
  return rowCount === 1 ? 'number' : 'line';
}

/** Returns null when no column holds numbers. */
export function suggestAxes(columns: ChartColumn[]): ChartAxes | null {
  const rowCount = columns[0]?.texts.length ?? 0;
  // One row of numbers is a set of totals, none of which is an axis.
  const isRowOfTotals = rowCount === 1 && columns.every(column => column.hasNumbers);
  const xColumn = isRowOfTotals ? undefined : suggestXColumn(columns);
  const [yColumn] = columns
    .filter(column => column.hasNumbers && column !== xColumn)
    .sort((left, right) => rankAsY(left) - rankAsY(right));
  if (!yColumn) {
    return null;
  }
  return { kind: suggestKind(xColumn, rowCount), xColumn: xColumn?.name ?? null, yColumn: yColumn.name };
}

/** Keeps the columns of `axes` that `columns` still has, and suggests replacements for the others. */
export function repairAxes(axes: ChartAxes, columns: ChartColumn[]): ChartAxes | null {
  const suggestion = suggestAxes(columns);
  if (!suggestion) {
    return null;
  }
  const hasX = axes.xColumn === null || columns.some(column => column.name === axes.xColumn);
  const hasY = columns.some(column => column.name === axes.yColumn && column.hasNumbers);
  return {
    kind: axes.kind,
    xColumn: hasX ? axes.xColumn : suggestion.xColumn,
    yColumn: hasY ? axes.yColumn : suggestion.yColumn,
  };
}
