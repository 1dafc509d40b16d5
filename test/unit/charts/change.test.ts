import { computeChange } from '../../../src/domain/charts/change';
import { createSpokenSummary } from '../../../src/domain/charts/spokenSummary';
import { computeStatistics } from '../../../src/domain/charts/statistics';
import type { Series } from '../../../src/types/chart';
import { createChart } from './createChart';

function createDailySeries(values: (number | null)[]): Series {
  return {
    xKind: 'time',
    bucket: 'day',
    points: values.map((y, index) => ({ x: new Date(new Date().getFullYear(), 0, 8 + index).getTime(), y })),
  };
}

describe('change', () => {
  test('is the last value minus the first', () => {
    expect(computeChange(createChart([null, 18, 40, 23]))).toMatchObject({
      arrowText: '▲ 5',
      signedText: '+5',
    });
  });

  test('of buckets compares the last with the one before, and names it', () => {
    const chart = createChart([], { series: createDailySeries([500, 66, 112]) });

    expect(computeChange(chart)).toMatchObject({ arrowText: '▲ 46', comparedWith: '9 Jan' });
  });

  test('is absent when the previous bucket has no value', () => {
    expect(computeChange(createChart([], { series: createDailySeries([500, null, 112]) }))).toBeNull();
  });

  test('is absent for a single value', () => {
    expect(computeChange(createChart([5]))).toBeNull();
  });

  test('is absent for categories', () => {
    const chart = createChart([1, 2]);

    expect(computeChange(chart, { ...chart.series, xKind: 'category' })).toBeNull();
  });

  test('is absent for a total', () => {
    expect(computeChange(createChart([1, 2], { isValueTotal: true }))).toBeNull();
  });

  test('has no direction when it rounds to zero', () => {
    const chart = createChart([99.41, 99.42], { format: { kind: 'percent' } });

    expect(computeChange(chart)).toMatchObject({ direction: 'none', arrowText: '', signedText: '0%' });
  });

  test.each([
    ['slowQueries', [1, 3], 'warning'],
    ['slowQueries', [3, 1], 'positive'],
    ['cacheHit', [99, 90], 'warning'],
    ['dbSize', [1, 3], 'neutral'],
  ])('of %s over %j has the tone %s', (id, values, expectedTone) => {
    expect(computeChange(createChart(values, { id }))?.tone).toBe(expectedTone);
  });
});

test('statistics ignore gaps', () => {
  expect(computeStatistics(createChart([2, null, 4]).series)).toEqual({ min: 2, average: 3, max: 4 });
});

describe('the spoken summary', () => {
  test('states the value, the change and the extremes', () => {
    expect(createSpokenSummary(createChart([18, 47, 9, 23], { valueCaption: 'of 60' }))).toBe(
      'Active connections: 23 of 60. Up 5. Lowest 9, highest 47.',
    );
  });

  test('states the problem of a chart without a value', () => {
    expect(createSpokenSummary(createChart([], { problem: 'Choose another column.' }))).toBe(
      'Active connections: no value. Choose another column.',
    );
  });
});
