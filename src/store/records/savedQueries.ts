import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const savedQuerySchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  name: z.string().min(1),
  sql: z.string(),
  isFavorite: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastRunAt: z.number().nullable(),
  lastDurationMs: z.number().nullable(),
  lastRowCount: z.number().nullable(),
  lastError: z.string().nullable(),
});

export type SavedQuery = z.infer<typeof savedQuerySchema>;

export const savedQueryDefinition: RecordDefinition<SavedQuery> = {
  name: 'savedQueries',
  schema: savedQuerySchema,
};
