import { MIN_TOUCH_SIZE, typography } from '../../theme/tokens';
import type { GridCell, GridColumn } from '../../types/grid';

export const CELL_PADDING = 12;
export const TYPE_FONT_SIZE = 11;
export const ICON_SIZE = 14;
export const ICON_GAP = 4;
export const ROW_HEIGHT = MIN_TOUCH_SIZE;
export const HEADER_HEIGHT = 52;

/** The scale at which AppText stops growing. */
const MAX_FONT_SCALE = 2;
const MIN_COLUMN_WIDTH = 56;
/** JetBrains Mono advances 0.6 em. */
const CELL_CHARACTER_WIDTH = 0.6 * typography.mono.fontSize;
const TYPE_CHARACTER_WIDTH = 0.6 * TYPE_FONT_SIZE;
/** A little above the mean advance of Poppins Medium at 13 points. */
const NAME_CHARACTER_WIDTH = 8;
/** The length of a uuid, so that keys and timestamps show in full. */
const MAX_CHARACTER_COUNT = 36;
/** Text this long is read in the cell sheet anyway, so its column leaves room for others. */
const LONG_TEXT_LENGTH = 60;
const LONG_TEXT_CHARACTER_COUNT = 24;
const MAX_COLUMN_WIDTH_RATIO = 0.85;
const MAX_PINNED_WIDTH_RATIO = 0.4;
/** Absorbs rounding to device pixels, which would otherwise replace the last characters with an ellipsis. */
const ROUNDING_ALLOWANCE = 2;
/** CJK, Hangul and full-width forms. An emoji already counts twice, as a surrogate pair. */
const WIDE_CHARACTER_PATTERN = /[\u1100-\u115f\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]/g;
/** The length of the longest placeholder, "empty". */
const PLACEHOLDER_LENGTH = 5;

export interface GridLayout {
  rowHeight: number;
  headerHeight: number;
  /** The left edge of each column, followed by the right edge of the last one. */
  columnEdges: number[];
  totalWidth: number;
  /** The width of the first column if it stays in view during horizontal scrolling, otherwise 0. */
  pinnedWidth: number;
}

interface GridLayoutOptions {
  viewportWidth: number;
  fontScale: number;
  isSortable: boolean;
}

function countCharacterCells(text: string): number {
  const prefix = text.slice(0, MAX_CHARACTER_COUNT);
  return prefix.length + (prefix.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

function findLongestText(rows: GridCell[][], columnIndex: number): string {
  let longestText = '';
  for (let rowIndex = 0; rowIndex < rows.length && longestText.length < LONG_TEXT_LENGTH; rowIndex += 1) {
    const text = rows[rowIndex]![columnIndex]?.text;
    if (text && text.length > longestText.length) {
      longestText = text;
    }
  }
  return longestText;
}

function measureColumn(column: GridColumn, longestText: string, options: GridLayoutOptions): number {
  const iconCount = [column.isPrimaryKey, column.isForeignKey, options.isSortable].filter(Boolean).length;
  const nameWidth = countCharacterCells(column.name) * NAME_CHARACTER_WIDTH;
  const typeWidth = countCharacterCells(column.typeName ?? '') * TYPE_CHARACTER_WIDTH;
  const characterCount = Math.max(PLACEHOLDER_LENGTH, countCharacterCells(longestText));
  const maxCharacterCount =
    longestText.length < LONG_TEXT_LENGTH ? MAX_CHARACTER_COUNT : LONG_TEXT_CHARACTER_COUNT;
  const contentWidth = Math.max(
    nameWidth + iconCount * (ICON_SIZE + ICON_GAP),
    typeWidth,
    Math.min(maxCharacterCount, characterCount) * CELL_CHARACTER_WIDTH,
  );
  const width = contentWidth * options.fontScale + 2 * CELL_PADDING + ROUNDING_ALLOWANCE;
  return Math.ceil(
    Math.max(MIN_COLUMN_WIDTH, Math.min(width, options.viewportWidth * MAX_COLUMN_WIDTH_RATIO)),
  );
}

/** Sizes each column to its content. Columns that leave spare width share it. */
export function computeGridLayout(
  columns: GridColumn[],
  rows: GridCell[][],
  options: GridLayoutOptions,
): GridLayout {
  const { viewportWidth } = options;
  const fontScale = Math.min(options.fontScale, MAX_FONT_SCALE);
  const widths = columns.map((column, index) =>
    measureColumn(column, findLongestText(rows, index), { ...options, fontScale }),
  );
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  const extraWidth = Math.max(0, viewportWidth - totalWidth) / widths.length;
  const columnEdges = [0];
  widths.forEach((width, index) => columnEdges.push(columnEdges[index]! + width + extraWidth));
  const isPinned = totalWidth > viewportWidth && widths[0]! <= viewportWidth * MAX_PINNED_WIDTH_RATIO;
  return {
    rowHeight: Math.ceil(Math.max(ROW_HEIGHT, 20 * fontScale + 16)),
    headerHeight: Math.ceil(Math.max(HEADER_HEIGHT, 36 * fontScale + 12)),
    columnEdges,
    totalWidth: Math.max(totalWidth, viewportWidth),
    pinnedWidth: isPinned ? widths[0]! : 0,
  };
}

/** Returns the position of a column inside a view whose left edge is at the grid offset `originX`. */
export function getColumnFrame({ columnEdges }: GridLayout, columnIndex: number, originX: number) {
  const left = columnEdges[columnIndex]!;
  return { left: left - originX, width: columnEdges[columnIndex + 1]! - left };
}

/** A numeric key is a name, not a quantity, so it is not aligned for comparison. */
export function isRightAligned(column: GridColumn): boolean {
  return column.isNumeric && !column.isPrimaryKey && !column.isForeignKey;
}
