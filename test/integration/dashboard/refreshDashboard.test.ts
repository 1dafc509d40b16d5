import { connectProject } from '../../../dev/scenarios/connectProject';
import { generateSamples } from '../../../dev/scenarios/generateSamples';
import { getChart, listCharts } from '../../../src/domain/charts/charts';
import { loadRangeSeries } from '../../../src/domain/charts/ranges';
import { deleteConnection } from '../../../src/domain/connections/deleteConnection';
import { refreshDashboard } from '../../../src/domain/dashboard/refreshDashboard';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/duration';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import {
  addOrderCountChart,
  countMetricsRequests,
  METRICS_SQL_MARKER,
  ORDERS_SQL,
  waitUntil,
} from './dashboardSupport';

const USAGE_PATH = 'usage.api-counts';
const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject({ sql: ORDERS_SQL });
});
afterEach(() => jest.restoreAllMocks());

async function setUpDashboard({ isSubscribed = true } = {}) {
  const { runtime, connection } = await createTestRuntime({ standIn, project, isSubscribed });
  return {
    runtime,
    connection,
    refresh: (signal?: AbortSignal) =>
      refreshDashboard(runtime, connection.id, { trigger: 'manual', signal }),
    findChart: (chartId: string) => getChart(runtime, connection.id, chartId),
    listSampleKeys: () => runtime.keyValueStore.listKeys().filter(key => key.startsWith('samples/')),
  };
}

function moveClock(offsetMs: number): void {
  const nowMs = Date.now() + offsetMs;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

function countUsageRequests(): number {
  return standIn.getRequests().filter(({ path }) => path.includes(USAGE_PATH)).length;
}

async function holdMetricsRequest(startRefresh: () => Promise<void>) {
  await standIn.addFault({ kind: 'hold', bodyIncludes: METRICS_SQL_MARKER, count: 1 });
  const pendingRefresh = startRefresh();
  await waitUntil(() => countMetricsRequests(standIn) === 1);
  return { pendingRefresh };
}

test('refreshes that start together send one request and record one sample', async () => {
  const { refresh, findChart } = await setUpDashboard();

  await Promise.all([refresh(), refresh(), refresh()]);

  expect(countMetricsRequests(standIn)).toBe(1);
  expect(findChart('dbSize')!.series.points).toHaveLength(1);
});

test.each(['serverError', 'malformedJson', 'droppedConnection', 'rateLimited', 'unauthorized'] as const)(
  'a refresh that fails with %s stores no sample',
  async kind => {
    const { refresh, listSampleKeys } = await setUpDashboard();
    await standIn.addFault({ kind, bodyIncludes: METRICS_SQL_MARKER });

    await refresh();

    expect(listSampleKeys()).toEqual([]);
  },
);

test('an aborted refresh ends without waiting for the response', async () => {
  const { refresh, listSampleKeys } = await setUpDashboard();
  const controller = new AbortController();
  const { pendingRefresh } = await holdMetricsRequest(() => refresh(controller.signal));

  controller.abort();
  await pendingRefresh;

  expect(listSampleKeys()).toEqual([]);
});

test('a response that arrives after the connection is deleted stores nothing', async () => {
  const { runtime, connection, refresh } = await setUpDashboard();
  const { pendingRefresh } = await holdMetricsRequest(refresh);

  await deleteConnection(runtime, connection);
  await standIn.releaseHeldRequests();
  await pendingRefresh;

  expect(runtime.keyValueStore.listKeys().filter(key => key.includes(connection.id))).toEqual([]);
});

test('a late response does not land on the connection that became active meanwhile', async () => {
  const otherProject = await standIn.createProject();
  const { runtime, refresh } = await setUpDashboard();
  const { pendingRefresh } = await holdMetricsRequest(refresh);

  const otherConnection = await connectProject(runtime, { projectName: otherProject.name });
  await standIn.releaseHeldRequests();
  await pendingRefresh;

  expect(listCharts(runtime, otherConnection.id).filter(chart => chart.value !== null)).toEqual([]);
});

test('a refresh removes the samples that are older than 7 days', async () => {
  const { refresh, listSampleKeys } = await setUpDashboard();
  await refresh();
  const expiringKeys = listSampleKeys();

  moveClock(8 * DAY_MS);
  await refresh();

  expect(expiringKeys).not.toEqual([]);
  expect(listSampleKeys().filter(key => expiringKeys.includes(key))).toEqual([]);
});

test('generated samples cover 7 days and end at the current value', async () => {
  const { runtime, connection, refresh, findChart } = await setUpDashboard();
  await refresh();

  generateSamples(runtime, connection.id);

  const chart = findChart('dbSize')!;
  const { series, startMs } = loadRangeSeries(runtime.sampleStore, chart, '7d', Date.now());
  expect(series.points[0]!.x - startMs).toBeLessThan(20 * MINUTE_MS);
  expect(chart.series.points.at(-2)!.y! / chart.value!).toBeCloseTo(1, 3);
});

describe('API requests', () => {
  test('have 24 hours of history after the first refresh', async () => {
    const { refresh, findChart } = await setUpDashboard();

    await refresh();

    expect(findChart('apiRequests')!.series.points).toHaveLength(24);
  });

  test('are fetched at most every 5 minutes', async () => {
    const { refresh } = await setUpDashboard();
    await refresh();

    moveClock(4 * MINUTE_MS);
    await refresh();
    expect(countUsageRequests()).toBe(1);

    moveClock(MINUTE_MS);
    await refresh();
    expect(countUsageRequests()).toBe(2);
  });

  test('have no card when the token lacks the permission', async () => {
    const { refresh, findChart } = await setUpDashboard();
    await standIn.addFault({ kind: 'missingPermission', pathIncludes: USAGE_PATH });

    await refresh();

    expect(findChart('apiRequests')).toBeNull();
  });

  test('keep their history after a failure', async () => {
    const { refresh, findChart } = await setUpDashboard();
    await refresh();
    const { value } = findChart('apiRequests')!;
    await standIn.addFault({ kind: 'serverError', pathIncludes: USAGE_PATH });

    moveClock(5 * MINUTE_MS);
    await refresh();

    expect(findChart('apiRequests')).toMatchObject({
      value,
      problem: 'Supabase had a problem (error 502). Try again in a moment.',
    });
  });

  test('do not delay the preset cards', async () => {
    const { refresh, findChart } = await setUpDashboard();
    await standIn.addFault({ kind: 'hold', pathIncludes: USAGE_PATH, count: 1 });

    const pendingRefresh = refresh();
    await waitUntil(() => countUsageRequests() === 1);

    expect(findChart('dbSize')!.value).toBeGreaterThan(0);
    await standIn.releaseHeldRequests();
    await pendingRefresh;
  });
});

describe('query charts', () => {
  test('refresh with the dashboard', async () => {
    const { runtime, connection, refresh, findChart } = await setUpDashboard();
    addOrderCountChart(runtime, connection.id);

    await refresh();

    expect(findChart('orderCount')!.value).toBe(120);
  });

  test('send no request without a subscription', async () => {
    const { runtime, connection, refresh } = await setUpDashboard({ isSubscribed: false });
    addOrderCountChart(runtime, connection.id);

    await refresh();

    expect(standIn.getSqlRequests()).toHaveLength(1);
  });

  test('that wait for a lock neither hold back the preset cards nor run twice', async () => {
    const { runtime, connection, refresh, findChart } = await setUpDashboard();
    addOrderCountChart(runtime, connection.id);
    const session = await project.connect();
    await session.query('begin; lock table orders in access exclusive mode');
    const firstRefresh = refresh();
    await waitUntil(() => standIn.getSqlRequests().length === 2);

    const secondRefresh = refresh();
    await waitUntil(() => findChart('dbSize')!.series.points.length === 2);
    await session.query('rollback');
    await Promise.all([firstRefresh, secondRefresh]);

    expect(countMetricsRequests(standIn)).toBe(2);
    expect(standIn.getSqlRequests()).toHaveLength(3);
  });
});
