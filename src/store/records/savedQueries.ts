import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

export const MAX_QUERY_NAME_LENGTH = 60;
export const MAX_QUERY_SQL_LENGTH = 20_000;

const savedQuerySchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  name: z.string().min(1).max(MAX_QUERY_NAME_LENGTH),
  sql: z.string().max(MAX_QUERY_SQL_LENGTH),
  isFavorite: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastRunAt: z.number().nullable(),
  lastDurationMs: z.number().nullable(),
  /** Null after a statement that returns no rows. */
  lastRowCount: z.number().nullable(),
  /** True when the last run had more rows than `lastRowCount`. */
  isLastRunTruncated: z.boolean().optional(),
  lastError: z.string().nullable(),
  /** The id of the dashboard snippet that the query was imported from. */
  snippetId: z.string().optional(),
});

export type SavedQuery = z.infer<typeof savedQuerySchema>;

export const savedQueryDefinition: RecordDefinition<SavedQuery> = {
  name: 'savedQueries',
  schema: savedQuerySchema,
};
