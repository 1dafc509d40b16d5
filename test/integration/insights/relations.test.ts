import { fetchDiskReads, fetchRelationSizes, isLockTimeout } from '../../../src/domain/insights/relations';
import { createTestRuntime } from '../../support/createTestRuntime';
import { ORDERS_SQL } from '../../support/lockChain';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();

async function connectToProject(sql) {
  const project = await standIn.createProject({ sql });
  return { project, ...(await createTestRuntime({ standIn, project })) };
}

async function lockOrders(project) {
  await (await project.connect()).query('begin; lock table orders in access exclusive mode');
}

test('table and index sizes equal those that PostgreSQL reports', async () => {
  const { project, runtime, connection } = await connectToProject(ORDERS_SQL);
  await project.query('vacuum orders');
  const [expectedSizes] = await project.query(
    `select pg_table_size('orders')::int as "tableBytes", pg_indexes_size('orders')::int as "indexBytes"`,
  );

  const [largest] = await fetchRelationSizes(runtime, connection.id);

  expect(largest).toEqual({ schema: 'public', name: 'orders', ...expectedSizes });
});

test('partitions are ranked together under their parent', async () => {
  const { runtime, connection } = await connectToProject(`${ORDERS_SQL};
    create table events (id int) partition by hash (id);
    create table events_0 partition of events for values with (modulus 2, remainder 0);
    create table events_1 partition of events for values with (modulus 2, remainder 1);
    insert into events select generate_series(1, 16000)`);

  const relations = await fetchRelationSizes(runtime, connection.id);

  expect(relations.filter(({ schema }) => schema === 'public').map(({ name }) => name)).toEqual([
    'events',
    'orders',
  ]);
});

test('reading sizes gives up with a lock timeout while a table is locked', async () => {
  const { project, runtime, connection } = await connectToProject(ORDERS_SQL);
  await lockOrders(project);

  expect(await fetchRelationSizes(runtime, connection.id).catch(isLockTimeout)).toBe(true);
});

test('disk reads load while a table is locked', async () => {
  const { project, runtime, connection } = await connectToProject(ORDERS_SQL);
  // A rewrite bypasses the buffer cache, so the next scan reads from disk.
  await project.query('vacuum full orders');
  await project.query('select count(status) from orders; select pg_stat_force_next_flush()');
  await lockOrders(project);

  const tables = await fetchDiskReads(runtime, connection.id);

  expect(tables[0]).toMatchObject({ name: 'orders', readBytes: tables[0].read * 8192 });
});
