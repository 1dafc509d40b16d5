import type { Client } from 'pg';
import { OWNER_ROLE, withConnection, withServerLock } from '../standIn/database/connections';
import { createDatabase, dropDatabase, PROJECT_DATABASE_PREFIX } from '../standIn/database/databases';
import { seedShop } from './shop';
import { seedShopFiles } from './shopFiles';
import { readSqlFile } from './sqlFiles';

export const SHOP_PROJECT_NAME = 'shop';
export const SHOP_DATABASE_NAME = PROJECT_DATABASE_PREFIX + SHOP_PROJECT_NAME;

const SHOP_CUSTOMER_COUNT = 2400;
const STAGING_DATABASE_NAME = 'rowlight_seed';

/** Seeds under a staging name and renames, so that an interrupted run leaves no half-filled project. */
async function seedIfAbsent(
  superuser: Client,
  databaseName: string,
  seedDatabase: (client: Client) => Promise<unknown>,
): Promise<void> {
  const { rowCount } = await superuser.query('select from pg_database where datname = $1', [databaseName]);
  if (rowCount) {
    return;
  }
  await dropDatabase(STAGING_DATABASE_NAME);
  await createDatabase(STAGING_DATABASE_NAME);
  await withConnection({ databaseName: STAGING_DATABASE_NAME, role: OWNER_ROLE }, seedDatabase);
  await superuser.query(`alter database ${STAGING_DATABASE_NAME} rename to ${databaseName}`);
}

/** Creates the demo projects that are absent, and brings the shop's history up to the present. */
export async function prepareDemoProjects(): Promise<void> {
  await withServerLock('seed', async superuser => {
    await seedIfAbsent(superuser, SHOP_DATABASE_NAME, async client => {
      await seedShop(client, SHOP_CUSTOMER_COUNT);
      await seedShopFiles(client);
    });
    await seedIfAbsent(superuser, `${PROJECT_DATABASE_PREFIX}blog`, client =>
      client.query(`${readSqlFile('blog')} analyze posts, comments`),
    );
    await withConnection({ databaseName: SHOP_DATABASE_NAME, role: OWNER_ROLE }, client =>
      client.query(readSqlFile('shopTimeShift')),
    );
  });
}
