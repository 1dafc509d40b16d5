import { computeGrowth } from '../../../src/domain/insights/growth';
import { DAY_MS, HOUR_MS } from '../../../src/utils/duration';

function createSeries(...pairs) {
  return { xKind: 'time', points: pairs.map(([x, y]) => ({ x, y })) };
}

test('growth over two days has a daily rate', () => {
  expect(computeGrowth(createSeries([0, 1000], [DAY_MS, null], [2 * DAY_MS, 1500]))).toEqual({
    startMs: 0,
    amount: 500,
    percent: 50,
    rate: 250,
    rateUnit: 'day',
  });
});

test('a few hours of samples are not extrapolated to a day', () => {
  expect(computeGrowth(createSeries([0, 100], [3 * HOUR_MS, 70]))).toMatchObject({
    rate: -10,
    rateUnit: 'hour',
  });
});

test('growth from an empty table has no percentage', () => {
  expect(computeGrowth(createSeries([0, 0], [HOUR_MS, 5])).percent).toBeNull();
});

test('one sample has no growth', () => {
  expect(computeGrowth(createSeries([0, 5]))).toBeNull();
});
