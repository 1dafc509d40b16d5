import { escapeIdentifier } from 'pg';
import { OWNER_ROLE, withConnection, withServerLock } from './connections';

export const PROJECT_DATABASE_PREFIX = 'rowlight_project_';

const EXTENSIONS_SQL = `
  create schema extensions authorization ${OWNER_ROLE};
  do $$ begin
    if exists (select from pg_available_extensions where name = 'pg_stat_statements') then
      create extension pg_stat_statements schema extensions;
    end if;
  end $$;`;

/** Creates a database like a new hosted one: UTF-8, with pg_stat_statements in schema `extensions`. */
export async function createDatabase(databaseName: string): Promise<void> {
  await withConnection({}, client =>
    client.query(
      `create database ${escapeIdentifier(
        databaseName,
      )} owner ${OWNER_ROLE} template template0 encoding 'UTF8'`,
    ),
  );
  await withConnection({ databaseName }, client => client.query(EXTENSIONS_SQL));
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await withConnection({}, client =>
    client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`),
  );
}

/** Lets the owner role create, drop and vacuum tables in a database that another role created. */
export async function transferOwnership(databaseName: string): Promise<void> {
  await withServerLock('ownership', client =>
    client.query(`alter database ${escapeIdentifier(databaseName)} owner to ${OWNER_ROLE}`),
  );
}
