import { z } from 'zod';

import {
  buildExtensionSchemaStatement,
  buildStatementStatisticsStatement,
  STATEMENT_LIMIT,
} from '../../sql/insights/statementStatistics';
import { readRows } from '../connections/readRows';
import type { Runtime } from '../runtime';
import { sqlNumberSchema } from './sqlNumber';

const extensionRowsSchema = z.array(z.object({ schema: z.string() }));

const statementSchema = z.object({
  id: sqlNumberSchema,
  query: z.string(),
  isQueryTruncated: z.boolean(),
  role: z.string(),
  callCount: sqlNumberSchema,
  rowCount: sqlNumberSchema,
  meanTimeMs: z.number(),
  maxTimeMs: z.number(),
  totalTimeMs: z.number(),
  /** The total time of all statements in the database. */
  databaseTimeMs: z.number(),
});

export type StatementStatistics = z.infer<typeof statementSchema>;
export type StatementOrder = 'meanTimeMs' | 'totalTimeMs';

/** Resolves with no statements when pg_stat_statements is not installed. */
export async function fetchStatementStatistics(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<StatementStatistics[]> {
  const schemaStatement = buildExtensionSchemaStatement();
  const [extension] = await readRows(runtime, connectionId, schemaStatement, extensionRowsSchema, signal);
  if (!extension) {
    return [];
  }
  const statement = buildStatementStatisticsStatement(extension.schema);
  return readRows(runtime, connectionId, statement, z.array(statementSchema), signal);
}

export function selectTopStatements(
  statements: StatementStatistics[],
  order: StatementOrder,
): StatementStatistics[] {
  return [...statements].sort((a, b) => b[order] - a[order]).slice(0, STATEMENT_LIMIT);
}
