import { act, screen, waitFor } from '@testing-library/react-native';
import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { refreshDashboard } from '../../../src/domain/dashboard/refreshDashboard';
import type { TestRuntime } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { addOrderCountChart, METRICS_SQL_MARKER, ORDERS_SQL } from './dashboardSupport';

const SIZE_CARD = { name: /^Database size: [\d.]+ MB/ };
const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject({ sql: `${ORDERS_SQL} select pg_stat_force_next_flush()` });
});

function loadCache({ runtime, connection }: TestRuntime) {
  return refreshDashboard(runtime, connection.id, { trigger: 'manual' });
}

test('a first launch shows a skeleton, then the preset cards', async () => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: METRICS_SQL_MARKER, count: 1 });
  await renderApp({ standIn, project });
  expect(await screen.findByRole('progressbar', { name: 'Loading metrics' })).toBeOnTheScreen();
  await waitFor(() => expect(standIn.getSqlRequests()).toHaveLength(1));

  await standIn.releaseHeldRequests();

  expect(await screen.findByRole('button', SIZE_CARD)).toBeOnTheScreen();
  for (const name of [
    /^Active connections: \d+ of /,
    /^Cache hit ratio: /,
    /^Slow queries: /,
    'orders: 120 rows.',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('cached values show while the first request is still in flight', async () => {
  await renderApp({
    standIn,
    project,
    prepare: async device => {
      await loadCache(device);
      await standIn.addFault({ kind: 'hold' });
    },
  });

  expect(await screen.findByRole('button', SIZE_CARD)).toBeOnTheScreen();
});

test('Refresh shows the new value and its change', async () => {
  const growingProject = await standIn.createProject({
    sql: `${ORDERS_SQL} select pg_stat_force_next_flush()`,
  });
  const { user } = await renderApp({ standIn, project: growingProject });
  await screen.findByRole('button', { name: 'orders: 120 rows.' });
  await growingProject.query('insert into orders values (121), (122); select pg_stat_force_next_flush()');

  await user.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByRole('button', { name: /^orders: 122 rows. Up 2\./ })).toBeOnTheScreen();
});

test('offline, cached values show with the banner and Refresh is disabled', async () => {
  await renderApp({
    standIn,
    project,
    prepare: async device => {
      await loadCache(device);
      device.services.networkStatus.setOnline(false);
    },
  });

  expect(await screen.findByText('Offline — showing cached data')).toBeOnTheScreen();
  expect(screen.getByRole('button', SIZE_CARD)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});

test('a first launch offline loads once the phone is online', async () => {
  const { services } = await renderApp({
    standIn,
    project,
    prepare: device => device.services.networkStatus.setOnline(false),
  });
  await screen.findByText('This loads when you are back online.');

  await act(async () => services.networkStatus.setOnline(true));

  expect(await screen.findByRole('button', SIZE_CARD)).toBeOnTheScreen();
});

test('a paused project shows the paused banner', async () => {
  await renderApp({
    standIn,
    project,
    prepare: () => standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused),
  });

  expect(await screen.findByText('Project paused')).toBeOnTheScreen();
});

test('a failed first load can be tried again', async () => {
  await standIn.addFault({ kind: 'malformedJson', bodyIncludes: METRICS_SQL_MARKER, count: 1 });
  const { user } = await renderApp({ standIn, project });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', SIZE_CARD)).toBeOnTheScreen();
});

test.each([
  ['unauthorized', 'Token rejected — update it'],
  ['missingPermission', /^This token needs the /],
  ['rateLimited', 'Too many requests'],
  ['serverError', 'Offline — showing cached data'],
  ['droppedConnection', 'Offline — showing cached data'],
  ['malformedJson', 'Supabase sent an answer that Rowlight could not read.'],
] as const)('a refresh that fails with %s says so and keeps the cards', async (kind, expectedText) => {
  await renderApp({
    standIn,
    project,
    prepare: async device => {
      await loadCache(device);
      await standIn.addFault({ kind, bodyIncludes: METRICS_SQL_MARKER });
    },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', SIZE_CARD)).toBeOnTheScreen();
});

test('a query chart that fails says what to fix and leaves the other cards alone', async () => {
  await renderApp({
    standIn,
    project,
    prepare: ({ runtime, connection }) => addOrderCountChart(runtime, connection.id, 'select 1 as renamed'),
  });

  expect(await screen.findByRole('button', { name: /^Order count: no value\. .*count/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', SIZE_CARD)).toBeOnTheScreen();
});

test('without a subscription, a query chart is locked', async () => {
  await renderApp({
    standIn,
    project,
    isSubscribed: false,
    prepare: ({ runtime, connection }) => addOrderCountChart(runtime, connection.id),
  });

  expect(await screen.findByRole('button', { name: /^Order count: locked/ })).toBeOnTheScreen();
});

test('without a subscription, a card opens the Paywall', async () => {
  const { user } = await renderApp({ standIn, project, isSubscribed: false });

  await user.press(await screen.findByRole('button', SIZE_CARD));

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});
