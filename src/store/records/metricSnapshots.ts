import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

/** Cumulative counts of table blocks that were found in the buffer cache and that were read from disk. */
const heapBlocksSchema = z.object({ hit: z.number(), read: z.number(), takenAt: z.number() });

export const metricSnapshotSchema = z.object({
  /** Equal to `connectionId`. */
  id: z.string(),
  connectionId: z.string(),
  updatedAt: z.number(),
  databaseSizeBytes: z.number(),
  connectionCount: z.number(),
  maxConnectionCount: z.number(),
  heapBlocks: heapBlocksSchema,
  previousHeapBlocks: heapBlocksSchema.nullable(),
  slowQueriesStatus: z.enum(['available', 'missing', 'notPreloaded', 'unreadable']),
  /** Null unless `slowQueriesStatus` is 'available'. */
  slowQueryCount: z.number().nullable(),
  /** Largest first. */
  largestTables: z.array(z.object({ schema: z.string(), name: z.string(), rowCount: z.number() })),
});

/** The result of a connection's last successful metrics request. */
export type MetricSnapshot = z.infer<typeof metricSnapshotSchema>;

export const metricSnapshotDefinition: RecordDefinition<MetricSnapshot> = {
  name: 'metricSnapshots',
  schema: metricSnapshotSchema,
};
