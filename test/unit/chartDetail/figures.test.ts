import { createStatisticFigures } from '../../../src/domain/chartDetail/figures';
import { computeStatistics } from '../../../src/domain/charts/statistics';

function getFigures(values, xKind = 'time') {
  const series = { xKind, points: values.map((y, x) => ({ x, y })) };
  const chart = { id: 'activeConnections', source: 'metric', format: { kind: 'number' }, series };
  return createStatisticFigures(chart, series, computeStatistics(series)).map(
    ({ label, text }) => `${label} ${text}`,
  );
}

test('a series over time has its minimum, average, maximum and change', () => {
  expect(getFigures([18, 47, 9, 23])).toEqual(['Min 9', 'Average 24.25', 'Max 47', 'Change +5']);
});

test('large values that abbreviate alike are written in full', () => {
  expect(getFigures([2_040_100, 2_040_901])).toEqual([
    'Min 2,040,100',
    'Average 2,040,501',
    'Max 2,040,901',
    'Change +801',
  ]);
});

test('categories have a total in place of a change', () => {
  expect(getFigures([30, -10], 'category').at(-1)).toBe('Total 20');
});

test('one value has no change', () => {
  expect(getFigures([5]).at(-1)).toBe('Change —');
});
