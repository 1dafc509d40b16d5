import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const apiUsageBucketSchema = z.object({
  startAt: z.number(),
  rest: z.number(),
  auth: z.number(),
  storage: z.number(),
  realtime: z.number(),
});

const apiUsageSchema = z.object({
  /** Equal to `connectionId`. */
  id: z.string(),
  connectionId: z.string(),
  /** Of the last request, successful or not. */
  requestedAt: z.number(),
  /** Of `buckets`. Null before the first successful request. */
  updatedAt: z.number().nullable(),
  /** The last 24 hours, oldest first. */
  buckets: z.array(apiUsageBucketSchema),
  /** True when the token lacks the permission for usage analytics. */
  isForbidden: z.boolean(),
  /** User text that says why the last request failed. */
  problem: z.string().nullable(),
});

/** One hour's request count per service. */
export type ApiUsageBucket = z.infer<typeof apiUsageBucketSchema>;
type ApiUsage = z.infer<typeof apiUsageSchema>;

export const apiUsageDefinition: RecordDefinition<ApiUsage> = { name: 'apiUsages', schema: apiUsageSchema };
