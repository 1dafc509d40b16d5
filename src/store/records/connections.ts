import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const connectionSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  projectRef: z.string(),
  projectName: z.string(),
  apiUrl: z.string(),
  region: z.string(),
  /** The keystore key of the access token. */
  tokenKey: z.string(),
  /** The keystore key of the service key. The keystore has no such item if the token may not reveal it. */
  serviceKeyKey: z.string(),
  status: z.enum(['ok', 'unauthorized', 'unreachable', 'paused', 'starting', 'removed']),
  /** Set first by a deletion, so that start-up can finish one that was interrupted. */
  isDeleted: z.boolean(),
  createdAt: z.number(),
  lastUsedAt: z.number(),
});

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionStatus = Connection['status'];

export const connectionDefinition: RecordDefinition<Connection> = {
  name: 'connections',
  schema: connectionSchema,
};
