import { z } from 'zod';

import type { RecordDefinition } from '../recordFormat';

const chartDataSchema = z.object({
  xKind: z.enum(['time', 'number', 'category']),
  bucket: z.enum(['hour', 'day', 'week', 'month']).optional(),
  /** True when each x is a date and time without a zone, encoded as if it were UTC. */
  isWallClock: z.boolean(),
  /** Before division. A number chart has one point. */
  points: z.array(z.object({ x: z.number(), y: z.number().nullable(), label: z.string().optional() })),
  notes: z.array(z.string()),
  isTruncated: z.boolean(),
});

const chartResultSchema = z.object({
  /** The id of the chart. */
  id: z.string(),
  connectionId: z.string(),
  /** From the last run that succeeded. */
  data: chartDataSchema.nullable(),
  updatedAt: z.number().nullable(),
  lastRun: z.object({
    sql: z.string(),
    finishedAt: z.number(),
    durationMs: z.number(),
    /** User text. Null when the run succeeded. */
    problem: z.string().nullable(),
  }),
});

export type ChartData = z.infer<typeof chartDataSchema>;
export type ChartResult = z.infer<typeof chartResultSchema>;

export const chartResultDefinition: RecordDefinition<ChartResult> = {
  name: 'chartResults',
  schema: chartResultSchema,
  isCache: true,
};
