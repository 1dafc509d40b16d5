import { z } from 'zod';

export const FILTER_OPERATORS = ['eq', 'neq', 'gt', 'lt', 'gte', 'lte', 'like', 'isnull'] as const;

export const filterSchema = z.object({
  column: z.string(),
  op: z.enum(FILTER_OPERATORS),
  /** Absent when `op` is 'isnull'. */
  value: z.string().optional(),
});

export type Filter = z.infer<typeof filterSchema>;
export type FilterOperator = Filter['op'];
