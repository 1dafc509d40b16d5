import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const queryDraftSchema = z.object({
  /** The saved query's id, or `new-<connectionId>` for a query that was never saved. */
  id: z.string(),
  connectionId: z.string(),
  name: z.string(),
  sql: z.string(),
});

export type QueryDraft = z.infer<typeof queryDraftSchema>;

export const queryDraftDefinition: RecordDefinition<QueryDraft> = {
  name: 'queryDrafts',
  schema: queryDraftSchema,
};
