import { screen } from '@testing-library/react-native';

import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { refreshDashboard } from '../../../src/domain/dashboard/refreshDashboard';
import { HOUR_MS } from '../../../src/utils/duration';
import { openChart } from '../../support/chartDetail';
import { ORDERS_SQL, startLockChain } from '../../support/lockChain';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
const createProject = () => standIn.createProject({ sql: ORDERS_SQL });

function listSignalRequests() {
  return standIn.getSqlRequests().filter(({ body }) => /pg_(cancel|terminate)_backend/.test(body.query));
}

describe('connections', () => {
  async function openLockChain(token?) {
    const project = await createProject();
    await startLockChain(project);
    return openChart('activeConnections', { standIn, project, token });
  }

  test('declining the confirmation sends no signal', async () => {
    const { user } = await openLockChain();

    await user.press(await screen.findByRole('button', { name: 'End session of reports' }));
    await user.press(screen.getByRole('button', { name: 'Keep session' }));

    expect(listSignalRequests()).toEqual([]);
  });

  test('an idle transaction offers no Cancel query, which would not release its locks', async () => {
    await openLockChain();
    await screen.findByText('Blocking 2');

    expect(screen.queryByRole('button', { name: 'Cancel query of reports' })).toBeNull();
  });

  test('a refusal is explained above the sessions', async () => {
    const { user } = await openLockChain(TEST_TOKENS.readOnlyDatabase);

    await user.press(await screen.findByRole('button', { name: 'End session of reports' }));
    await user.press(screen.getByRole('button', { name: 'End session' }));

    expect(await screen.findByText(/Use a token with “Database: Read-write”/)).toBeOnTheScreen();
  });

  test('a locked table leads from the sizes to its blocker', async () => {
    const project = await createProject();
    await (await project.connect('migrations')).query('begin; lock table orders in access exclusive mode');
    const { user } = await openChart('dbSize', { standIn, project });

    await user.press(await screen.findByRole('button', { name: 'See who' }));

    expect(await screen.findByText(/migrations · idle in transaction/)).toBeOnTheScreen();
  });
});

describe('slow queries', () => {
  const STATEMENT = {
    isQueryTruncated: false,
    role: 'postgres',
    rowCount: 1,
    maxTimeMs: 2500,
    databaseTimeMs: 20_000,
  };
  const STATEMENTS = [
    {
      ...STATEMENT,
      id: 1,
      query: 'select *\nfrom report',
      callCount: 2,
      meanTimeMs: 2000,
      totalTimeMs: 4000,
    },
    { ...STATEMENT, id: 2, query: 'select $1', callCount: 8000, meanTimeMs: 2, totalTimeMs: 16_000 },
  ];

  /** Preloading is server-wide, so these responses stand in for a server that has the extension loaded. */
  async function openStatements() {
    const project = await createProject();
    await standIn.addFault({ kind: 'hold', bodyIncludes: 'largest_tables' });
    await standIn.addFault({ kind: 'response', status: 201, body: STATEMENTS, bodyIncludes: 'mean_rank' });
    return openChart('slowQueries', { standIn, project });
  }

  test('Total time puts the most called statement first', async () => {
    const { user } = await openStatements();

    await user.press(await screen.findByRole('radio', { name: 'Total time' }));

    expect(screen.getAllByText(/ calls · /)[0]).toHaveTextContent(
      '8,000 calls · 2 ms mean · 80% of query time',
    );
  });

  test('Copy SQL copies the whole statement', async () => {
    const { user, services } = await openStatements();

    await user.press(await screen.findByText('select * from report'));
    await user.press(await screen.findByRole('button', { name: 'Copy SQL' }));

    expect(await services.clipboard.getText()).toBe('select *\nfrom report');
  });

  test('a project without the extension is told how to enable it', async () => {
    const project = await createProject();
    await project.queryAsSuperuser('drop extension pg_stat_statements');

    await openChart('slowQueries', { standIn, project });

    expect(
      await screen.findByText(/pg_stat_statements.*(Extensions|shared_preload_libraries)/),
    ).toBeOnTheScreen();
  });
});

test('the cache insights show the recent ratio beside the cumulative one', async () => {
  const prepare = async ({ runtime, connection, services }) => {
    await refreshDashboard(runtime, connection.id, { trigger: 'manual' });
    runtime.stores.metricSnapshots.updateRecord(connection.id, {
      previousHeapBlocks: { hit: 870, read: 30, takenAt: 0 },
      heapBlocks: { hit: 900, read: 100, takenAt: 1 },
    });
    services.networkStatus.setOnline(false);
  };

  await openChart('cacheHit', { standIn, project: await createProject(), prepare });

  expect(await screen.findByLabelText('Since previous sample: 30%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cumulative: 90%')).toBeOnTheScreen();
});

test('a table’s insights show its growth over the range', async () => {
  const prepare = ({ runtime, connection }) =>
    runtime.sampleStore.appendSamples(connection.id, [
      { seriesId: 'tableRows.public.orders', takenAt: Date.now() - 2 * HOUR_MS, value: 4000 },
    ]);

  await openChart('tableRows.public.orders', { standIn, project: await createProject(), prepare });

  expect(await screen.findByLabelText(/^Growth: \+\d/)).toBeOnTheScreen();
});

test('API requests are split by service', async () => {
  const counts = {
    total_rest_requests: 75,
    total_auth_requests: 25,
    total_storage_requests: 0,
    total_realtime_requests: 0,
  };
  const timestamp = new Date(Math.floor(Date.now() / HOUR_MS - 1) * HOUR_MS).toISOString();
  const project = await createProject();
  await standIn.addFault({
    kind: 'response',
    status: 200,
    body: { result: [{ timestamp, ...counts }] },
    pathIncludes: 'api-counts',
  });

  await openChart('apiRequests', { standIn, project });

  expect(await screen.findByLabelText('Auth: 25, 25%')).toBeOnTheScreen();
});

describe('faults', () => {
  let project;
  beforeAll(async () => {
    project = await createProject();
  });

  function openSizesWithFault(fault) {
    const prepare = () => standIn.addFault({ ...fault, bodyIncludes: 'pg_indexes_size' });
    return openChart('dbSize', { standIn, project, prepare });
  }

  test.each([
    [{ kind: 'unauthorized' }],
    [{ kind: 'missingPermission', permission: 'database_read' }],
    [{ kind: 'rateLimited' }],
    [{ kind: 'serverError' }],
    [{ kind: 'malformedJson' }],
    [{ kind: 'droppedConnection' }],
    [{ kind: 'response', status: 201, body: [{ unexpected: 1 }] }],
  ])('%j ends in an error state', async fault => {
    await openSizesWithFault(fault);

    expect(await screen.findByText('Could not load sizes')).toBeOnTheScreen();
  });

  test('Try again loads the insight', async () => {
    const { user } = await openSizesWithFault({ kind: 'malformedJson', count: 1 });

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: /^orders.*Indexes/ })).toBeOnTheScreen();
  });

  test('a failed refresh keeps the old insight and marks it', async () => {
    const { user } = await openChart('dbSize', { standIn, project });
    await screen.findByRole('button', { name: /^orders.*Indexes/ });
    await standIn.addFault({ kind: 'malformedJson', bodyIncludes: 'pg_indexes_size' });

    await user.press(screen.getByRole('button', { name: 'Refresh' }));

    expect(await screen.findByText('These sizes may be out of date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^orders.*Indexes/ })).toBeOnTheScreen();
  });

  test('a paused project shows that the insight waits for it', async () => {
    const pausedProject = await createProject();
    const prepare = () => standIn.setProjectStatus(pausedProject.ref, PROJECT_STATUSES.paused);

    await openChart('dbSize', { standIn, project: pausedProject, prepare });

    expect(await screen.findByText('This loads when the project resumes.')).toBeOnTheScreen();
  });
});
