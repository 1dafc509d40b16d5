/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createChartGeometry } from '../../../src/domain/charts/geometry';
import { formatX } from '../../../src/domain/charts/formatX';
import { createTestRuntime, type TestRuntime } from '../../support/createTestRuntime';
import { listLocalPoints, promoteQuery } from '../../support/queryCharts';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let device: TestRuntime;

beforeAll(async () => {
  device = await createTestRuntime({ standIn, project: await standIn.createProject() });
});
beforeEach(() => setTimeZone('America/Los_Angeles'));

async function chartValues(rows: string, settings = {}) {
  return (await promoteQuery(device, `select * from (values ${rows}) t (x, y)`, settings)).getChart();
}

describe('values', () => {
  test('bars of 30 and -10 lie on opposite sides of zero, with lengths of 3 to 1', async () => {
    const { points, baseline } = createChartGeometry(await chartValues("('in', 30), ('out', -10)"));

    expect(points.map(point => point.y - baseline)).toEqual([0.75, -0.25]);
  });

  test('NULL is a gap and never 0', async () => {
    const { series } = await chartValues('(1, null), (2, 4.5), (3, null), (4, 6.0)');

    expect(series.points).toEqual([
      { x: 1, y: null },
      { x: 2, y: 4.5 },
      { x: 3, y: null },
      { x: 4, y: 6 },
    ]);
  });

  test('NaN and infinities are gaps with a note', async () => {
    const chart = await chartValues("(1, 'NaN'::float8), (2, 'Infinity'), (3, '-Infinity'), (4, 2.5e-7)");

    expect(chart.series.points.map(point => point.y)).toEqual([null, null, null, 2.5e-7]);
    expect(chart.notes).toContain('3 rows were not drawn: “y” is NaN or infinite.');
  });

  test('money is read as a number', async () => {
    expect((await chartValues("('refunds', (-1234.5)::money)")).value).toBe(-1234.5);
  });

  test('the divisor applies to every point', async () => {
    const { series } = await chartValues('(1, 1250), (2, 99)', { divisor: 100 });

    expect(series.points.map(point => point.y)).toEqual([12.5, 0.99]);
  });

  test('rows with the same x are added together with a note', async () => {
    const chart = await chartValues("('a', 1), ('b', 5), ('a', 2)");

    expect(chart.series.points.map(point => [point.label, point.y])).toEqual([
      ['a', 3],
      ['b', 5],
    ]);
    expect(chart.notes).toContain('Rows with the same “x” are added together.');
  });

  test('NULL, empty text and the text NULL are three categories', async () => {
    const { series } = await chartValues("(null, 1), ('', 2), ('NULL', 3)");

    expect(series.points.map(point => point.label)).toEqual(['(null)', '(empty)', 'NULL']);
  });

  test('a category chart leads with its highest category', async () => {
    expect(await chartValues("('Free', 4), ('Pro', 9), ('Team', 2)")).toMatchObject({
      value: 9,
      valueCaption: 'Pro',
    });
  });

  test('the second of two columns with one name can be drawn', async () => {
    const { getChart } = await promoteQuery(device, 'select 1 as n, 2 as n', { yColumn: 'n (2)' });

    expect(getChart().value).toBe(2);
  });

  test('a result over the row cap is marked as truncated', async () => {
    const { getChart } = await promoteQuery(device, 'select n, n * 2 as y from generate_series(1, 1001) n');

    expect(getChart().isTruncated).toBe(true);
  });

  test('a number chart of a time series shows its latest row', async () => {
    const chart = await chartValues("(date '2026-01-02', 5), ('2026-01-03', 7), ('2026-01-01', 9)", {
      kind: 'number',
    });

    expect(chart.value).toBe(7);
  });
});

describe('times', () => {
  test('dates are sorted, and a row without one is left out with a note', async () => {
    const chart = await chartValues(
      "(date '2026-01-10', 1), (null, 2), ('2026-01-01', 3), ('2026-01-02', 4)",
    );

    expect(listLocalPoints(chart)).toEqual([
      ['2026-01-01', 3],
      ['2026-01-02', 4],
      ['2026-01-10', 1],
    ]);
    expect(chart.notes).toContain('1 row was left out: “x” is NULL or out of range.');
  });

  test('infinite and BC dates are left out', async () => {
    const chart = await chartValues("(date 'infinity', 1), ('0044-03-15 BC', 2), ('2026-01-01', 3)");

    expect(listLocalPoints(chart)).toEqual([['2026-01-01', 3]]);
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kolkata'])(
    'a date keeps its day in %s',
    async zone => {
      setTimeZone(zone);

      const { series } = await chartValues("(date '2026-03-01', 1)");

      expect(formatX(series.points[0]!, series, Date.UTC(2026, 5, 1))).toBe('1 Mar');
    },
  );

  test('a stored date keeps its day after the phone changes zone', async () => {
    setTimeZone('Asia/Tokyo');
    const { getChart } = await promoteQuery(device, "select date '2026-03-01', 1 as n");

    setTimeZone('America/Los_Angeles');

    expect(listLocalPoints(getChart())).toEqual([['2026-03-01', 1]]);
  });

  test('a date whose midnight daylight saving skips keeps its day', async () => {
    setTimeZone('America/Santiago');

    expect(listLocalPoints(await chartValues("(date '2026-09-06', 1)"))).toEqual([['2026-09-06', 1]]);
  });

  test('a zone-less timestamp in the skipped hour keeps its day', async () => {
    const chart = await chartValues("(timestamp '2026-03-08 02:30:00.123456', 1)", { kind: 'line' });

    expect(listLocalPoints(chart)).toEqual([['2026-03-08', 1]]);
  });

  test('an instant is shown in the zone of the phone', async () => {
    const chart = await chartValues("(timestamptz '2026-03-01 03:10+00', 1)", { kind: 'line' });

    expect(listLocalPoints(chart, 'YYYY-MM-DD HH:mm')).toEqual([['2026-02-28 19:10', 1]]);
  });

  test.each([
    ['in UTC', "(timestamptz '2026-03-08 00:00+00', 1), ('2026-03-09 00:00+00', 2)"],
    ['in the zone of the phone', "(timestamptz '2026-03-08 00:00-08', 1), ('2026-03-09 00:00-07', 2)"],
  ])('instants truncated to days %s are those days', async (_name, rows) => {
    const chart = await chartValues(rows);

    expect(chart.series.bucket).toBe('day');
    expect(listLocalPoints(chart)).toEqual([
      ['2026-03-08', 1],
      ['2026-03-09', 2],
    ]);
  });

  test.each([
    ['hour', "(timestamptz '2026-03-01 23:00+00', 1), ('2026-03-02 00:00+00', 2)"],
    ['day', "(date '2026-03-02', 1), ('2026-03-16', 2)"],
    ['week', "(date '2026-03-02', 1), ('2026-03-09', 2), ('2026-03-23', 3)"],
    ['month', "(date '2026-02-01', 1), ('2026-03-01', 2)"],
    ['month', "('2026-02', 1), ('2026-03', 2)"],
    [undefined, "(timestamptz '2026-03-01 10:00+00', 1), ('2026-03-01 10:15+00', 2)"],
  ])('the bucket is %s for %s', async (bucket, rows) => {
    expect((await chartValues(rows)).series.bucket).toBe(bucket);
  });

  test('a headline that is not from the current period names its period', async () => {
    expect((await chartValues("(date '2020-02-01', 1), ('2020-03-01', 2)")).valueCaption).toBe('Mar 2020');
  });
});
