import { z } from 'zod';
import { PlatformError } from '../../networking/errors';
import { buildPresetMetricsStatement } from '../../sql/presetMetrics';
import { metricSnapshotSchema, type MetricSnapshot } from '../../store/records/metricSnapshots';
import { getConnection } from '../connections/connections';
import { readRows } from '../connections/readRows';
import type { Runtime } from '../runtime';
import { PLATFORM_SCHEMAS, SYSTEM_SCHEMA_PREFIX_PATTERN } from '../tables/schemas';
import { createMetricSamples } from './metricValues';

const SYSTEM_SCHEMA_PATTERN = `^(${[...PLATFORM_SCHEMAS].join('|')})$|${SYSTEM_SCHEMA_PREFIX_PATTERN.source}`;

const metricsRowSchema = metricSnapshotSchema
  .omit({ id: true, connectionId: true, updatedAt: true, previousHeapBlocks: true })
  .extend({ heapBlocks: z.object({ hit: z.number(), read: z.number() }) });

/** Fetches the preset metrics in one request and stores them with their samples. A failure stores nothing. */
export async function refreshMetrics(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<void> {
  const statement = buildPresetMetricsStatement(SYSTEM_SCHEMA_PATTERN);
  const [metrics] = await readRows(runtime, connectionId, statement, z.tuple([metricsRowSchema]), signal);
  if (!getConnection(runtime, connectionId)) {
    throw new PlatformError({ kind: 'cancelled' });
  }

  const updatedAt = Date.now();
  const snapshot: MetricSnapshot = {
    ...metrics,
    id: connectionId,
    connectionId,
    updatedAt,
    heapBlocks: { ...metrics.heapBlocks, takenAt: updatedAt },
    previousHeapBlocks: runtime.stores.metricSnapshots.getRecord(connectionId)?.heapBlocks ?? null,
  };
  runtime.sampleStore.appendSamples(connectionId, createMetricSamples(snapshot));
  runtime.stores.metricSnapshots.saveRecord(snapshot);
}
