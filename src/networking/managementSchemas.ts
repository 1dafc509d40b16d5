import { z } from 'zod';

export const projectSchema = z.object({
  ref: z.string(),
  name: z.string(),
  region: z.string(),
  /** An open enum: the platform adds values. */
  status: z.string(),
});
export type Project = z.infer<typeof projectSchema>;

export const apiKeySchema = z.object({
  name: z.string(),
  type: z.string().nullish(),
  api_key: z.string().nullish(),
  secret_jwt_template: z.object({ role: z.string().optional() }).nullish(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

const apiCountsSchema = z.object({
  timestamp: z.string(),
  total_auth_requests: z.number(),
  total_realtime_requests: z.number(),
  total_rest_requests: z.number(),
  total_storage_requests: z.number(),
});
export type ApiCounts = z.infer<typeof apiCountsSchema>;

/** A 200 response can carry `error` in place of `result`. */
export const apiCountsResponseSchema = z.object({
  result: z.array(apiCountsSchema).nullish(),
  error: z.null().optional(),
});

const snippetSummarySchema = z.object({ id: z.string(), name: z.string(), favorite: z.boolean().nullish() });
export type SnippetSummary = z.infer<typeof snippetSummarySchema>;

export const snippetPageSchema = z.object({
  data: z.array(snippetSummarySchema),
  cursor: z.string().nullish(),
});

export const snippetSchema = snippetSummarySchema.extend({ content: z.object({ sql: z.string() }) });
