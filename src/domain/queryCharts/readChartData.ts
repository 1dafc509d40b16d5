import type { ChartData } from '../../store/records/chartResults';
import type { ChartSettings } from '../../store/records/queryCharts';
import type { SeriesPoint } from '../../types/chart';
import { parseFiniteNumber, parseTime } from './cellValues';
import type { ChartColumn } from './chartColumns';
import { readXAxis, type XAxis } from './xAxis';

/** A query result, column by column. */
export interface ChartSource {
  columns: ChartColumn[];
  hasMoreRows: boolean;
}

/** `problem` is user text that says what to fix. */
export type ChartReading = { data: ChartData; problem: null } | { data: null; problem: string };

function describeRowCount(rowCount: number): string {
  return rowCount === 1 ? '1 row was' : `${rowCount} rows were`;
}

function addValues(left: number | null, right: number | null): number | null {
  return left === null || right === null ? left ?? right : left + right;
}

function readSeries(axis: XAxis, yColumn: ChartColumn, xName: string) {
  const pointsByX = new Map<number, SeriesPoint>();
  let omittedCount = 0;
  let nonFiniteCount = 0;
  axis.positions.forEach((position, rowIndex) => {
    const text = yColumn.texts[rowIndex] ?? null;
    const y = parseFiniteNumber(text);
    if (position === null) {
      omittedCount += 1;
      return;
    }
    nonFiniteCount += y === null && text !== null ? 1 : 0;
    pointsByX.set(position.x, { ...position, y: addValues(pointsByX.get(position.x)?.y ?? null, y) });
  });

  const notes: string[] = [];
  if (omittedCount > 0) {
    notes.push(`${describeRowCount(omittedCount)} left out: “${xName}” is NULL or out of range.`);
  }
  if (nonFiniteCount > 0) {
    notes.push(`${describeRowCount(nonFiniteCount)} not drawn: “${yColumn.name}” is NaN or infinite.`);
  }
  if (pointsByX.size + omittedCount < axis.positions.length) {
    notes.push(`Rows with the same “${xName}” are added together.`);
  }
  const points = [...pointsByX.values()]
    .map(point => (Number.isFinite(point.y) ? point : { ...point, y: null }))
    .sort((left, right) => left.x - right.x);
  return { xKind: axis.xKind, bucket: axis.bucket, isWallClock: axis.isWallClock, points, notes };
}

function findLatestRowIndex(timeColumn: ChartColumn): number {
  const times = timeColumn.texts.map(parseTime).map(time => time?.instant ?? time?.wallClock ?? -Infinity);
  return times.indexOf(Math.max(...times));
}

function readSingleValue(columns: ChartColumn[], yColumn: ChartColumn) {
  const rowCount = yColumn.texts.length;
  const timeColumn = columns.find(column => column.xKind === 'time');
  const text = yColumn.texts[timeColumn ? findLatestRowIndex(timeColumn) : 0] ?? null;
  const y = parseFiniteNumber(text);

  const notes: string[] = [];
  if (rowCount > 1) {
    notes.push(
      timeColumn ? `This is the row with the latest “${timeColumn.name}”.` : 'This is the first row.',
    );
  }
  if (rowCount > 0 && y === null) {
    notes.push(`“${yColumn.name}” is ${text ?? 'NULL'}.`);
  }
  return { xKind: 'number' as const, isWallClock: false, points: [{ x: 0, y }], notes };
}

function reportMissingColumn(name: string): ChartReading {
  return { data: null, problem: `The query no longer returns “${name}”. Edit the chart to pick a column.` };
}

export function readChartData(
  { columns, hasMoreRows }: ChartSource,
  settings: Pick<ChartSettings, 'kind' | 'xColumn' | 'yColumn'>,
): ChartReading {
  const xName = settings.kind === 'number' ? null : settings.xColumn;
  const xColumn = columns.find(column => column.name === xName);
  const yColumn = columns.find(column => column.name === settings.yColumn);
  if (!yColumn) {
    return reportMissingColumn(settings.yColumn);
  }
  if (xName !== null && !xColumn) {
    return reportMissingColumn(xName);
  }
  if (!yColumn.hasNumbers && yColumn.texts.some(text => text !== null)) {
    return {
      data: null,
      problem: `“${yColumn.name}” does not hold numbers. Edit the chart to pick a column.`,
    };
  }

  const rowCount = yColumn.texts.length;
  const data =
    settings.kind === 'number'
      ? readSingleValue(columns, yColumn)
      : readSeries(readXAxis(xColumn, rowCount), yColumn, xName ?? '');
  if (rowCount === 0) {
    data.notes.push('The query returned no rows.');
  }
  return { data: { ...data, isTruncated: hasMoreRows }, problem: null };
}
