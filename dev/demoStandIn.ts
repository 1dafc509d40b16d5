import { SECOND_MS } from '../src/utils/duration';
import { prepareDemoProjects, SHOP_PROJECT_NAME } from './seed/demoProjects';
import { SHOP_SNIPPETS } from './seed/shop';
import { createStandInClient, DEFAULT_STAND_IN_PORT } from './standIn/client';
import { DATABASE_URL, withConnection } from './standIn/database/connections';
import { PROJECT_DATABASE_PREFIX } from './standIn/database/databases';
import { createRoles } from './standIn/database/roles';
import { getProjectRef } from './standIn/projects';
import { startServer } from './standIn/server';

const MINIMUM_MAJOR_VERSION = 15;

async function checkDatabaseServer(): Promise<void> {
  const { hostname, port } = new URL(DATABASE_URL);
  const address = `${hostname}:${port || 5432}`;
  const { rows } = await withConnection({}, client =>
    client.query(
      `select current_setting('is_superuser')::boolean and current_setting('server_version_num')::int >= $1 as is_usable`,
      [MINIMUM_MAJOR_VERSION * 10_000],
    ),
  ).catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${
        error.message || error.code
      }). Start it, or set DATABASE_URL.`,
    );
  });
  if (!rows[0].is_usable) {
    throw new Error(`DATABASE_URL must name a superuser on PostgreSQL ${MINIMUM_MAJOR_VERSION} or later.`);
  }
}

/** Seeds the demo projects if they are absent, starts the stand-in on STAND_IN_PORT and returns its URL. */
export async function startDemoStandIn(): Promise<string> {
  await checkDatabaseServer();
  await createRoles();
  await prepareDemoProjects();
  const { url } = await startServer({
    port: Number(process.env.STAND_IN_PORT ?? DEFAULT_STAND_IN_PORT),
    databasePrefix: PROJECT_DATABASE_PREFIX,
    restoreDurationMs: 10 * SECOND_MS,
  });
  await createStandInClient(url).addSnippets(getProjectRef(SHOP_PROJECT_NAME), SHOP_SNIPPETS);
  return url;
}
