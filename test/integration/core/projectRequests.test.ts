import { inspect } from 'node:util';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { getConnection } from '../../../src/domain/connections/connections';
import { runReadOnlySql, runSql } from '../../../src/domain/connections/projectRequests';
import { describeError } from '../../../src/networking/describeError';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
const SQL_PATH = { pathIncludes: '/database/query' };
let project;
let runtime;
let services;
let connection;

beforeAll(async () => {
  project = await standIn.createProject();
});
beforeEach(async () => {
  ({ runtime, services, connection } = await createTestRuntime({ standIn, project }));
});
afterEach(() => jest.useRealTimers());

const selectOne = () => runReadOnlySql(runtime, connection.id, { query: 'select 1 as one' });
const catchError = () => selectOne().catch(error => error);
const getStatus = () => getConnection(runtime, connection.id).status;

test('a statement resolves with its rows', async () => {
  expect(await selectOne()).toEqual([{ one: 1 }]);
});

test.each([
  [{ kind: 'unauthorized' }, 'Token rejected — update it', 'unauthorized'],
  [
    { kind: 'missingPermission', permission: 'database_read' },
    'This token needs the “Database: Read” permission.',
    'ok',
  ],
  [{ kind: 'forbidden' }, 'Your Supabase account is not allowed to do this in this project.', 'ok'],
  [{ kind: 'serverError' }, 'Supabase had a problem (error 502). Try again in a moment.', 'unreachable'],
  [{ kind: 'droppedConnection' }, 'Supabase could not be reached.', 'unreachable'],
  [{ kind: 'malformedJson' }, 'Supabase sent an answer that Rowlight could not read.', 'ok'],
])('the fault %j gives "%s" and the status %s', async (fault, expectedText, expectedStatus) => {
  await standIn.addFault({ ...fault, ...SQL_PATH });

  expect([describeError(await catchError()), getStatus()]).toEqual([expectedText, expectedStatus]);
});

test('an error holds no trace of the token', async () => {
  await standIn.addFault({ kind: 'droppedConnection' });

  expect(inspect(await catchError(), { depth: null, showHidden: true })).not.toContain(TEST_TOKENS.valid);
});

test('a request without an answer times out after 30 s', async () => {
  await standIn.addFault({ kind: 'hold', ...SQL_PATH });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  let text = null;
  const request = catchError().then(error => (text = describeError(error)));

  await jest.advanceTimersByTimeAsync(29_999);
  expect(text).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(await request).toBe('Timed out');
});

test('a failure on a paused project is reported as paused', async () => {
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);

  expect([describeError(await catchError()), getStatus()]).toEqual(['This project is paused.', 'paused']);
});

test('a project that is known to be paused gets no SQL', async () => {
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);
  await catchError();
  await standIn.clearRequests();

  await catchError();

  expect(standIn.getRequests().map(({ path }) => path)).toEqual([`/v1/projects/${project.ref}`]);
});

test.each(['paused', 'restoring', 'removed'])('a %s project recovers with the next request', async state => {
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES[state]);
  await catchError();
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.active);

  expect([await selectOne(), getStatus()]).toEqual([[{ one: 1 }], 'ok']);
});

test('an unreachable project recovers with the next request', async () => {
  await standIn.addFault({ kind: 'serverError', count: 1 });
  await catchError();

  await selectOne();

  expect(getStatus()).toBe('ok');
});

test('after a 429, nothing is sent until the stated time', async () => {
  await standIn.addFault({ kind: 'rateLimited', retryAfterSeconds: 42, count: 1 });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await catchError();

  jest.setSystemTime(Date.now() + 41_000);
  expect(describeError(await catchError())).toBe('Supabase is limiting requests. Try again in 1 s.');
  expect(standIn.getSqlRequests()).toHaveLength(1);
  jest.setSystemTime(Date.now() + 1_000);
  expect(await selectOne()).toEqual([{ one: 1 }]);
});

test('a write that meets a server error is sent once', async () => {
  await standIn.addFault({ kind: 'serverError', count: 1 });

  await runSql(runtime, connection.id, { query: 'create table once ()' }).catch(() => {});

  expect(standIn.getSqlRequests()).toHaveLength(1);
});

test('offline, nothing is sent', async () => {
  services.networkStatus.setOnline(false);

  expect([describeError(await catchError()), standIn.getRequests()]).toEqual(['You are offline.', []]);
});

test('a failed keystore read does not mark the token as rejected', async () => {
  services.secretStore.setLocked(true);

  expect([(await catchError()).failure, getStatus()]).toEqual([{ kind: 'keystore' }, 'ok']);
});

test('switching connection cancels a request in flight', async () => {
  await standIn.addFault({ kind: 'hold', ...SQL_PATH });
  const request = catchError();

  await connectProject(runtime, { projectName: project.name });

  expect((await request).failure).toEqual({ kind: 'cancelled' });
});
