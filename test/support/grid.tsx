import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Dimensions } from 'react-native';

import { DataGrid } from '../../src/components/grid/DataGrid';
import { computeGridLayout } from '../../src/components/grid/gridLayout';
import type { GridCell, GridColumn } from '../../src/types/grid';

const VIEWPORT = { width: 390, height: 600 };

export function createGridData(rowCount: number, columnCount: number, padding = '') {
  const columns = Array.from(
    { length: columnCount },
    (_, index): GridColumn => ({ name: `c${index}`, isNumeric: false }),
  );
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    columns.map(({ name }): GridCell => ({ text: `${padding}${name}/${rowIndex}`, isTruncated: false })),
  );
  return { columns, rows };
}

export async function renderGrid(props: ComponentProps<typeof DataGrid>): Promise<void> {
  // React Native's Jest preset reports a font scale of 2.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await render(<DataGrid {...props} />);
  await fireEvent(screen.getByTestId('grid'), 'layout', { nativeEvent: { layout: VIEWPORT } });
}

export async function scrollGrid({ x = 0, y = 0 }): Promise<void> {
  await fireEvent.scroll(screen.getByTestId('grid-columns'), { nativeEvent: { contentOffset: { x, y: 0 } } });
  await fireEvent.scroll(screen.getByTestId('grid-rows'), { nativeEvent: { contentOffset: { x: 0, y } } });
}

export function countMountedCells(): number {
  return screen.getAllByLabelText(/, row \d+: /).length;
}

/** Counts the cells that intersect the viewport. */
export function countVisibleCells(
  { columns, rows }: ReturnType<typeof createGridData>,
  { x = 0, y = 0 },
): number {
  const options = { viewportWidth: VIEWPORT.width, fontScale: 1, isSortable: false };
  const { columnEdges, pinnedWidth, rowHeight, headerHeight } = computeGridLayout(columns, rows, options);
  const visibleColumns = columns.filter(
    (_, index) =>
      (index === 0 && pinnedWidth > 0) ||
      (columnEdges[index + 1]! > x + pinnedWidth && columnEdges[index]! < x + VIEWPORT.width),
  );
  const rowCount = Math.ceil((y + VIEWPORT.height - headerHeight) / rowHeight) - Math.floor(y / rowHeight);
  return visibleColumns.length * rowCount;
}
