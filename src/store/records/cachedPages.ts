import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const cachedPageSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  schema: z.string(),
  table: z.string(),
});

export type CachedPage = z.infer<typeof cachedPageSchema>;

export const cachedPageDefinition: RecordDefinition<CachedPage> = {
  name: 'cachedPages',
  schema: cachedPageSchema,
  isCache: true,
};
