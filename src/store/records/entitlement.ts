import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

export const ENTITLEMENT_ID = 'entitlement';

const cachedEntitlementSchema = z.object({
  id: z.literal(ENTITLEMENT_ID),
  active: z.boolean(),
  plan: z.enum(['monthly', 'yearly', 'none']),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
  /** The latest clock reading since `checkedAt`. A clock behind it has been set back. */
  observedAt: z.number(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export const entitlementDefinition: RecordDefinition<CachedEntitlement> = {
  name: 'entitlement',
  schema: cachedEntitlementSchema,
};
