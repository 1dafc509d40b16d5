import Papa from 'papaparse';
import { isNumericTypeName } from '../../sql/typeNames';
import type { CellText, GridCell, QueryResult } from '../../types/grid';
import { formatCount, formatPlural } from '../../utils/formatNumber';
import type { Runtime } from '../runtime';

// Some spreadsheets trim a cell before they look for a formula.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@])/;

function neutralizeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function formatCell({ text, isTruncated }: GridCell, isNumeric: boolean): CellText {
  if (text === null) {
    return null;
  }
  return (isNumeric ? text : neutralizeFormula(text)) + (isTruncated ? '…' : '');
}

/** As in PostgreSQL's COPY, NULL is an empty field and empty text is a quoted one. */
export function formatCsv({ columns, rows }: QueryResult): string {
  const numericFlags = columns.map(column => isNumericTypeName(column.typeName));
  const header = columns.map(column => neutralizeFormula(column.name));
  const records = rows.map(row => row.map((cell, index) => formatCell(cell, numericFlags[index] ?? false)));
  return Papa.unparse([header, ...records], { quotes: (value: unknown) => value === '' });
}

/** Returns a sentence for each way in which `result` holds less than the statement returned. */
export function listOmissions({ columns, rows, hasMoreRows, hasMoreColumns }: QueryResult): string[] {
  const truncatedCellCount = rows.reduce(
    (count, row) => count + row.filter(cell => cell.isTruncated).length,
    0,
  );
  return [
    hasMoreRows && `It has only the first ${formatCount(rows.length)} rows.`,
    hasMoreColumns && `It has only the first ${formatCount(columns.length)} columns.`,
    truncatedCellCount > 0 &&
      `It has only the start of ${formatPlural(truncatedCellCount, 'long value')}, marked with “…”.`,
  ].filter(sentence => sentence !== false);
}

export async function shareCsv(
  { services }: Runtime,
  connectionId: string,
  queryName: string,
  result: QueryResult,
): Promise<void> {
  const suffix = listOmissions(result).length > 0 ? ' (partial)' : '';
  const fileName = `${queryName.trim() || 'Query'}${suffix}.csv`;
  const uri = await services.files.writeTextFile({ connectionId, fileName }, formatCsv(result));
  await services.files.shareFile({ uri, mimeType: 'text/csv' });
}
