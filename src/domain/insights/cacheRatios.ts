import type { MetricSnapshot } from '../../store/records/metricSnapshots';
import { computeCacheHitPercent } from '../metrics/metricValues';

type HeapBlockHistory = Pick<MetricSnapshot, 'heapBlocks' | 'previousHeapBlocks'>;

/**
 * Returns the hit ratio between the last two samples. Returns null when there is one sample, when no block was
 * accessed, or when the counters fell, as they do when statistics are reset or a table is dropped.
 */
export function computeRecentCacheHitPercent({
  heapBlocks,
  previousHeapBlocks,
}: HeapBlockHistory): number | null {
  if (!previousHeapBlocks) {
    return null;
  }
  const hit = heapBlocks.hit - previousHeapBlocks.hit;
  const read = heapBlocks.read - previousHeapBlocks.read;
  return hit < 0 || read < 0 ? null : computeCacheHitPercent({ hit, read });
}
