import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const chartPreferenceSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  kind: z.enum(['line', 'bar']),
});

type ChartPreference = z.infer<typeof chartPreferenceSchema>;

export const chartPreferenceDefinition: RecordDefinition<ChartPreference> = {
  name: 'chartPreferences',
  schema: chartPreferenceSchema,
};
