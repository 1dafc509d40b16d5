import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const preferencesSchema = z.object({
  id: z.literal('preferences'),
  activeConnectionId: z.string().nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  isAutoRefreshEnabled: z.boolean(),
  showsSystemSchemas: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  id: 'preferences',
  activeConnectionId: null,
  appearance: 'system',
  isAutoRefreshEnabled: true,
  showsSystemSchemas: false,
};

export const preferencesDefinition: RecordDefinition<Preferences> = {
  name: 'preferences',
  schema: preferencesSchema,
};
