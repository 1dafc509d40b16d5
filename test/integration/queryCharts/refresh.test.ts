import { waitFor } from '@testing-library/react-native';

import { refreshEntitlement } from '../../../src/domain/billing/entitlement';
import { listQueryCharts } from '../../../src/domain/queryCharts/listQueryCharts';
import { refreshQueryCharts } from '../../../src/domain/queryCharts/refreshQueryCharts';
import { removeQueryChart } from '../../../src/domain/queryCharts/removeQueryChart';
import {
  addQueryChart,
  addQueryWithChart,
  updateQueryChart,
} from '../../../src/domain/queryCharts/saveQueryChart';
import { createRuntime } from '../../../src/runtime';
import { createTestRuntime, type TestRuntime } from '../../support/createTestRuntime';
import { promoteQuery } from '../../support/queryCharts';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const TOTAL_SQL = 'select sum(cents) as cents, count(*) as sales from sales';

const standIn = setUpStandIn();
let project: TestProject;
let device: TestRuntime;
let nowMs: number;

beforeAll(async () => {
  project = await standIn.createProject({
    sql: `create table sales (cents int);
      create function purge() returns int language sql as 'delete from sales; select 1'`,
  });
});
beforeEach(async () => {
  await project.query('truncate sales; insert into sales values (100)');
  nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  device = await createTestRuntime({ standIn, project });
});
afterEach(() => jest.restoreAllMocks());

/** Refreshes after `elapsedSeconds`, and returns the number of requests that it took. */
async function refresh(trigger: 'manual' | 'automatic' = 'manual', elapsedSeconds = 30) {
  nowMs += elapsedSeconds * 1000;
  await standIn.clearRequests();
  await refreshQueryCharts(device.runtime, device.connection.id, { trigger });
  return standIn.getSqlRequests().length;
}

/** Calls `interfere` while the request of a refresh is in flight. */
async function refreshDuring(interfere: () => void) {
  await standIn.clearRequests();
  await standIn.addFault({ kind: 'hold', count: 1 });
  const refreshing = refreshQueryCharts(device.runtime, device.connection.id, { trigger: 'manual' });
  await waitFor(() => expect(standIn.getSqlRequests()).toHaveLength(1), { timeout: 30_000 });
  interfere();
  await standIn.releaseHeldRequests();
  await refreshing;
}

function editSql(queryId: string, sql: string) {
  device.runtime.stores.savedQueries.updateRecord(queryId, { sql });
}

describe('history', () => {
  test('each refresh of a number chart adds a sample', async () => {
    const { getChart } = await promoteQuery(device, TOTAL_SQL, { divisor: 100 });
    await project.query('insert into sales values (250)');

    await refresh();

    expect(getChart().series.points.map(point => point.y)).toEqual([1, 3.5]);
  });

  test('NULL shows a dash and adds no sample', async () => {
    const { getChart } = await promoteQuery(device, TOTAL_SQL);
    await project.query('truncate sales');

    await refresh();

    expect(getChart()).toMatchObject({ value: null, series: { points: [{ y: 100 }] } });
  });

  test('a new divisor rescales the history', async () => {
    const { record, getChart } = await promoteQuery(device, TOTAL_SQL);
    await refresh();

    updateQueryChart(device.runtime, record.id, { ...record, divisor: 100 }, null);

    expect(getChart()).toMatchObject({ value: 1, series: { points: [{ y: 1 }, { y: 1 }] } });
  });

  test('a different column starts a new history', async () => {
    const { record, run, getChart } = await promoteQuery(device, TOTAL_SQL);
    await refresh();

    updateQueryChart(device.runtime, record.id, { ...record, yColumn: 'sales' }, run);

    expect(getChart().series.points.map(point => point.y)).toEqual([1]);
  });

  test('after Clear cache a number chart shows its last sample', async () => {
    const { getChart } = await promoteQuery(device, TOTAL_SQL);

    device.runtime.stores.chartResults.removeRecords();

    expect(getChart().value).toBe(100);
  });

  test('the last result survives a restart', async () => {
    await promoteQuery(device, "select 'a' as name, 7 as n");

    const restartedRuntime = await createRuntime(device.services);

    expect(listQueryCharts(restartedRuntime, device.connection.id)[0]?.value).toBe(7);
  });
});

describe('failures', () => {
  test('a renamed y column is named on the card, which keeps its last value', async () => {
    const { query, getChart } = await promoteQuery(device, TOTAL_SQL);
    editSql(query.id, 'select sum(cents) as revenue from sales');

    await refresh();

    expect(getChart()).toMatchObject({
      value: 100,
      problem: 'The query no longer returns “cents”. Edit the chart to pick a column.',
    });
  });

  test('a query edited into a delete sends nothing and says what to fix', async () => {
    const { query, getChart } = await promoteQuery(device, TOTAL_SQL);
    editSql(query.id, 'delete from sales returning cents');

    expect(await refresh()).toBe(0);
    expect(getChart().problem).toBe(
      'This query changes data, so it is not run. Edit it so that it only reads.',
    );
  });

  test('a function that deletes is refused by the server', async () => {
    const { query, getChart } = await promoteQuery(device, TOTAL_SQL);
    editSql(query.id, 'select purge() as cents');

    await refresh();

    expect(await project.query('select cents from sales')).toEqual([{ cents: 100 }]);
    expect(getChart().problem).toMatch(/changes data/);
  });

  test('one failing chart leaves the others to refresh', async () => {
    const failing = await promoteQuery(device, TOTAL_SQL);
    const working = await promoteQuery(device, TOTAL_SQL);
    editSql(failing.query.id, 'select cents from missing');
    await project.query('insert into sales values (1)');

    await refresh();

    expect(failing.getChart().problem).toBe('relation "missing" does not exist');
    expect(working.getChart()).toMatchObject({ value: 101, problem: null });
  });

  test.each(['forbidden', 'serverError', 'malformedJson', 'droppedConnection'] as const)(
    'the fault %s shows on the card until a refresh succeeds',
    async kind => {
      const { getChart } = await promoteQuery(device, TOTAL_SQL);
      await standIn.addFault({ kind, pathIncludes: '/database/query', count: 1 });

      await refresh();
      expect(getChart()).toMatchObject({ value: 100, problem: expect.any(String) });

      await refresh();
      expect(getChart().problem).toBeNull();
    },
  );

  test('a server error on one chart does not mark the project as unreachable', async () => {
    await promoteQuery(device, TOTAL_SQL);
    await standIn.addFault({ kind: 'serverError', pathIncludes: '/database/query', count: 1 });

    await refresh();

    expect(device.runtime.stores.connections.getRecord(device.connection.id).status).toBe('ok');
  });

  test.each(['unauthorized', 'rateLimited'] as const)('the fault %s is left to the banner', async kind => {
    const { getChart } = await promoteQuery(device, TOTAL_SQL);
    await standIn.addFault({ kind });

    await refresh();

    expect(getChart()).toMatchObject({ value: 100, problem: null });
  });

  test('without a subscription nothing is sent', async () => {
    await promoteQuery(device, TOTAL_SQL);
    device.services.billing.setOwnedPlan(null);
    await refreshEntitlement(device.runtime);

    expect(await refresh()).toBe(0);
  });
});

describe('late results', () => {
  test('a removed chart leaves nothing stored', async () => {
    const { record } = await promoteQuery(device, TOTAL_SQL);

    await refreshDuring(() => removeQueryChart(device.runtime, record.id));

    expect(device.runtime.keyValueStore.listKeys().filter(key => key.includes(record.id))).toEqual([]);
  });

  test('an edited chart keeps the data of its edit', async () => {
    const { record, run, getChart } = await promoteQuery(device, TOTAL_SQL);

    await refreshDuring(() =>
      updateQueryChart(device.runtime, record.id, { ...record, yColumn: 'sales' }, run),
    );

    expect(getChart().value).toBe(1);
  });

  test('the result of SQL that was since edited is dropped', async () => {
    const { query, getChart } = await promoteQuery(device, TOTAL_SQL);
    await project.query('insert into sales values (1)');

    await refreshDuring(() => editSql(query.id, 'select 5 as cents'));

    expect(getChart().value).toBe(100);
  });
});

describe('load on the project', () => {
  test('a query that took over 1 s refreshes automatically every 5 minutes', async () => {
    await promoteQuery(device, TOTAL_SQL);
    await refreshDuring(() => (nowMs += 1001));

    expect([await refresh('automatic', 299), await refresh('automatic', 1)]).toEqual([0, 1]);
  });

  test('a slow query still refreshes on request', async () => {
    await promoteQuery(device, TOTAL_SQL);
    await refreshDuring(() => (nowMs += 1001));

    expect(await refresh('manual', 1)).toBe(1);
  });

  test('a fast query refreshes automatically at most every 20 s', async () => {
    await promoteQuery(device, TOTAL_SQL);

    expect([await refresh('automatic', 19), await refresh('automatic', 1)]).toEqual([0, 1]);
  });

  test('charts of one query share a request', async () => {
    const { query, record, run } = await promoteQuery(device, TOTAL_SQL);
    addQueryChart(device.runtime, query, { ...record, yColumn: 'sales' }, run);

    expect(await refresh()).toBe(1);
  });

  describe('with 50 charts', () => {
    beforeEach(async () => {
      const { record, run } = await promoteQuery(device, TOTAL_SQL);
      for (let index = 1; index < 50; index += 1) {
        addQueryWithChart(device.runtime, device.connection.id, `Chart ${index}`, record, run);
      }
    });

    test('at most 40 requests are sent in a minute', async () => {
      expect([await refresh('manual', 1), await refresh('manual', 59)]).toEqual([40, 0]);
    });

    test('the charts that were passed over go first in the next minute', async () => {
      await project.query('insert into sales values (1)');

      await refresh('automatic', 30);
      await refresh('automatic', 60);

      const values = listQueryCharts(device.runtime, device.connection.id).map(chart => chart.value);
      expect(new Set(values)).toEqual(new Set([101]));
    });
  });
});
