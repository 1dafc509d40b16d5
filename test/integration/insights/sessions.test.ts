import { openConnection } from '../../../dev/standIn/database/connections';
import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { describeSignalError, fetchSessions, signalSession } from '../../../src/domain/insights/sessions';
import { createTestRuntime } from '../../support/createTestRuntime';
import { ORDERS_SQL, startLockChain, startQuery } from '../../support/lockChain';
import { setUpStandIn } from '../../support/setUpStandIn';

const QUERY_CANCELED = '57014';
const ADMIN_SHUTDOWN = '57P01';

const standIn = setUpStandIn();

async function connectToProject(token?) {
  const project = await standIn.createProject({ sql: ORDERS_SQL });
  const { runtime, connection } = await createTestRuntime({ standIn, project, token });
  const listSessions = async () => (await fetchSessions(runtime, connection.id)).sessions;
  const sendSignal = (session, signal) => signalSession(runtime, connection.id, session, signal);
  return { project, listSessions, sendSignal };
}

async function startSleepingSession(token?) {
  const context = await connectToProject(token);
  const client = await context.project.connect('worker');
  const { outcome } = await startQuery(context.project, client, 'select pg_sleep(600)');
  const [session] = await context.listSessions();
  return { ...context, client, outcome, session };
}

test('a lock chain is listed from its root blocker down', async () => {
  const { project, listSessions } = await connectToProject();
  await startLockChain(project);

  const sessions = await listSessions();

  expect(
    sessions.map(({ name, state, blockedCount, blocker }) => [name, state, blockedCount, blocker?.name]),
  ).toEqual([
    ['reports', 'idleInTransaction', 2, undefined],
    ['migrations', 'blocked', 0, 'reports'],
    ['api', 'blocked', 0, 'migrations'],
  ]);
});

test('an idle session is listed when it holds an advisory lock that another waits for', async () => {
  const { project, listSessions } = await connectToProject();
  await (await project.connect('holder')).query('select pg_advisory_lock(1)');
  await startQuery(project, await project.connect('waiter'), 'select pg_advisory_xact_lock(1)');

  expect((await listSessions()).map(({ name, state }) => [name, state])).toEqual([
    ['holder', 'idle'],
    ['waiter', 'blocked'],
  ]);
});

test('idle sessions and the listing query itself are not listed', async () => {
  const { project, listSessions } = await connectToProject();
  await project.connect('idle pool');

  expect(await listSessions()).toEqual([]);
});

test('cancelling stops the query and keeps the session', async () => {
  const { sendSignal, session, outcome, client } = await startSleepingSession();

  expect(await sendSignal(session, 'cancel')).toBe('signalled');

  expect(await outcome).toBe(QUERY_CANCELED);
  expect((await client.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('terminating disconnects the session', async () => {
  const { sendSignal, session, outcome } = await startSleepingSession();

  expect(await sendSignal(session, 'terminate')).toBe('signalled');

  expect(await outcome).toBe(ADMIN_SHUTDOWN);
});

test.each(['cancel', 'terminate'])(
  '%s spares a backend with the same pid and another start time',
  async signal => {
    const { sendSignal, session, listSessions } = await startSleepingSession();

    expect(await sendSignal({ ...session, backendStart: '2020-01-01T00:00:00+00:00' }, signal)).toBe(
      'sessionGone',
    );

    expect(await listSessions()).toMatchObject([{ pid: session.pid, state: 'running' }]);
  },
);

test('cancelling spares a later query of the same session', async () => {
  const { project, sendSignal, session, outcome, client, listSessions } = await startSleepingSession();
  await sendSignal(session, 'cancel');
  await outcome;
  await startQuery(project, client, 'select pg_sleep(601)');

  expect(await sendSignal(session, 'cancel')).toBe('queryFinished');

  expect(await listSessions()).toMatchObject([{ query: 'select pg_sleep(601)', state: 'running' }]);
});

test('the refusal to stop a superuser is explained', async () => {
  const { project, listSessions, sendSignal } = await connectToProject();
  await startQuery(
    project,
    await openConnection({ databaseName: project.databaseName }),
    'select pg_sleep(600)',
  );
  const [session] = await listSessions();

  expect(await sendSignal(session, 'terminate').catch(describeSignalError)).toMatch('belongs to a superuser');
});

test('the refusal of a read-only token names the permission to add', async () => {
  const { sendSignal, session } = await startSleepingSession(TEST_TOKENS.readOnlyDatabase);

  expect(await sendSignal(session, 'cancel').catch(describeSignalError)).toMatch('“Database: Read-write”');
});

test('a signal whose response is lost is sent once and reported as uncertain', async () => {
  const { sendSignal, session } = await startSleepingSession();
  await standIn.clearRequests();
  await standIn.addFault({ kind: 'droppedConnection', bodyIncludes: 'pg_cancel_backend' });

  expect(await sendSignal(session, 'cancel').catch(describeSignalError)).toMatch(
    'may or may not have stopped',
  );
  expect(standIn.getSqlRequests()).toHaveLength(1);
});
