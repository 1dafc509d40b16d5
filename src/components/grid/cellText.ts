import type { GridCell, GridColumn } from '../../types/grid';

/** More than the widest column shows. Laying out the rest would only cost time. */
const MAX_DISPLAY_LENGTH = 120;

interface CellDisplay {
  text: string;
  /** True when `text` describes the value and is not the value itself. */
  isPlaceholder: boolean;
}

export function getCellDisplay({ text }: GridCell): CellDisplay {
  if (text === null) {
    return { text: 'NULL', isPlaceholder: true };
  }
  if (text.trim() === '') {
    return { text: text === '' ? 'empty' : 'blank', isPlaceholder: true };
  }
  const singleLine = text
    .slice(0, MAX_DISPLAY_LENGTH)
    .replace(/\r\n|[\r\n]/g, '¶')
    .replace(/\t/g, ' ');
  return { text: singleLine, isPlaceholder: false };
}

export function getSpokenValue({ text, isTruncated }: GridCell): string {
  if (text === null) {
    return 'no value (NULL)';
  }
  if (text.trim() === '') {
    return text === '' ? 'empty text' : 'blank text';
  }
  const isShortened = isTruncated || text.length > MAX_DISPLAY_LENGTH;
  return isShortened ? `${text.slice(0, MAX_DISPLAY_LENGTH)}, shortened` : text;
}

export function getCellLabel(cell: GridCell, column: GridColumn, rowIndex: number): string {
  return `${column.name}, row ${rowIndex + 1}: ${getSpokenValue(cell)}`;
}
