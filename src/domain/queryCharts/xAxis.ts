import type { ChartData } from '../../store/records/chartResults';
import type { SeriesPoint } from '../../types/chart';
import type { CellText } from '../../types/grid';
import { parseFiniteNumber, parseTime } from './cellValues';
import type { ChartColumn } from './chartColumns';
import { detectTimeAxis } from './timeAxis';

const MAX_LABEL_LENGTH = 60;

export interface XAxis extends Pick<ChartData, 'xKind' | 'bucket' | 'isWallClock'> {
  /** One per row. Null for a row that has no position on the axis. */
  positions: (Omit<SeriesPoint, 'y'> | null)[];
}

function createCategoryLabel(text: CellText): string {
  if (text === null || text.trim() === '') {
    return text === null ? '(null)' : '(empty)';
  }
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + (characters.length > MAX_LABEL_LENGTH ? '…' : '');
}

function readCategoryAxis({ texts }: ChartColumn): XAxis {
  const indexByText = new Map([...new Set(texts)].map((text, index) => [text, index]));
  const positions = texts.map(text => ({ x: indexByText.get(text)!, label: createCategoryLabel(text) }));
  return { xKind: 'category', isWallClock: false, positions };
}

function readNumberAxis(xs: (number | null)[]): XAxis {
  return { xKind: 'number', isWallClock: false, positions: xs.map(x => (x === null ? null : { x })) };
}

function readTimeAxis({ name, texts }: ChartColumn): XAxis {
  const times = texts.map(parseTime);
  const { bucket, isWallClock, getX } = detectTimeAxis(
    times.filter(time => time !== null),
    name,
  );
  return { xKind: 'time', bucket, isWallClock, positions: times.map(time => time && { x: getX(time) }) };
}

/** Without `column`, the rows are numbered from 1. */
export function readXAxis(column: ChartColumn | undefined, rowCount: number): XAxis {
  switch (column?.xKind) {
    case undefined:
      return readNumberAxis(Array.from({ length: rowCount }, (_, index) => index + 1));
    case 'number':
      return readNumberAxis(column.texts.map(parseFiniteNumber));
    case 'time':
      return readTimeAxis(column);
    case 'category':
      return readCategoryAxis(column);
  }
}
