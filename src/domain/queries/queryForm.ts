import { z } from 'zod';
import { MAX_QUERY_NAME_LENGTH, MAX_QUERY_SQL_LENGTH } from '../../store/records/savedQueries';

export const queryFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_QUERY_NAME_LENGTH, `Use ${MAX_QUERY_NAME_LENGTH} characters or fewer`),
  sql: z
    .string()
    .max(MAX_QUERY_SQL_LENGTH, 'The SQL can have up to 20,000 characters')
    .regex(/\S/, 'Write some SQL first'),
});

export type QueryFormValues = z.infer<typeof queryFormSchema>;

/** Shortens `name` so that it fits the limit together with `suffix`, without splitting a surrogate pair. */
export function fitQueryName(name: string, suffix = ''): string {
  const prefix = name.trim().slice(0, MAX_QUERY_NAME_LENGTH - suffix.length);
  return prefix.replace(/[\ud800-\udbff]$/, '').trimEnd() + suffix;
}
