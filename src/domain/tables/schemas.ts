/** The schemas that Supabase's own dashboard and CLI treat as managed. */
export const PLATFORM_SCHEMAS = new Set([
  '_analytics',
  '_realtime',
  '_supavisor',
  'auth',
  'cron',
  'dbdev',
  'etl',
  'extensions',
  'graphql',
  'graphql_public',
  'information_schema',
  'net',
  'pgbouncer',
  'pgmq',
  'pgmq_public',
  'pgroonga',
  'pgsodium',
  'pgsodium_masks',
  'pgtle',
  'realtime',
  'repack',
  'storage',
  'supabase_functions',
  'supabase_migrations',
  'tiger',
  'tiger_data',
  'topology',
  'vault',
]);

export const SYSTEM_SCHEMA_PREFIX_PATTERN = /^(pg_|_?timescaledb_)/;

export function isSystemSchema(schemaName: string): boolean {
  return PLATFORM_SCHEMAS.has(schemaName) || SYSTEM_SCHEMA_PREFIX_PATTERN.test(schemaName);
}
