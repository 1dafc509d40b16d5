import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const dashboardLayoutSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  cardIds: z.array(z.string()),
});

export type DashboardLayout = z.infer<typeof dashboardLayoutSchema>;

export const dashboardLayoutDefinition: RecordDefinition<DashboardLayout> = {
  name: 'dashboardLayouts',
  schema: dashboardLayoutSchema,
};
