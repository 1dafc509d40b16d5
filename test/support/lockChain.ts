import type { Client } from 'pg';

import type { TestProject } from './standIn';

export const ORDERS_SQL = `
  create table orders as select id, 'active' as status from generate_series(1, 5000) id;
  alter table orders add primary key (id);
  analyze orders`;

/** Starts `sql` in `session` and waits until it is executing. `outcome` is 'done' or the error's SQLSTATE. */
export async function startQuery(project: TestProject, session: Client, sql: string) {
  const outcome = session.query(sql).then(
    () => 'done',
    error => error.code as string,
  );
  const waitingSql = `select from pg_stat_activity
    where datname = current_database() and query = $1 and wait_event_type in ('Lock', 'Timeout')`;
  let isWaiting = false;
  while (!isWaiting) {
    isWaiting = (await project.queryAsSuperuser(waitingSql, [sql])).length > 0;
  }
  return { outcome };
}

/** "reports" holds a lock in an idle transaction; "migrations" waits for it; "api" queues behind "migrations". */
export async function startLockChain(project: TestProject) {
  const reports = await project.connect('reports');
  await reports.query('begin');
  await reports.query('SELECT count(*) FROM orders');
  const migration = await startQuery(
    project,
    await project.connect('migrations'),
    'ALTER TABLE orders ADD COLUMN note text',
  );
  const apiUpdate = await startQuery(
    project,
    await project.connect('api'),
    "UPDATE orders SET status = 'shipped' WHERE id = 1",
  );
  return { migrationOutcome: migration.outcome, apiOutcome: apiUpdate.outcome };
}
