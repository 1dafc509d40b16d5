import { getChart, listCharts } from '../../../src/domain/charts/charts';
import { refreshDashboard } from '../../../src/domain/dashboard/refreshDashboard';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { ORDERS_SQL } from './dashboardSupport';

const standIn = setUpStandIn();

async function loadDashboard(project: TestProject) {
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  const refresh = () => refreshDashboard(runtime, connection.id, { trigger: 'manual' });
  await refresh();
  return {
    refresh,
    getSnapshot: () => runtime.stores.metricSnapshots.getRecord(connection.id)!,
    findChart: (chartId: string) => getChart(runtime, connection.id, chartId),
    listTableRows: () =>
      listCharts(runtime, connection.id)
        .filter(chart => chart.id.startsWith('tableRows.'))
        .map(chart => [chart.title, chart.value]),
  };
}

/** The rows are counted before the analyze, which would otherwise add to counters that are not yet flushed. */
async function createAnalysedProject(sql: string) {
  const project = await standIn.createProject({ sql: `${sql}; select pg_stat_force_next_flush()` });
  await project.queryAsSuperuser('analyze');
  return project;
}

function createTableSql(name: string, rowCount: number): string {
  return `create table ${name} as select generate_series(1, ${rowCount}) as id;`;
}

/** Preloading is a setting of the whole server, so each server can show only one of the two states. */
async function isExtensionPreloaded(project: TestProject): Promise<boolean> {
  const rows = await project.queryAsSuperuser(
    `select from pg_settings where name = 'pg_stat_statements.max'`,
  );
  return rows.length > 0;
}

describe('an empty database', () => {
  let project: TestProject;
  beforeAll(async () => {
    project = await standIn.createProject();
  });

  test('needs one read-only request for all preset cards', async () => {
    await loadDashboard(project);

    expect(standIn.getSqlRequests().map(request => request.path)).toEqual([
      `/v1/projects/${project.ref}/database/query/read-only`,
    ]);
  });

  test('has the size that PostgreSQL reports', async () => {
    const { findChart } = await loadDashboard(project);

    const [{ size }] = await project.query('select pg_database_size(current_database())::float8 as size');
    expect(findChart('dbSize')!.value! / size).toBeCloseTo(1, 1);
  });

  test('shows its connections against max_connections', async () => {
    const { findChart } = await loadDashboard(project);

    const [{ max_connections: maxConnections }] = await project.query('show max_connections');
    expect(findChart('activeConnections')!.value).toBeGreaterThanOrEqual(1);
    expect(findChart('activeConnections')!.valueCaption?.replace(',', '')).toBe(`of ${maxConnections}`);
  });

  test('has no largest tables', async () => {
    expect((await loadDashboard(project)).listTableRows()).toEqual([]);
  });

  test('has no cache hit ratio and records no sample of it', async () => {
    const { findChart } = await loadDashboard(project);

    expect(findChart('cacheHit')).toMatchObject({ value: null, series: { points: [] }, problem: null });
  });

  test('keeps the block counters of the previous refresh', async () => {
    const { refresh, getSnapshot } = await loadDashboard(project);
    const firstHeapBlocks = getSnapshot().heapBlocks;

    await refresh();

    expect(getSnapshot().previousHeapBlocks).toEqual(firstHeapBlocks);
  });
});

describe('the largest tables', () => {
  test('are the five with the most pages, with partitions summed and system schemas left out', async () => {
    const project = await createAnalysedProject(`
      create table events (id int) partition by range (id);
      create table events_low partition of events for values from (0) to (5000);
      create table events_high partition of events for values from (5000) to (maxvalue);
      insert into events select generate_series(1, 9000);
      create schema sales;
      create schema cron;
      ${createTableSql('cron.job_runs', 20_000)}
      ${createTableSql('orders', 7000)}
      ${createTableSql('sales.orders', 5000)}
      ${createTableSql('"Order ""x"".y"', 3000)}
      ${createTableSql('customers', 1000)}
      ${createTableSql('settings', 1)}`);

    expect((await loadDashboard(project)).listTableRows()).toEqual([
      ['events', 9000],
      ['orders', 7000],
      ['sales.orders', 5000],
      ['Order "x".y', 3000],
      ['customers', 1000],
    ]);
  });

  test('include a table that was never analysed', async () => {
    const project = await standIn.createProject({ sql: `${ORDERS_SQL} select pg_stat_force_next_flush()` });

    expect((await loadDashboard(project)).listTableRows()).toEqual([['orders', 120]]);
  });

  test('keep their row counts after the statistics are reset', async () => {
    const project = await createAnalysedProject(ORDERS_SQL);
    await project.queryAsSuperuser('select pg_stat_reset()');

    expect((await loadDashboard(project)).listTableRows()).toEqual([['orders', 120]]);
  });

  test('load while another session holds an access exclusive lock on them', async () => {
    const project = await createAnalysedProject(`${ORDERS_SQL}
      create table events (id int) partition by range (id);
      create table events_all partition of events default`);
    const session = await project.connect();
    await session.query('begin; lock table orders, events in access exclusive mode');

    expect((await loadDashboard(project)).listTableRows()).toEqual([
      ['orders', 120],
      ['events', 0],
    ]);
  });

  test('a table that leaves them keeps its chart, which says so', async () => {
    const project = await createAnalysedProject(ORDERS_SQL);
    const { refresh, findChart } = await loadDashboard(project);

    await project.query('drop table orders');
    await refresh();

    expect(findChart('tableRows.public.orders')).toMatchObject({
      value: 120,
      problem: 'This table is no longer one of the five largest, so it gets no new samples.',
    });
  });
});

describe('slow queries', () => {
  test('are counted when pg_stat_statements is in the schema extensions and preloaded', async () => {
    const project = await standIn.createProject();
    await project.query('select pg_sleep(1.05)');

    const { getSnapshot } = await loadDashboard(project);

    const { slowQueriesStatus, slowQueryCount } = getSnapshot();
    if (await isExtensionPreloaded(project)) {
      // On a loaded machine, the statements that created the project can be slow too.
      expect([slowQueriesStatus, slowQueryCount! >= 1]).toEqual(['available', true]);
    } else {
      expect([slowQueriesStatus, slowQueryCount]).toEqual(['notPreloaded', null]);
    }
  });

  test('are unavailable, not 0, when the extension is absent, and the other cards load', async () => {
    const project = await standIn.createProject();
    await project.queryAsSuperuser('drop extension pg_stat_statements');

    const { findChart } = await loadDashboard(project);

    expect(findChart('slowQueries')).toMatchObject({
      value: null,
      series: { points: [] },
      problem: 'Enable pg_stat_statements under Database › Extensions in Supabase.',
    });
    expect(findChart('dbSize')!.value).toBeGreaterThan(0);
  });

  test('are unavailable when the role may not read the extension', async () => {
    const project = await standIn.createProject();
    await project.queryAsSuperuser(
      'revoke execute on function extensions.pg_stat_statements(boolean) from public',
    );

    const { findChart } = await loadDashboard(project);

    expect(findChart('slowQueries')).toMatchObject({
      value: null,
      problem: expect.stringContaining('pg_stat_statements'),
    });
  });

  test('are unavailable when the extension is created but not preloaded', async () => {
    const recordedRow = {
      databaseSizeBytes: 7_631_663,
      connectionCount: 1,
      maxConnectionCount: 100,
      heapBlocks: { hit: 994, read: 6 },
      slowQueriesStatus: 'notPreloaded',
      slowQueryCount: null,
      largestTables: [],
    };
    const project = await standIn.createProject();
    await standIn.addFault({
      kind: 'response',
      status: 201,
      body: [recordedRow],
      pathIncludes: '/database/query',
    });

    const { findChart } = await loadDashboard(project);

    expect(findChart('slowQueries')).toMatchObject({
      value: null,
      problem: 'Add pg_stat_statements to shared_preload_libraries and restart the database.',
    });
    expect(findChart('cacheHit')!.value).toBe(99.4);
  });
});
