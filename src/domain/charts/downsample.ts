import type { SeriesPoint } from '../../types/chart';
import { countBelow } from '../../utils/countBelow';

interface DownsampleOptions {
  /** In x units. It must not exceed `maxGap`, since gaps are detected only between buckets. */
  bucketWidth: number;
  /** Neighbours that are further apart than this are separated by a null point. */
  maxGap: number;
}

/** Returns the indexes of the minimum and the maximum of `ys` from `firstIndex` to `lastIndex`, ascending. */
function findExtremeIndexes(ys: number[], firstIndex: number, lastIndex: number): number[] {
  let minIndex = firstIndex;
  let maxIndex = firstIndex;
  let minY = ys[firstIndex]!;
  let maxY = minY;
  for (let index = firstIndex + 1; index <= lastIndex; index += 1) {
    const y = ys[index]!;
    if (y < minY) {
      minY = y;
      minIndex = index;
    } else if (y > maxY) {
      maxY = y;
      maxIndex = index;
    }
  }
  return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
}

/**
 * Keeps the minimum and maximum of each bucket and both ends of each segment, so every returned point is an
 * unchanged input point. `xs` is ascending. Buckets are aligned to multiples of `bucketWidth`, so that a new
 * sample does not change which older ones are drawn.
 */
export function downsampleSeries(
  xs: number[],
  ys: number[],
  { bucketWidth, maxGap }: DownsampleOptions,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  let lastKeptIndex = -1;

  function keepPoint(index: number): void {
    if (index > lastKeptIndex) {
      points.push({ x: xs[index]!, y: ys[index]! });
      lastKeptIndex = index;
    }
  }

  let firstIndex = 0;
  while (firstIndex < xs.length) {
    const bucketEnd = (Math.floor(xs[firstIndex]! / bucketWidth) + 1) * bucketWidth;
    // Rounding can put bucketEnd at the first x, which would leave the bucket empty.
    const lastIndex = Math.max(firstIndex, countBelow(xs, bucketEnd) - 1);
    if (firstIndex === 0) {
      keepPoint(firstIndex);
    } else if (xs[firstIndex]! - xs[firstIndex - 1]! > maxGap) {
      keepPoint(firstIndex - 1);
      points.push({ x: (xs[firstIndex - 1]! + xs[firstIndex]!) / 2, y: null });
      keepPoint(firstIndex);
    }
    findExtremeIndexes(ys, firstIndex, lastIndex).forEach(keepPoint);
    firstIndex = lastIndex + 1;
  }
  keepPoint(xs.length - 1);
  return points;
}
