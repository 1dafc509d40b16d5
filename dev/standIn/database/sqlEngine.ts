import { DatabaseError, types, type CustomTypesConfig, type QueryResult } from 'pg';
import { withConnection, type ConnectionOptions } from './connections';

export type SqlOutcome = { rows: unknown[] } | { errorMessage: string };

const { INT8, DATE, INTERVAL, TIMESTAMP, TIMESTAMPTZ, TEXT } = types.builtins;
const POINT = 600;
const POINT_ARRAY = 1017;
const TEXT_ARRAY = 1009;
const TIMESTAMP_ARRAY = 1115;
const DATE_ARRAY = 1182;
const TIMESTAMPTZ_ARRAY = 1185;

/** Types that postgres-meta parses as another type, by OID. */
const PARSED_AS: Record<number, number> = {
  [DATE]: TEXT,
  [INTERVAL]: TEXT,
  [TIMESTAMP]: TEXT,
  [TIMESTAMPTZ]: TEXT,
  [POINT]: TEXT,
  [POINT_ARRAY]: TEXT,
  [DATE_ARRAY]: TEXT_ARRAY,
  [TIMESTAMP_ARRAY]: TEXT_ARRAY,
  [TIMESTAMPTZ_ARRAY]: TEXT_ARRAY,
};

function parseBigint(text: string): number | string {
  return Number.isSafeInteger(Number(text)) ? Number(text) : text;
}

const PLATFORM_TYPES: CustomTypesConfig = {
  getTypeParser: (oid: number) => (oid === INT8 ? parseBigint : types.getTypeParser(PARSED_AS[oid] ?? oid)),
};

/** `position` is 1-based. Like postgres-meta, reports a position after the last character as line 0. */
function formatErrorPosition(sql: string, position: number): string {
  const linesBefore = sql.slice(0, position - 1).split('\n');
  const isAtEnd = position > sql.length;
  const lineNumber = isAtEnd ? 0 : linesBefore.length;
  const columnIndex = isAtEnd ? 0 : linesBefore[lineNumber - 1]?.length ?? 0;
  const label = `LINE ${lineNumber}: `;
  return `${label}${sql.split('\n')[lineNumber - 1] ?? ''}\n${' '.repeat(label.length + columnIndex)}^`;
}

function formatDatabaseError(error: DatabaseError, sql: string): string {
  const lines = [
    `${error.severity}:  ${error.code}: ${error.message}`,
    error.position && formatErrorPosition(sql, Number(error.position)),
    error.detail && `DETAIL:  ${error.detail}`,
    error.hint && `HINT:  ${error.hint}`,
    error.internalQuery && `QUERY:  ${error.internalQuery}`,
    error.where && `CONTEXT:  ${error.where}`,
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

/**
 * Runs `sql` on a new connection and answers as postgres-meta, the platform's SQL engine, does. That library is
 * ESM-only and takes seconds to load, so it serves as the reference in a test instead of running here.
 */
export async function executeSql(
  connection: ConnectionOptions,
  sql: string,
  parameters: unknown[] = [],
): Promise<SqlOutcome> {
  try {
    const result: QueryResult | QueryResult[] = await withConnection(connection, client =>
      client.query({ text: sql, values: parameters, types: PLATFORM_TYPES }),
    );
    // A script yields its last non-empty result, not its last result.
    return { rows: [result].flat().findLast(({ rows }) => rows.length > 0)?.rows ?? [] };
  } catch (error) {
    if (error instanceof DatabaseError) {
      return { errorMessage: formatDatabaseError(error, sql) };
    }
    throw error;
  }
}
