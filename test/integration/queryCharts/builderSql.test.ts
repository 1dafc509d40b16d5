/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  createChartPlan,
  DEFAULT_CHOICES,
  getPlanAxes,
  type PlanChoices,
} from '../../../src/domain/queryCharts/chartPlan';
import { fetchRelationGraph } from '../../../src/domain/tables/catalog';
import { buildChartSql } from '../../../src/sql/chartBuilder/chartSql';
import { quoteLiteral } from '../../../src/sql/quoting';
import { getTimeZone } from '../../../src/utils/timeZone';
import { createTestRuntime, type TestRuntime } from '../../support/createTestRuntime';
import { listLocalPoints, promoteQuery } from '../../support/queryCharts';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const SCHEMA_SQL = `
  create table sales (id serial primary key, created_at timestamptz, local_at timestamp, day date, total numeric, note text);
  create table "Order ""x"".y" ("select" date, "delete" int);
  insert into "Order ""x"".y" values ('2026-03-10', 4);
  create table tags (name text);
  insert into tags values ('a'), ('b');`;

const standIn = setUpStandIn();
let project: TestProject;
let device: TestRuntime;

beforeAll(async () => {
  project = await standIn.createProject({ sql: SCHEMA_SQL });
  device = await createTestRuntime({ standIn, project });
});
beforeEach(async () => {
  setTimeZone('America/Los_Angeles');
  await project.query('truncate sales');
});

function insertSales(columnName: string, times: (string | null)[], total = 10) {
  const type = { created_at: 'timestamptz', local_at: 'timestamp', day: 'date' }[columnName];
  return project.query(`insert into sales (${columnName}, total) select unnest($1::${type}[]), $2`, [
    times,
    total,
  ]);
}

/** Builds a chart as the database would give it at the instant `now`. */
async function buildChart(
  choices: Partial<PlanChoices>,
  { now = '2026-03-10 12:00-07', table = 'sales' } = {},
) {
  const [relation] = await fetchRelationGraph(device.runtime, device.connection.id, {
    schema: 'public',
    name: table,
  });
  const plan = createChartPlan(relation!, { ...DEFAULT_CHOICES, ...choices });
  const sql = buildChartSql(plan, getTimeZone()).replaceAll('now()', `timestamptz ${quoteLiteral(now)}`);
  return (await promoteQuery(device, sql, getPlanAxes(plan))).getChart();
}

test('7 days with rows on two of them give seven buckets, and today is 0', async () => {
  await insertSales('created_at', ['2026-03-04 09:00-08', '2026-03-06 09:00-08', '2026-03-06 10:00-08']);

  const chart = await buildChart({ window: '7d' });

  expect(listLocalPoints(chart, 'D')).toEqual([
    ['4', 1],
    ['5', 0],
    ['6', 2],
    ['7', 0],
    ['8', 0],
    ['9', 0],
    ['10', 0],
  ]);
  expect(chart.value).toBe(0);
});

test.each([
  ['America/Los_Angeles', '2026-02-28'],
  ['Asia/Kathmandu', '2026-03-01'],
])('in %s, a row at 03:00 UTC on 1 March counts on %s', async (zone, day) => {
  setTimeZone(zone);
  await insertSales('created_at', ['2026-03-01 03:00+00']);

  const points = listLocalPoints(await buildChart({ window: '30d' }));

  expect(points.filter(([, count]) => count !== 0)).toEqual([[day, 1]]);
});

test('a window that spans a clock change starts and ends at local midnight', async () => {
  await insertSales('created_at', ['2026-03-03 23:59:59-08', '2026-03-11 00:00-07'], 1);
  await insertSales('created_at', ['2026-03-04 00:00-08', '2026-03-10 23:59:59-07'], 100);

  expect((await buildChart({ aggregate: 'sum', window: '7d', grouping: 'total' })).value).toBe(200);
});

test.each([
  ['America/Los_Angeles', '2026-03-08 23:30-07', 23],
  ['America/Los_Angeles', '2026-11-01 23:30-08', 25],
  ['Asia/Kolkata', '2026-03-08 23:30+05:30', 24],
])('in %s, the day that ends at %s has %d hours', async (zone, now, hourCount) => {
  setTimeZone(zone);
  await insertSales('created_at', [now]);

  const chart = await buildChart({ window: 'today', grouping: 'hour' }, { now });

  expect(chart.series.points).toHaveLength(hourCount);
  expect(listLocalPoints(chart, 'HH:mm').at(-1)).toEqual(['23:00', 1]);
});

test('the hour that occurs twice is two buckets', async () => {
  await insertSales('created_at', ['2026-11-01 01:30-07', '2026-11-01 01:10-08', '2026-11-01 01:20-08']);

  const chart = await buildChart({ window: 'today', grouping: 'hour' }, { now: '2026-11-01 02:30-08' });

  expect(listLocalPoints(chart, 'HH')).toEqual([
    ['00', 0],
    ['01', 1],
    ['01', 2],
    ['02', 0],
  ]);
});

test('the only hour of a day that has just begun is an hour bucket', async () => {
  setTimeZone('UTC');

  const chart = await buildChart({ window: 'today', grouping: 'hour' }, { now: '2026-03-10 00:10+00' });

  expect(chart.series.bucket).toBe('hour');
});

test('weeks start on the local Monday', async () => {
  await insertSales('created_at', ['2026-03-08 23:30-07', '2026-03-09 00:30-07']);

  const chart = await buildChart({ window: '30d', grouping: 'week' });

  expect(chart.series.bucket).toBe('week');
  expect(listLocalPoints(chart, 'MM-DD')).toEqual([
    ['02-09', 0],
    ['02-16', 0],
    ['02-23', 0],
    ['03-02', 1],
    ['03-09', 1],
  ]);
});

test('all time by month runs from the first row to this month, without NULL and infinite times', async () => {
  await insertSales('created_at', ['2026-01-01 03:00+00', '2026-01-31 23:00-08', null, '-infinity']);

  const chart = await buildChart({ aggregate: 'sum', window: 'all', grouping: 'month' });

  expect(chart.series.bucket).toBe('month');
  expect(listLocalPoints(chart, 'YYYY-MM')).toEqual([
    ['2025-12', 10],
    ['2026-01', 10],
    ['2026-02', 0],
    ['2026-03', 0],
  ]);
});

test('all time ends at the last row when the table has had none for over a year', async () => {
  await insertSales('created_at', ['2020-05-01 12:00-07', '2020-05-03 12:00-07']);

  expect(listLocalPoints(await buildChart({ window: 'all', grouping: 'day' }))).toEqual([
    ['2020-05-01', 1],
    ['2020-05-02', 0],
    ['2020-05-03', 1],
  ]);
});

test('over the row cap, the newest days are kept', async () => {
  await insertSales('created_at', ['2019-01-01 12:00-08', '2026-03-10 09:00-07']);

  const chart = await buildChart({ window: 'all', grouping: 'day' });

  expect(listLocalPoints(chart).at(-1)).toEqual(['2026-03-10', 1]);
  expect(chart.isTruncated).toBe(true);
});

test.each([
  ['day', '2026-03-08'],
  ['local_at', '2026-03-08 02:30'],
])('the zone-less column %s is counted on its own day', async (timeColumnName, time) => {
  await insertSales(timeColumnName, [time]);

  const points = listLocalPoints(await buildChart({ timeColumnName, window: '7d' }));

  expect(points.filter(([, count]) => count !== 0)).toEqual([['2026-03-08', 1]]);
});

test('a zone-less timestamp is bucketed by its own hour', async () => {
  await insertSales('local_at', ['2026-03-10 01:30']);

  const chart = await buildChart(
    { timeColumnName: 'local_at', window: 'today', grouping: 'hour' },
    { now: '2026-03-10 02:10-07' },
  );

  expect(listLocalPoints(chart, 'HH')).toEqual([
    ['00', 0],
    ['01', 1],
    ['02', 0],
  ]);
});

test('an average is a gap on a day without rows', async () => {
  await insertSales('created_at', ['2026-03-09 09:00-07'], 10);
  await insertSales('created_at', ['2026-03-09 10:00-07'], 15);

  const chart = await buildChart({ aggregate: 'average', window: '7d' });

  expect(listLocalPoints(chart, 'D').slice(-2)).toEqual([
    ['9', 12.5],
    ['10', null],
  ]);
});

test('the sum of a day without rows is 0', async () => {
  expect((await buildChart({ aggregate: 'sum', window: 'today', grouping: 'total' })).value).toBe(0);
});

test('a filter value stays text', async () => {
  const note = "it's \\ ; delete from sales --\n$1";
  await project.query('insert into sales (note) values ($1), ($2)', [note, 'other']);

  const chart = await buildChart({
    window: 'all',
    grouping: 'total',
    filters: [{ column: 'note', op: 'eq', value: note }],
  });

  expect(chart.value).toBe(1);
});

test('names with quotes and keywords are charted', async () => {
  expect((await buildChart({ aggregate: 'sum' }, { table: 'Order "x".y' })).value).toBe(4);
});

test('a table without a time column gives one total', async () => {
  expect(await buildChart({}, { table: 'tags' })).toMatchObject({ value: 2, hasHistory: true });
});
