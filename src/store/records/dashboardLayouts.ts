import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

/** A card's id is its chart's id, or 'largestTables'. Ids of cards that no longer exist are ignored. */
const dashboardLayoutSchema = z.object({
  /** Equal to `connectionId`. */
  id: z.string(),
  connectionId: z.string(),
  /** The visible cards in display order. The first chart among them is the lead card. */
  cardIds: z.array(z.string()),
  hiddenCardIds: z.array(z.string()),
});

export type DashboardLayout = z.infer<typeof dashboardLayoutSchema>;

export const dashboardLayoutDefinition: RecordDefinition<DashboardLayout> = {
  name: 'dashboardLayouts',
  schema: dashboardLayoutSchema,
};
