import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/duration';
import { OWNER_ROLE, withConnection } from '../standIn/database/connections';
import { SHOP_DATABASE_NAME } from './demoProjects';
import { readSqlFile } from './sqlFiles';

const WORKER_COUNT = 6;
/** Above this many sessions, visits only read, so the database stops growing. */
const MAX_SESSION_COUNT = 50_000;

const BROWSE_SQL = 'select name, price from products where is_published order by created_at desc limit 12';
const SLOW_REPORT_SQL = 'select pg_sleep(1.2), sum(revenue) as revenue from daily_revenue';

async function simulateVisit(): Promise<void> {
  const connection = {
    databaseName: SHOP_DATABASE_NAME,
    role: OWNER_ROLE,
    applicationName: 'storefront',
  } as const;
  await withConnection(connection, async client => {
    await client.query(Math.random() < 0.05 ? SLOW_REPORT_SQL : BROWSE_SQL);
    const { rows } = await client.query('select count(*) < $1 as can_grow from sessions', [
      MAX_SESSION_COUNT,
    ]);
    if (rows[0].can_grow) {
      await client.query(readSqlFile('shopTraffic'));
    }
    // The connection stays open for a while, so that the number of connections varies.
    await sleep(Math.random() * MINUTE_MS);
  });
}

async function runWorker(): Promise<never> {
  for (;;) {
    // A visit fails when the developer ends its session or changes the shop's tables. The next one tries again.
    await simulateVisit().catch(error => console.warn(`Simulated visit failed: ${error.message}`));
    await sleep(Math.random() * 40 * SECOND_MS);
  }
}

/** Simulates about seven visits a minute to the shop until the process ends. */
export function startShopTraffic(): void {
  for (let workerIndex = 0; workerIndex < WORKER_COUNT; workerIndex++) {
    void runWorker();
  }
}
