import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { startPolling } from '../../../src/domain/dashboard/polling';
import { getRefreshStatus, refreshDashboard } from '../../../src/domain/dashboard/refreshDashboard';
import { getFailure } from '../../../src/networking/errors';
import { SECOND_MS } from '../../../src/utils/duration';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { countMetricsRequests, METRICS_SQL_MARKER, waitUntil } from './dashboardSupport';

const standIn = setUpStandIn();
let project: TestProject;
let stopPolling = () => {};

beforeAll(async () => {
  project = await standIn.createProject();
});
afterEach(() => {
  stopPolling();
  jest.useRealTimers();
});

/** Starts polling under a fake clock. */
async function setUpPolling() {
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  const getStatus = () => getRefreshStatus(runtime, connection.id);
  const waitUntilIdle = () => waitUntil(() => !getStatus().isRefreshing);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  stopPolling = startPolling(runtime, connection.id);

  /** Runs the clock for `durationSeconds`, and returns the seconds at which a metrics request was sent. */
  async function recordRequestTimes(durationSeconds: number): Promise<number[]> {
    const requestTimes: number[] = [];
    await waitUntilIdle();
    for (let second = 1; second <= durationSeconds; second += 1) {
      const previousRequestCount = countMetricsRequests(standIn);
      await jest.advanceTimersByTimeAsync(SECOND_MS);
      await waitUntilIdle();
      if (countMetricsRequests(standIn) > previousRequestCount) {
        requestTimes.push(second);
      }
    }
    return requestTimes;
  }

  const refreshManually = () => refreshDashboard(runtime, connection.id, { trigger: 'manual' });
  return { getStatus, waitUntilIdle, recordRequestTimes, refreshManually };
}

function failMetricsRequests(count: number) {
  return standIn.addFault({ kind: 'serverError', bodyIncludes: METRICS_SQL_MARKER, count });
}

test('polling refreshes at once', async () => {
  const { waitUntilIdle } = await setUpPolling();

  await waitUntilIdle();

  expect(countMetricsRequests(standIn)).toBe(1);
});

test('polling refreshes every 30 s', async () => {
  const { recordRequestTimes } = await setUpPolling();

  expect(await recordRequestTimes(100)).toEqual([30, 60, 90]);
});

test('stopped polling sends nothing', async () => {
  const { recordRequestTimes } = await setUpPolling();

  stopPolling();

  expect(await recordRequestTimes(100)).toEqual([]);
});

test('polling backs off to 120 s after 3 consecutive failures and recovers on success', async () => {
  await failMetricsRequests(4);
  const { recordRequestTimes } = await setUpPolling();

  expect(await recordRequestTimes(360)).toEqual([30, 60, 180, 300, 330, 360]);
});

test('failures that are not consecutive cause no backoff', async () => {
  await failMetricsRequests(2);
  const { recordRequestTimes } = await setUpPolling();
  await recordRequestTimes(60);

  await failMetricsRequests(2);

  expect(await recordRequestTimes(90)).toEqual([30, 60, 90]);
});

test('a successful manual refresh ends the backoff', async () => {
  await failMetricsRequests(3);
  const { recordRequestTimes, refreshManually } = await setUpPolling();
  await recordRequestTimes(70);

  await refreshManually();

  expect(await recordRequestTimes(60)).toEqual([30, 60]);
});

test('polling waits for the time that a rate limit states', async () => {
  await standIn.addFault({
    kind: 'rateLimited',
    retryAfterSeconds: 50,
    bodyIncludes: METRICS_SQL_MARKER,
    count: 1,
  });
  const { recordRequestTimes } = await setUpPolling();

  expect(await recordRequestTimes(80)).toEqual([50, 80]);
});

test('a request without a response times out after 30 s, and no other starts meanwhile', async () => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: METRICS_SQL_MARKER, count: 1 });
  const { getStatus, waitUntilIdle } = await setUpPolling();
  await waitUntil(() => countMetricsRequests(standIn) === 1);

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
  await waitUntilIdle();

  expect(getFailure(getStatus().error)).toEqual({ kind: 'timeout' });
  expect(countMetricsRequests(standIn)).toBe(1);
});

test('a project that is known to be paused gets no SQL until it resumes', async () => {
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);
  const { recordRequestTimes } = await setUpPolling();

  expect(await recordRequestTimes(120)).toEqual([]);

  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.active);
  expect(await recordRequestTimes(30)).toEqual([30]);
});
