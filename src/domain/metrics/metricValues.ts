import type { MetricSnapshot } from '../../store/records/metricSnapshots';
import type { Sample } from '../../store/sampleStore';
import { createTableChartId } from './metricIds';

/** Rounded to one decimal. Null when no block has been accessed. */
export function computeCacheHitPercent({ hit, read }: { hit: number; read: number }): number | null {
  return hit + read === 0 ? null : Math.round((hit / (hit + read)) * 1000) / 10;
}

/** Returns the value of each sampled chart by chart id. */
export function getMetricValues(snapshot: MetricSnapshot): Map<string, number | null> {
  return new Map([
    ['activeConnections', snapshot.connectionCount],
    ['dbSize', snapshot.databaseSizeBytes],
    ['cacheHit', computeCacheHitPercent(snapshot.heapBlocks)],
    ['slowQueries', snapshot.slowQueryCount],
    ...snapshot.largestTables.map(table => [createTableChartId(table), table.rowCount] as const),
  ]);
}

/** A metric without a value gives no sample. */
export function createMetricSamples(snapshot: MetricSnapshot): Sample[] {
  return [...getMetricValues(snapshot)].flatMap(([seriesId, value]) =>
    value === null ? [] : [{ seriesId, takenAt: snapshot.updatedAt, value }],
  );
}
