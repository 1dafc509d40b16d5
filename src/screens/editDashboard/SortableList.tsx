import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { findDropIndex, getShiftDirection } from './dropPosition';

const ROW_GAP = spacing.sm;
const SHIFT_DURATION_MS = 160;
/** Below the scroll view's own threshold, so that a drag on the handle wins over scrolling. */
const DRAG_THRESHOLD = 2;

interface Drag {
  fromIndex: number;
  toIndex: number;
  offsetY: number;
}

interface SortableRowProps {
  index: number;
  drag: SharedValue<Drag | null>;
  /** Each includes the gap below the row. */
  rowHeights: number[];
  onHeightChange: (height: number) => void;
  onDrop: (toIndex: number) => void;
  renderContent: (handle: ReactNode) => ReactNode;
}

function SortableRow({ index, drag, rowHeights, onHeightChange, onDrop, renderContent }: SortableRowProps) {
  const gesture = usePanGesture({
    minDistance: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => {
      const toIndex = findDropIndex(rowHeights, index, translationY);
      drag.set({ fromIndex: index, toIndex, offsetY: translationY });
    },
    onDeactivate: ({ canceled }) => {
      const toIndex = drag.get()?.toIndex ?? index;
      if (canceled || toIndex === index) {
        drag.set(null);
      } else {
        scheduleOnRN(onDrop, toIndex);
      }
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const { fromIndex, toIndex, offsetY } = drag.get() ?? { fromIndex: -1, toIndex: -1, offsetY: 0 };
    const isDragged = fromIndex === index;
    const shiftY = getShiftDirection(index, fromIndex, toIndex) * (rowHeights[fromIndex] ?? 0);
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: isDragged ? offsetY : withTiming(shiftY, { duration: SHIFT_DURATION_MS }) },
        { scale: isDragged ? 1.03 : 1 },
      ],
    };
  });

  const handle = (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="drag-horizontal-variant" size={22} color="secondaryText" />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View style={dragStyle} onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <Card isPadded={false}>{renderContent(handle)}</Card>
    </Animated.View>
  );
}

interface SortableListProps<Item> {
  items: Item[];
  onMove: (item: Item, toIndex: number) => void;
  /** `handle` is the element by which the row is dragged. Screen readers skip it. */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
}

function SortableRows<Item extends { id: string }>({ items, onMove, renderItem }: SortableListProps<Item>) {
  const drag = useSharedValue<Drag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const rowHeights = items.map(item => (heightsById[item.id] ?? 0) + ROW_GAP);
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <SortableRow
          key={item.id}
          index={index}
          drag={drag}
          rowHeights={rowHeights}
          onHeightChange={height => setHeightsById(heights => ({ ...heights, [item.id]: height }))}
          onDrop={toIndex => onMove(item, toIndex)}
          renderContent={handle => renderItem(item, handle)}
        />
      ))}
    </View>
  );
}

export function SortableList<Item extends { id: string }>(props: SortableListProps<Item>) {
  // A drop remounts the rows, so their drag offsets disappear in the same frame as the new order appears.
  const [dropCount, setDropCount] = useState(0);

  function handleMove(item: Item, toIndex: number) {
    setDropCount(dropCount + 1);
    props.onMove(item, toIndex);
  }

  return <SortableRows key={dropCount} {...props} onMove={handleMove} />;
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  handle: { width: MIN_TOUCH_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
});
