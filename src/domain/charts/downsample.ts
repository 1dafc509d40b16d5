import type { SeriesPoint } from '../../types/chart';

interface DownsampleOptions {
  /** In x units. It must not exceed `maxGap`, since gaps are detected only between buckets. */
  bucketWidth: number;
  /** Neighbours that are further apart than this are separated by a null point. */
  maxGap: number;
}

/**
 * Keeps the minimum and maximum of each bucket and both ends of each segment, so every returned point is an
 * unchanged input point. `xs` is ascending. Buckets are aligned to multiples of `bucketWidth`, so that a new
 * sample does not change which older ones are drawn.
 */
export function downsample(
  xs: number[],
  ys: number[],
  { bucketWidth, maxGap }: DownsampleOptions,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  const inputCount = xs.length;
  let startsSegment = true;
  let firstIndex = 0;

  while (firstIndex < inputCount) {
    const bucketEnd = (Math.floor(xs[firstIndex]! / bucketWidth) + 1) * bucketWidth;
    let minIndex = firstIndex;
    let maxIndex = firstIndex;
    let minY = ys[firstIndex]!;
    let maxY = minY;
    let nextIndex = firstIndex + 1;
    for (; nextIndex < inputCount && xs[nextIndex]! < bucketEnd; nextIndex += 1) {
      const y = ys[nextIndex]!;
      if (y < minY) {
        minY = y;
        minIndex = nextIndex;
      } else if (y > maxY) {
        maxY = y;
        maxIndex = nextIndex;
      }
    }

    const lastIndex = nextIndex - 1;
    const precedesGap = nextIndex < inputCount && xs[nextIndex]! - xs[lastIndex]! > maxGap;
    const keptIndexes = new Set<number>();
    if (startsSegment) {
      keptIndexes.add(firstIndex);
    }
    keptIndexes.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
    if (precedesGap || nextIndex === inputCount) {
      keptIndexes.add(lastIndex);
    }
    keptIndexes.forEach(index => points.push({ x: xs[index]!, y: ys[index]! }));
    if (precedesGap) {
      points.push({ x: (xs[lastIndex]! + xs[nextIndex]!) / 2, y: null });
    }
    startsSegment = precedesGap;
    firstIndex = nextIndex;
  }
  return points;
}
