import { useMemo } from 'react';
import { Animated, View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import type { GridColumn } from '../../types/grid';
import type { SortDirection } from '../../types/tableView';
import { GridHeaderCell } from './GridHeaderCell';
import { getColumnFrame, type GridLayout } from './gridLayout';
import { listIndexes, type IndexRange } from './gridWindow';

export interface GridSort {
  columnIndex: number;
  direction: SortDirection;
}

interface GridHeaderProps {
  columns: GridColumn[];
  layout: GridLayout;
  columnWindow: IndexRange;
  scrollX: Animated.Value;
  sort?: GridSort | null;
  onHeaderPress?: (columnIndex: number) => void;
}

export function GridHeader({ columns, layout, columnWindow, scrollX, sort, onHeaderPress }: GridHeaderProps) {
  const styles = useStyles();
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);
  const { headerHeight, pinnedWidth, totalWidth } = layout;

  function renderCell(columnIndex: number, originX: number) {
    return (
      <GridHeaderCell
        key={columnIndex}
        column={columns[columnIndex]!}
        sortDirection={sort?.columnIndex === columnIndex ? sort.direction : null}
        onPress={onHeaderPress && (() => onHeaderPress(columnIndex))}
        {...getColumnFrame(layout, columnIndex, originX)}
      />
    );
  }

  return (
    <View style={[styles.header, { height: headerHeight }]}>
      {pinnedWidth > 0 && <View style={[styles.pinned, { width: pinnedWidth }]}>{renderCell(0, 0)}</View>}
      <View style={styles.clip}>
        <Animated.View
          style={[styles.strip, { width: totalWidth - pinnedWidth, transform: [{ translateX }] }]}
        >
          {listIndexes(columnWindow).map(columnIndex => renderCell(columnIndex, pinnedWidth))}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    backgroundColor: colors.raisedSurface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pinned: { borderRightWidth: 1, borderColor: colors.border },
  clip: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
}));
