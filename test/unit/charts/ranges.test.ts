import fc from 'fast-check';
import { createMemoryKeyValueStore } from '../../../dev/fakes/fakeStorage';
import { loadLatestSeries, loadRangeSeries } from '../../../src/domain/charts/ranges';
import { createSampleStore } from '../../../src/store/sampleStore';
import type { ChartRange } from '../../../src/types/chart';
import { MINUTE_MS } from '../../../src/utils/duration';

const NOW_MS = Date.UTC(2027, 0, 10, 12, 30);
const CHART = { connectionId: 'shop', id: 'activeConnections' };

type AgedValue = [ageMinutes: number, value: number];

function createStore(agedValues: AgedValue[]) {
  const store = createSampleStore(createMemoryKeyValueStore(), jest.fn());
  store.appendSamples(
    CHART.connectionId,
    agedValues.map(([ageMinutes, value]) => ({
      seriesId: CHART.id,
      takenAt: NOW_MS - ageMinutes * MINUTE_MS,
      value,
    })),
  );
  return store;
}

function loadRange(range: ChartRange, agedValues: AgedValue[]) {
  return loadRangeSeries(createStore(agedValues), CHART, range, NOW_MS);
}

function createWeekWithSpike(): AgedValue[] {
  return Array.from({ length: 20_160 }, (_, index) => [index / 2, index === 12_345 ? 2036 : 20]);
}

test('one spike among 20,160 samples is drawn at its true time and value', () => {
  const { series } = loadRange('7d', createWeekWithSpike());

  expect(series.points).toContainEqual({ x: NOW_MS - 6172.5 * MINUTE_MS, y: 2036 });
  expect(series.points.length).toBeLessThan(300);
});

test('the statistics cover every sample, not only the drawn ones', () => {
  expect(loadRange('7d', createWeekWithSpike()).statistics).toEqual({ min: 20, average: 20.1, max: 2036 });
});

test('a range without samples has no statistics', () => {
  expect(loadRange('1h', [[61, 5]])).toMatchObject({
    series: { points: [] },
    statistics: null,
    sampleCount: 0,
  });
});

describe.each<[ChartRange, number]>([
  ['1h', 20],
  ['24h', 60],
  ['7d', 360],
])('in the %s range', (range, maxGapMinutes) => {
  const loadValues = (gapMinutes: number) =>
    loadRange(range, [
      [gapMinutes, 1],
      [0, 2],
    ]).series.points.map(point => point.y);

  test(`samples ${maxGapMinutes} minutes apart join`, () => {
    expect(loadValues(maxGapMinutes)).toEqual([1, 2]);
  });

  test('samples further apart have a gap between them', () => {
    expect(loadValues(maxGapMinutes + 1)).toEqual([1, null, 2]);
  });
});

test('downsampling keeps the first, last, lowest and highest value, in time order', () => {
  const valuesArbitrary = fc.array(fc.integer(), { minLength: 1, maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(valuesArbitrary, fc.integer({ min: 1, max: 20 }), (values, stepMinutes) => {
      const agedValues = values.map(
        (value, index): AgedValue => [(values.length - index) * stepMinutes, value],
      );
      const { points } = loadRange('7d', agedValues).series;
      const xs = points.map(point => point.x);
      const ys = points.map(point => point.y);

      expect([ys[0], ys.at(-1)]).toEqual([values[0], values.at(-1)]);
      expect(ys).toEqual(expect.arrayContaining([Math.min(...values), Math.max(...values)]));
      expect(xs).toEqual([...new Set(xs)].sort((left, right) => left - right));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a sparkline has the last 24 samples', () => {
  const store = createStore(Array.from({ length: 30 }, (_, index) => [index, index]));

  const { points } = loadLatestSeries(store, CHART, NOW_MS);

  expect([points.length, points[0]?.y, points.at(-1)?.y]).toEqual([24, 23, 0]);
});
