import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRefreshStatus } from '../../../src/domain/dashboard/refreshDashboard';
import { updatePreferences } from '../../../src/domain/preferences';
import { SECOND_MS } from '../../../src/utils/duration';
import { launchApp, renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { setAppState } from '../../support/systemEvents';
import { countMetricsRequests, METRICS_SQL_MARKER, waitUntil } from './dashboardSupport';

const LIVE_SWITCH = { name: /^Live updates/ };
const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject();
});
afterEach(() => jest.useRealTimers());

/** Renders Home under a fake clock and waits for its first refresh. */
async function renderHome() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const app = await renderApp({ standIn, project });

  /** Runs the clock, lets a refresh that is in flight finish, and returns the number of requests so far. */
  async function countRequestsAfter(seconds: number): Promise<number> {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
      await waitUntil(() => !getRefreshStatus(app.runtime, app.connection.id).isRefreshing);
    });
    return countMetricsRequests(standIn);
  }

  expect(await countRequestsAfter(0)).toBe(1);
  return { ...app, countRequestsAfter };
}

test('Home polls after 30 s', async () => {
  const { countRequestsAfter } = await renderHome();

  expect(await countRequestsAfter(30)).toBe(2);
});

test('the age of the data keeps itself current', async () => {
  const { countRequestsAfter } = await renderHome();

  await countRequestsAfter(12);

  expect(screen.getByText(/updated 12 s ago/)).toBeOnTheScreen();
});

test('polling stops in the background and refreshes on return', async () => {
  const { countRequestsAfter } = await renderHome();

  await setAppState('background');
  expect(await countRequestsAfter(90)).toBe(1);

  await setAppState('active');
  expect(await countRequestsAfter(0)).toBe(2);
});

test('polling stops on another tab and refreshes on return', async () => {
  const { countRequestsAfter } = await renderHome();

  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(await countRequestsAfter(90)).toBe(1);

  await fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  expect(await countRequestsAfter(0)).toBe(2);
});

test('turning auto-refresh off stops polling', async () => {
  const { countRequestsAfter } = await renderHome();

  await fireEvent.press(screen.getByRole('switch', LIVE_SWITCH));

  expect(await countRequestsAfter(90)).toBe(1);
});

test('auto-refresh stays off after a restart', async () => {
  const { user, services } = await renderApp({ standIn, project });
  await user.press(await screen.findByRole('switch', LIVE_SWITCH));

  await launchApp(services);

  expect(await screen.findByRole('switch', LIVE_SWITCH)).not.toBeChecked();
});

test('with auto-refresh off, Home loads once the connection recovers', async () => {
  await renderApp({
    standIn,
    project,
    async prepare({ runtime }) {
      updatePreferences(runtime, { isAutoRefreshEnabled: false });
      await standIn.addFault({
        kind: 'rateLimited',
        retryAfterSeconds: 1,
        bodyIncludes: METRICS_SQL_MARKER,
        count: 1,
      });
    },
  });

  expect(await screen.findByText('Database size')).toBeOnTheScreen();
});
