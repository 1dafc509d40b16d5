import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshEntitlement } from '../../../src/domain/billing/entitlement';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { promoteQuery } from '../../support/queryCharts';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const SCHEMA_SQL = `
  create schema auth;
  create table auth.users (created_at timestamptz default now());
  insert into auth.users values (default), (default);
  create table sales (id serial primary key, total int, created_at timestamptz default now());
  insert into sales (total) values (5), (7), (30);
  create table archive as select timestamptz '2020-05-01' as created_at;`;
/** Only the builder's statement contains this text. */
const PREVIEW_REQUEST = { bodyIncludes: 'calendar' };

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject({ sql: SCHEMA_SQL });
});

async function openBuilder(options = {}) {
  const app = await renderApp({ standIn, project, ...options });
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press((await screen.findAllByRole(role, { name }))[0]!);
  await press('Add chart');
  return { ...app, press };
}

test('a starter adds its card in one tap', async () => {
  const { press } = await openBuilder();

  await press('Add Total users');

  expect(await screen.findByRole('button', { name: /^Total users: 2/ })).toBeOnTheScreen();
});

test('a starter that Home already has is not offered again', async () => {
  await openBuilder({ prepare: device => promoteQuery(device, 'select 2 as n', { name: 'Total users' }) });

  expect(await screen.findByRole('button', { name: 'Open Total users' })).toBeOnTheScreen();
});

test('a starter that fails saves nothing', async () => {
  const { press, runtime } = await openBuilder();
  await standIn.addFault({ kind: 'serverError', ...PREVIEW_REQUEST });

  await press('Add Signups per day');

  expect(await screen.findByText(/^Supabase had a problem/)).toBeOnTheScreen();
  expect(runtime.stores.savedQueries.listRecords()).toEqual([]);
});

test('a period without rows suggests a longer one', async () => {
  const { press } = await openBuilder();

  await press('Chart archive');

  expect(await screen.findByText('Nothing in this period')).toBeOnTheScreen();
});

test('a built chart is an ordinary saved query', async () => {
  const { press } = await openBuilder();
  await press('Chart sales');
  await screen.findByLabelText(/^Preview\. Sales per day: 3/);

  await press('Add to dashboard');
  await press('Queries', 'tab');

  expect(await screen.findByRole('button', { name: 'Run Sales per day' })).toBeOnTheScreen();
});

test('the preview of an earlier choice never replaces that of the latest', async () => {
  const { press } = await openBuilder();
  await standIn.addFault({ kind: 'hold', count: 1, ...PREVIEW_REQUEST });
  await press('Chart sales');
  await waitFor(() =>
    expect(standIn.getSqlRequests().some(({ body }) => body.query.includes('calendar'))).toBe(true),
  );

  await press('Sum', 'radio');
  await screen.findByLabelText(/^Preview\. Sales total per day: 42/);
  await act(() => standIn.releaseHeldRequests());

  expect(screen.getByLabelText(/^Preview\. Sales total per day: 42/)).toBeOnTheScreen();
});

test.each(['forbidden', 'serverError', 'malformedJson', 'droppedConnection'] as const)(
  'after the fault %s, the preview loads on Try again',
  async kind => {
    const { press } = await openBuilder();
    await standIn.addFault({ kind, count: 1, ...PREVIEW_REQUEST });
    await press('Chart sales');

    await press('Try again');

    expect(await screen.findByLabelText(/^Preview\. Sales per day: 3/)).toBeOnTheScreen();
  },
);

test.each([
  ['unauthorized', 'The query runs when the token is updated.'],
  ['rateLimited', 'The query runs when Supabase accepts requests again.'],
] as const)('the fault %s makes the preview wait', async (kind, message) => {
  const { press } = await openBuilder();
  await standIn.addFault({ kind, ...PREVIEW_REQUEST });

  await press('Chart sales');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to dashboard' })).toBeDisabled();
});

test('a choice made offline is previewed on reconnection', async () => {
  const { press, services } = await openBuilder();
  await press('Chart sales');
  await screen.findByLabelText(/^Preview\. /);
  await act(() => services.networkStatus.setOnline(false));
  await press('Average', 'radio');

  await act(() => services.networkStatus.setOnline(true));

  expect(await screen.findByLabelText(/^Preview\. Average sales total per day: 14/)).toBeOnTheScreen();
});

test('the builder locks when the subscription ends', async () => {
  const { services, runtime } = await openBuilder();

  services.billing.setOwnedPlan(null);
  await act(() => refreshEntitlement(runtime));

  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

describe('from a saved query', () => {
  async function openSavedQueries(sql: string) {
    const prepare = ({ runtime, connection }) =>
      createSavedQuery(runtime, connection.id, { name: 'Mine', sql });
    const app = await openBuilder({ prepare });
    await app.press('From a query', 'radio');
    return app;
  }

  test('a read becomes a card', async () => {
    const { press } = await openSavedQueries('select max(total) from sales');

    await press('Chart Mine');
    await press('Add to dashboard');

    expect(await screen.findByRole('button', { name: /^Mine: 30/ })).toBeOnTheScreen();
  });

  test('a write is not offered', async () => {
    await openSavedQueries('delete from sales returning total');

    expect(screen.getByText('No queries to chart')).toBeOnTheScreen();
  });

  test('a result without numbers says what to add', async () => {
    const { press } = await openSavedQueries("select 'a' as name");

    await press('Chart Mine');

    expect(await screen.findByText(/^A chart needs a column of numbers/)).toBeOnTheScreen();
  });

  test('an invalid divisor is shown beside its field and nothing is added', async () => {
    const { press, user, runtime } = await openSavedQueries('select 1 as n');
    await press('Chart Mine');
    await press('Title, units and colour');

    await user.type(screen.getByLabelText('Divide by'), '0');
    await press('Add to dashboard');

    expect(screen.getByText('Must be above 0')).toBeOnTheScreen();
    expect(runtime.stores.queryCharts.listRecords()).toEqual([]);
  });

  test('closing the sheet asks before typed text is lost', async () => {
    const { press, user } = await openSavedQueries('select 1 as n');
    await press('Chart Mine');
    await press('Title, units and colour');
    await user.type(screen.getByLabelText('Title'), 'One');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
