import { useCallback, useMemo, useState } from 'react';
import { Animated, useAnimatedValue, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { GridLayout } from './gridLayout';
import { computeColumnWindow, computeRowWindow, type RowPosition } from './gridWindow';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Follows both scroll offsets, and renders again only when the set of mounted rows or columns changes. */
export function useGridWindow(
  layout: GridLayout,
  rowCount: number,
  viewport: { width: number; height: number },
) {
  const scrollX = useAnimatedValue(0);
  const [columnOffset, setColumnOffset] = useState(0);
  const [rowPosition, setRowPosition] = useState<RowPosition>({ firstVisibleIndex: 0, isScrollingUp: false });

  const handleHorizontalScroll = useMemo(() => {
    function updateColumnOffset({ nativeEvent }: ScrollEvent) {
      const offset = nativeEvent.contentOffset.x;
      const next = computeColumnWindow(layout, viewport.width, offset);
      setColumnOffset(previousOffset => {
        const previous = computeColumnWindow(layout, viewport.width, previousOffset);
        return previous.start === next.start && previous.end === next.end ? previousOffset : offset;
      });
    }
    // The native driver moves the header in the same frame as the cells, however busy JavaScript is.
    return Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: true,
      listener: updateColumnOffset,
    });
  }, [layout, viewport.width, scrollX]);

  const handleVerticalScroll = useCallback(
    ({ nativeEvent }: ScrollEvent) => {
      const firstVisibleIndex = Math.max(0, Math.floor(nativeEvent.contentOffset.y / layout.rowHeight));
      setRowPosition(previous =>
        previous.firstVisibleIndex === firstVisibleIndex
          ? previous
          : { firstVisibleIndex, isScrollingUp: firstVisibleIndex < previous.firstVisibleIndex },
      );
    },
    [layout.rowHeight],
  );

  return {
    scrollX,
    rowWindow: computeRowWindow(layout, rowCount, viewport.height - layout.headerHeight, rowPosition),
    columnWindow: computeColumnWindow(layout, viewport.width, columnOffset),
    handleHorizontalScroll,
    handleVerticalScroll,
  };
}
