/** Returns the index at which the row at `fromIndex` lands when it is released `offsetY` points from its origin. */
export function findDropIndex(rowHeights: number[], fromIndex: number, offsetY: number): number {
  'worklet';
  const step = offsetY < 0 ? -1 : 1;
  let remainingOffset = Math.abs(offsetY);
  let index = fromIndex;
  // A neighbour is passed when the dragged row covers half of it.
  while (remainingOffset > (rowHeights[index + step] ?? Infinity) / 2) {
    index += step;
    remainingOffset -= rowHeights[index]!;
  }
  return index;
}

/** Returns -1, 0 or 1: the direction in which the row at `index` moves to make room for the dragged row. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
