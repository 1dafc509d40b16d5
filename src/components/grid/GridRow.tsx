import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import type { GridCell, GridColumn } from '../../types/grid';
import { GridCellView, type CellHandlers } from './GridCellView';
import { getColumnFrame, type GridLayout } from './gridLayout';
import { listIndexes } from './gridWindow';

interface GridRowProps extends CellHandlers {
  cells: GridCell[];
  columns: GridColumn[];
  layout: GridLayout;
  rowIndex: number;
  /** The mounted columns, as two numbers so that an equal range does not render the row again. */
  columnStart: number;
  columnEnd: number;
  /** The grid offset of the left edge of the row's parent. */
  originX: number;
  isLinkCell?: (rowIndex: number, columnIndex: number) => boolean;
}

function GridRowContent({
  cells,
  columns,
  layout,
  rowIndex,
  columnStart,
  columnEnd,
  originX,
  isLinkCell,
  ...handlers
}: GridRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { top: rowIndex * layout.rowHeight, height: layout.rowHeight }]}>
      {listIndexes({ start: columnStart, end: Math.min(columnEnd, cells.length) }).map(columnIndex => (
        <GridCellView
          key={columnIndex}
          cell={cells[columnIndex]!}
          column={columns[columnIndex]!}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          isLink={isLinkCell?.(rowIndex, columnIndex) ?? false}
          {...getColumnFrame(layout, columnIndex, originX)}
          {...handlers}
        />
      ))}
    </View>
  );
}

export const GridRow = memo(GridRowContent);

const useStyles = createThemedStyles(colors => ({
  row: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderColor: colors.border },
}));
