import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const widgetConfigSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  source: z.enum(['metric', 'query']),
  sourceId: z.string(),
  size: z.enum(['small', 'medium']),
  createdAt: z.number(),
});

export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

export const widgetConfigDefinition: RecordDefinition<WidgetConfig> = {
  name: 'widgets',
  schema: widgetConfigSchema,
};
