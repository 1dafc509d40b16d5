import fc from 'fast-check';
import { createChartGeometry } from '../../../src/domain/charts/geometry';
import type { Series } from '../../../src/types/chart';
import { createChart } from './createChart';

const UNEVEN_SERIES: Series = { xKind: 'time', points: [0, 10, 100].map(x => ({ x, y: 1 })) };

test('an empty series has no points', () => {
  expect(createChartGeometry(createChart([])).points).toEqual([]);
});

test('a single value is one point at the right edge', () => {
  expect(createChartGeometry(createChart([5])).points).toEqual([{ x: 1, y: 0.5, startsSegment: true }]);
});

test('zeros are a flat line', () => {
  expect(createChartGeometry(createChart([0, 0, 0])).points).toEqual([
    { x: 0, y: 0, startsSegment: true },
    { x: 0.5, y: 0, startsSegment: false },
    { x: 1, y: 0, startsSegment: false },
  ]);
});

test('a null value starts a new segment and is not drawn as zero', () => {
  expect(createChartGeometry(createChart([4, null, 6])).points).toEqual([
    { x: 0, y: 0, startsSegment: true },
    { x: 1, y: 1, startsSegment: true },
  ]);
});

test('bars of opposite signs extend from the baseline in proportion', () => {
  const { points, baseline } = createChartGeometry(createChart([30, -10], { kind: 'bar' }));

  expect(points.map(point => point.y - baseline)).toEqual([0.75, -0.25]);
});

test('a query result is spaced by x', () => {
  const { points } = createChartGeometry(createChart([], { series: UNEVEN_SERIES }));

  expect(points.map(point => point.x)).toEqual([0, 0.1, 1]);
});

test('samples are spaced evenly', () => {
  const { points } = createChartGeometry(createChart([], { series: UNEVEN_SERIES, hasHistory: true }));

  expect(points.map(point => point.x)).toEqual([0, 0.5, 1]);
});

test('a long result is reduced without losing its peak', () => {
  const values = Array.from({ length: 1000 }, (_, index) => (index === 333 ? 50 : index % 3));

  const { points } = createChartGeometry(createChart(values));

  expect(points.length).toBeLessThan(130);
  expect(points).toContainEqual({ x: 333 / 999, y: 1, startsSegment: false });
});

test('every coordinate lies between 0 and 1', () => {
  const valuesArbitrary = fc.array(fc.option(fc.double({ min: -1e15, max: 1e15, noNaN: true })), {
    maxLength: 200,
  });
  fc.assert(
    fc.property(valuesArbitrary, fc.constantFrom('line', 'bar'), (values, kind) => {
      const { points, baseline } = createChartGeometry(createChart(values, { kind }));
      const coordinates = [baseline, ...points.flatMap(({ x, y }) => [x, y])];
      expect(coordinates.filter(coordinate => !(coordinate >= 0 && coordinate <= 1))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('the highest category is highlighted', () => {
  const { series } = createChart([2, 9, 4]);

  const geometry = createChartGeometry(
    createChart([], { kind: 'bar', series: { ...series, xKind: 'category' } }),
  );

  expect(geometry.highlightedIndex).toBe(1);
});
