import { randomBytes } from 'node:crypto';
import type { Client } from 'pg';
import { seedShop, SHOP_SNIPPETS } from '../../dev/seed/shop';
import { seedShopFiles } from '../../dev/seed/shopFiles';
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
import { createBucket, type BucketInput } from '../../dev/standIn/storage/buckets';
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
      createBucket: (bucket: BucketInput) => withConnection(owner, session => createBucket(session, bucket)),
      /** Opens a session that stays open, for example to hold a lock. `stop` closes it. */
      connect: async (applicationName?: string) => {
        const session = await openConnection({ ...owner, applicationName });
        openClients.push(session);
        return session;
      },
    };
  }

  /** Creates a small copy of the demo shop: by default 60 customers and 240 orders, without buckets. */
  async function createShopProject({ name = 'shop', customerCount = 60, hasFiles = false } = {}) {
    const project = await createProject({ name });
    await withConnection({ databaseName: project.databaseName, role: OWNER_ROLE }, async session => {
      await seedShop(session, customerCount);
      if (hasFiles) {
        await seedShopFiles(session);
      }
    });
    await client.addSnippets(project.ref, SHOP_SNIPPETS);
    return project;
  }

  return {
    ...client,
    createProject,
    createShopProject,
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
