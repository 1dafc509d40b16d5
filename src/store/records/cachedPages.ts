import { z } from 'zod';
import { tablePageSchema } from '../../types/tableView';
import type { RecordDefinition } from '../recordFormat';

const cachedPageSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  page: tablePageSchema,
  viewedAt: z.number(),
});

export type CachedPage = z.infer<typeof cachedPageSchema>;

export const cachedPageDefinition: RecordDefinition<CachedPage> = {
  name: 'cachedPages',
  schema: cachedPageSchema,
  isCache: true,
};
