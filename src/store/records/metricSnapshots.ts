import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const metricSnapshotSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  updatedAt: z.number(),
});

export type MetricSnapshot = z.infer<typeof metricSnapshotSchema>;

export const metricSnapshotDefinition: RecordDefinition<MetricSnapshot> = {
  name: 'metricSnapshots',
  schema: metricSnapshotSchema,
};
