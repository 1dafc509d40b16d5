import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const apiUsageSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  updatedAt: z.number(),
});

export type ApiUsage = z.infer<typeof apiUsageSchema>;

export const apiUsageDefinition: RecordDefinition<ApiUsage> = { name: 'apiUsages', schema: apiUsageSchema };
