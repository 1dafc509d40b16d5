import { useEffect, useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import type { GridCell, GridColumn } from '../../types/grid';
import type { CellHandlers } from './GridCellView';
import { GridHeader, type GridSort } from './GridHeader';
import { computeGridLayout } from './gridLayout';
import { GridRow } from './GridRow';
import { GridScrollThumb } from './GridScrollThumb';
import { listIndexes, type IndexRange } from './gridWindow';
import { useGridWindow } from './useGridWindow';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface DataGridProps extends CellHandlers, Pick<ScrollViewProps, 'refreshControl'> {
  columns: GridColumn[];
  rows: GridCell[][];
  sort?: GridSort | null;
  onHeaderPress?: (columnIndex: number) => void;
  isLinkCell?: (rowIndex: number, columnIndex: number) => boolean;
  /** Shown below the header when `rows` is empty. */
  emptyContent?: ReactNode;
  /** A change scrolls back to the first row and keeps the horizontal position. */
  scrollResetKey?: string | number;
}

/**
 * Fills its parent, which needs a bounded height, and mounts only the cells near the viewport. The pinned column
 * and the horizontal scroll view share one vertical scroll view, so their rows cannot drift apart.
 */
export function DataGrid({
  columns,
  rows,
  sort,
  onHeaderPress,
  emptyContent,
  scrollResetKey,
  refreshControl,
  ...rowProps
}: DataGridProps) {
  const styles = useStyles();
  const { fontScale, ...windowSize } = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number } | null>(null);
  const viewport = measuredSize ?? windowSize;
  const isSortable = onHeaderPress !== undefined;
  const layout = useMemo(
    () => computeGridLayout(columns, rows, { viewportWidth: viewport.width, fontScale, isSortable }),
    [columns, rows, viewport.width, fontScale, isSortable],
  );
  const { scrollX, rowWindow, columnWindow, handleHorizontalScroll, handleVerticalScroll } = useGridWindow(
    layout,
    rows.length,
    viewport,
  );

  const verticalScrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    verticalScrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const isEmpty = rows.length === 0;
  const pinnedWidth = isEmpty ? 0 : layout.pinnedWidth;
  const bodyHeight = rows.length * layout.rowHeight;

  function renderRows({ start, end }: IndexRange, originX: number) {
    return listIndexes(rowWindow).map(rowIndex => (
      <GridRow
        key={rowIndex}
        cells={rows[rowIndex]!}
        columns={columns}
        layout={layout}
        rowIndex={rowIndex}
        columnStart={start}
        columnEnd={end}
        originX={originX}
        {...rowProps}
      />
    ));
  }

  return (
    <View
      testID="grid"
      style={styles.grid}
      // A hidden screen measures 0 wide, which would discard the column widths and the scroll position.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setMeasuredSize(nativeEvent.layout)}
    >
      <GridHeader {...{ columns, layout, columnWindow, scrollX, sort, onHeaderPress }} />
      <ScrollView
        ref={verticalScrollRef}
        testID="grid-rows"
        nestedScrollEnabled
        directionalLockEnabled
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleVerticalScroll}
        contentContainerStyle={styles.body}
      >
        {pinnedWidth > 0 && (
          <View style={[styles.pinned, { width: pinnedWidth, height: bodyHeight }]}>
            {renderRows({ start: 0, end: 1 }, 0)}
          </View>
        )}
        <Animated.ScrollView
          testID="grid-columns"
          horizontal
          directionalLockEnabled
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={handleHorizontalScroll}
          contentContainerStyle={{ width: layout.totalWidth - pinnedWidth, minHeight: bodyHeight }}
        >
          {renderRows(columnWindow, pinnedWidth)}
          {isEmpty && (
            // It stays in view while a drag scrolls the header above it.
            <Animated.View style={{ width: viewport.width, transform: [{ translateX: scrollX }] }}>
              {emptyContent}
            </Animated.View>
          )}
        </Animated.ScrollView>
      </ScrollView>
      {layout.totalWidth > viewport.width && (
        <GridScrollThumb scrollX={scrollX} viewportWidth={viewport.width} totalWidth={layout.totalWidth} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flex: 1, overflow: 'hidden' },
  body: { flexGrow: 1, flexDirection: 'row' },
  pinned: { borderRightWidth: 1, borderColor: colors.border },
}));
