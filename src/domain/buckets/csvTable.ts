import { parse } from 'papaparse';
import type { GridCell, GridColumn } from '../../types/grid';

/** In order of preference. */
const DELIMITERS = [',', ';', '\t', '|'];
/** Excel reads such a first line as the file's delimiter. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?\n/i;
const SAMPLE_ROW_COUNT = 50;
const MAX_TITLE_ROW_COUNT = 10;
const NUMBER_PATTERN = /^\s*([-+]?\d[\d.,]*)?\s*$/;

export const MAX_CSV_COLUMN_COUNT = 200;

export interface CsvTable {
  /** The text of the rows above the header. */
  titleLines: string[];
  columns: GridColumn[];
  /** A row may have fewer cells than there are columns. */
  rows: GridCell[][];
  hasMoreColumns: boolean;
  /** True when a quote is not closed properly, so that cells may have run together. */
  hasInvalidQuotes: boolean;
}

/** Returns the most frequent row width, the widest on a tie, and the number of rows that have it. */
function findCommonWidth(widths: number[]): { width: number; rowCount: number } {
  const rowCountsByWidth = new Map<number, number>();
  widths.forEach(width => rowCountsByWidth.set(width, (rowCountsByWidth.get(width) ?? 0) + 1));
  const candidates = [...rowCountsByWidth].map(([width, rowCount]) => ({ width, rowCount }));
  candidates.sort((left, right) => right.rowCount - left.rowCount || right.width - left.width);
  return candidates[0] ?? { width: 0, rowCount: 0 };
}

/** Picks the delimiter that splits the most rows evenly. Papa Parse's own guess fails under a title row. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parse<string[]>(text, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT }).data;
    const filledRows = rows.filter(row => row.some(isFilled));
    const splitWidths = filledRows.map(row => row.length).filter(width => width > 1);
    // In a file of one column, a few values may happen to contain the character.
    const isPlausible = splitWidths.length * 3 > filledRows.length;
    return { delimiter, ...findCommonWidth(isPlausible ? splitWidths : []) };
  });
  candidates.sort((left, right) => right.rowCount - left.rowCount || right.width - left.width);
  const delimiter = candidates[0]?.delimiter ?? ',';
  // In `a, "b, c"`, the quotes are recognised only if the space belongs to the delimiter.
  const isAlwaysSpaced = text.split(delimiter).length === text.split(`${delimiter} `).length;
  return isAlwaysSpaced ? `${delimiter} ` : delimiter;
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Spreadsheets pad rows with empty cells, which do not count. */
function getFilledWidth(row: string[]): number {
  let width = row.length;
  while (row[width - 1] === '') {
    width -= 1;
  }
  return width;
}

/** A title row is much narrower than the table: a heading, or a label with its value. */
function countTitleRows(rows: string[][]): number {
  const widths = rows.slice(0, SAMPLE_ROW_COUNT).map(getFilledWidth);
  const tableWidth = findCommonWidth(widths.filter(width => width > 1)).width;
  const headerIndex = widths.findIndex(width => width >= tableWidth || width > Math.max(2, tableWidth / 2));
  return headerIndex > MAX_TITLE_ROW_COUNT ? 0 : Math.max(headerIndex, 0);
}

function createColumns(header: string[], rows: string[][], columnCount: number): GridColumn[] {
  return Array.from({ length: columnCount }, (_, columnIndex) => ({
    name: header[columnIndex]?.trim() || `Column ${columnIndex + 1}`,
    isNumeric: rows.slice(0, SAMPLE_ROW_COUNT).every(row => NUMBER_PATTERN.test(row[columnIndex] ?? '')),
  }));
}

/** `text` has "\n" line ends. When `isPartial`, its last row is incomplete and is left out. */
export function parseCsvTable(text: string, isPartial: boolean): CsvTable {
  const content = text.replace(DELIMITER_DECLARATION, '');
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(content);
  const { data, errors } = parse<string[]>(content, { delimiter, newline: '\n' });
  const completeRows = isPartial ? data.slice(0, -1) : data;
  const filledRows = completeRows.filter(row => row.some(isFilled));

  const titleRows = filledRows.slice(0, countTitleRows(filledRows));
  const [header = [], ...rows] = filledRows.slice(titleRows.length);
  const tableWidth = rows.reduce(
    (width, row) => Math.max(width, getFilledWidth(row)),
    getFilledWidth(header),
  );
  const columnCount = Math.min(tableWidth, MAX_CSV_COLUMN_COUNT);
  return {
    titleLines: titleRows.map(row => row.slice(0, getFilledWidth(row)).join(delimiter)),
    columns: createColumns(header, rows, columnCount),
    rows: rows.map(row => row.slice(0, columnCount).map(cell => ({ text: cell, isTruncated: false }))),
    hasMoreColumns: tableWidth > columnCount,
    // The size limit can cut through a quoted cell, which then lacks its closing quote.
    hasInvalidQuotes: errors.some(
      ({ code }) => code === 'InvalidQuotes' || (code === 'MissingQuotes' && !isPartial),
    ),
  };
}
