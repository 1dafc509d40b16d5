import { randomBytes } from 'node:crypto';
import type { Client } from 'pg';
import { createStandInClient } from '../../dev/standIn/client';
import {
  openConnection,
  OWNER_ROLE,
  withConnection,
  type ConnectionOptions,
} from '../../dev/standIn/database/connections';
import { createDatabase, dropDatabase } from '../../dev/standIn/database/databases';
import { getProjectRef } from '../../dev/standIn/projects';
import { startServer } from '../../dev/standIn/server';
import type { LoggedRequest } from '../../dev/standIn/types';

export type SqlRequest = LoggedRequest & { body: { query: string; parameters?: unknown[] } };

/** Returns the rows of the last statement of `sql`, with the types of the pg driver. */
async function queryDatabase(connection: ConnectionOptions, sql: string, parameters?: unknown[]) {
  const result = await withConnection(connection, client => client.query(sql, parameters));
  return [result].flat().at(-1)?.rows ?? [];
}

/**
 * Starts a stand-in in this process, with a port and a database prefix of its own. With Jest's fake timers, pass
 * `doNotFake: ['nextTick', 'setImmediate']`: the server needs both.
 */
export async function startStandIn() {
  const databasePrefix = `rowlight_test_${randomBytes(4).toString('hex')}_`;
  const server = await startServer({ port: 0, databasePrefix });
  const client = createStandInClient(server.url);
  const databaseNames: string[] = [];
  const openClients: Client[] = [];

  /** Creates a project and runs `sql` in it as the role that the ordinary query endpoint uses. */
  async function createProject({ name = `project${databaseNames.length + 1}`, sql = '' } = {}) {
    const databaseName = databasePrefix + name;
    const owner: ConnectionOptions = { databaseName, role: OWNER_ROLE };
    databaseNames.push(databaseName);
    await createDatabase(databaseName);
    await queryDatabase(owner, sql);
    return {
      ref: getProjectRef(name),
      name,
      databaseName,
      query: (text: string, parameters?: unknown[]) => queryDatabase(owner, text, parameters),
      queryAsSuperuser: (text: string, parameters?: unknown[]) =>
        queryDatabase({ databaseName }, text, parameters),
      /** Opens a session that stays open, for example to hold a lock. `stop` closes it. */
      connect: async (applicationName?: string) => {
        const session = await openConnection({ ...owner, applicationName });
        openClients.push(session);
        return session;
      },
    };
  }

  return {
    ...client,
    createProject,
    getRequests: server.getRequests,
    getSqlRequests: () =>
      server
        .getRequests()
        .filter((request): request is SqlRequest => request.path.includes('/database/query')),
    /** Stops the server and drops its databases. */
    stop: async () => {
      await server.close();
      await Promise.all(openClients.map(session => session.end()));
      await Promise.all(databaseNames.map(dropDatabase));
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
export type TestProject = Awaited<ReturnType<StandIn['createProject']>>;
