import { describeTrend } from '../../../src/domain/charts/trend';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/duration';
import { createChart } from './createChart';

test.each([
  [30 * SECOND_MS, 'in 30 s'],
  [11.5 * MINUTE_MS, 'in 12 min'],
  [6 * HOUR_MS, 'in 6 h'],
  [3 * DAY_MS, 'in 3 days'],
])('a change over %d ms of samples is described as "%s"', (spanMs, expectedContext) => {
  const points = [
    { x: 0, y: 1 },
    { x: spanMs, y: 3 },
  ];

  const trend = describeTrend(createChart([], { hasHistory: true, series: { xKind: 'time', points } }));

  expect(trend).toEqual({ changeText: '▲ 2', tone: 'neutral', context: expectedContext });
});

test.each([
  [[], 'No data yet'],
  [[5], 'First sample'],
  [[0, 0, 0], 'No change'],
])('the samples %j are described as "%s"', (values, expectedContext) => {
  expect(describeTrend(createChart(values, { hasHistory: true })).context).toBe(expectedContext);
});
