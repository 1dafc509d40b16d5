import type { GridLayout } from './gridLayout';

/** From `start` up to, but not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

export interface RowPosition {
  firstVisibleIndex: number;
  isScrollingUp: boolean;
}

/** The share of the off-screen rows that lies in the direction of scrolling. */
const LEADING_OVERSCAN_RATIO = 0.75;

export function listIndexes({ start, end }: IndexRange): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** Returns the rows to mount: twice as many as fit in `viewportHeight`. */
export function computeRowWindow(
  { rowHeight }: GridLayout,
  rowCount: number,
  viewportHeight: number,
  { firstVisibleIndex, isScrollingUp }: RowPosition,
): IndexRange {
  const visibleCount = Math.max(2, Math.ceil(viewportHeight / rowHeight));
  const leadingCount = Math.ceil(visibleCount * LEADING_OVERSCAN_RATIO);
  const countAbove = isScrollingUp ? Math.min(leadingCount, visibleCount - 1) : visibleCount - leadingCount;
  const start = Math.max(0, Math.min(firstVisibleIndex - countAbove, rowCount - 2 * visibleCount));
  return { start, end: Math.min(rowCount, start + 2 * visibleCount) };
}

/** Returns the scrolling columns to mount: the visible ones and one more on each side. */
export function computeColumnWindow(
  { columnEdges, totalWidth, pinnedWidth }: GridLayout,
  viewportWidth: number,
  scrollX: number,
): IndexRange {
  const columnCount = columnEdges.length - 1;
  const offset = Math.max(0, Math.min(scrollX, totalWidth - viewportWidth));
  const pinnedCount = pinnedWidth > 0 ? 1 : 0;
  const firstVisibleIndex = columnEdges.filter(edge => edge <= offset + pinnedWidth).length - 1;
  const visibleEnd = columnEdges.filter(edge => edge < offset + viewportWidth).length;
  return { start: Math.max(pinnedCount, firstVisibleIndex - 1), end: Math.min(columnCount, visibleEnd + 1) };
}
