import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject({ name: 'inventory', sql: 'create table items (id int)' });
});

async function sendRequest(
  path: string,
  { token = TEST_TOKENS.valid as string, body = undefined as unknown } = {},
) {
  const response = await fetch(`${standIn.url}/v1${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: body ? JSON.stringify(body) : undefined,
  });
  return { status: response.status, body: await response.json() };
}

function sendSql(query: string, { endpoint = 'query', token = TEST_TOKENS.valid as string } = {}) {
  return sendRequest(`/projects/${project.ref}/database/${endpoint}`, { token, body: { query } });
}

test('lists only the databases with its own prefix', async () => {
  const { body } = await sendRequest('/projects');

  expect(body).toMatchObject([{ name: 'inventory', ref: expect.stringMatching(/^[a-z]{20}$/) }]);
});

test('rejects the revoked token with 401', async () => {
  expect(await sendRequest('/projects', { token: TEST_TOKENS.revoked })).toEqual({
    status: 401,
    body: { message: 'Unauthorized' },
  });
});

test('names the permission that a scoped token lacks', async () => {
  expect(await sendRequest('/projects', { token: TEST_TOKENS.noProjectList })).toMatchObject({
    status: 403,
    body: { error: { missing_permissions: ['projects_read'] } },
  });
});

test('runs SQL as a role that is not a superuser', async () => {
  expect(await sendSql('show is_superuser')).toEqual({ status: 201, body: [{ is_superuser: 'off' }] });
});

test.each([
  ['the read-only endpoint', { endpoint: 'query/read-only' }],
  ['a read-only token', { token: TEST_TOKENS.readOnlyDatabase }],
])('%s refuses a write with SQLSTATE 25006', async (_name, options) => {
  const { body } = await sendSql('insert into items values (1)', options);

  expect(body.message).toMatch(/^Failed to run sql query: ERROR: {2}25006: /);
});

test('rolls back a transaction that a request leaves open', async () => {
  await sendSql('begin; insert into items values (1)');

  expect((await sendSql('select count(*) from items')).body).toEqual([{ count: 0 }]);
});

test('a paused project answers SQL with 544', async () => {
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);

  expect((await sendSql('select 1')).status).toBe(544);
});

test('a fault affects only the given number of matching requests', async () => {
  await standIn.addFault({ kind: 'rateLimited', pathIncludes: '/database/', count: 1 });

  await sendRequest('/projects');
  await sendSql('select 1');
  await sendSql('select 1');

  expect(standIn.getRequests().map(({ status }) => status)).toEqual([200, 429, 201]);
});

test('a dropped connection rejects the request', async () => {
  await standIn.addFault({ kind: 'droppedConnection' });

  await expect(sendRequest('/projects')).rejects.toThrow('terminated');
});

test('the request log holds the body, status and response size', async () => {
  await sendSql('select 1 as a');

  expect(await standIn.fetchRequests()).toEqual([
    {
      method: 'POST',
      path: `/v1/projects/${project.ref}/database/query`,
      body: { query: 'select 1 as a' },
      status: 201,
      responseBytes: 9,
    },
  ]);
});

test('pages snippets with a cursor', async () => {
  await standIn.addSnippets(project.ref, [
    { name: 'First', sql: 'select 1' },
    { name: 'Second', sql: 'select 2' },
  ]);

  const firstPage = await sendRequest('/snippets?limit=1');
  const secondPage = await sendRequest(`/snippets?limit=1&cursor=${firstPage.body.cursor}`);

  expect(secondPage.body).toEqual({ data: [expect.objectContaining({ name: 'Second' })] });
});

test('reports 24 hourly API counts for one day', async () => {
  const { body } = await sendRequest(
    `/projects/${project.ref}/analytics/endpoints/usage.api-counts?interval=1day`,
  );

  expect(body.result).toHaveLength(24);
});
