import fc from 'fast-check';

import { createNumberTicks } from '../../../src/domain/chartLayout/numberAxis';

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

function getLabels(values, format = { kind: 'number' }) {
  return createNumberTicks(values, format).map(tick => tick.label);
}

test('ticks are round numbers that enclose the values', () => {
  expect(getLabels([9, 47])).toEqual(['0', '20', '40', '60']);
});

test('whole values get no fractional tick', () => {
  expect(getLabels([0, 1])).toEqual(['0', '1']);
});

test('negative and positive values share a tick at zero', () => {
  expect(getLabels([-10, 30])).toEqual(['−10', '0', '10', '20', '30']);
});

test('a flat line is centred between two ticks', () => {
  expect(getLabels([5, 5])).toEqual(['4', '5', '6']);
});

test('a flat line between two round values is centred too', () => {
  expect(getLabels([7.7105 * MEGABYTE], { kind: 'bytes' })).toEqual(['7.7 MB', '7.71 MB', '7.72 MB']);
});

test('a flat line at zero gets no negative tick', () => {
  expect(getLabels([0, 0, 0])).toEqual(['0', '1']);
});

test('a flat ratio of 100% gets no tick above it', () => {
  expect(getLabels([100], { kind: 'percent' })).toEqual(['99%', '100%']);
});

test('percent ticks go down to tenths', () => {
  expect(getLabels([99.2, 99.5], { kind: 'percent' })).toEqual(['99.2%', '99.3%', '99.4%', '99.5%']);
});

test('byte ticks are round in their own unit', () => {
  expect(getLabels([0, 290 * MEGABYTE], { kind: 'bytes' })).toEqual(['0', '100 MB', '200 MB', '300 MB']);
});

test('byte ticks use a smaller unit when the values are close together', () => {
  const values = [2 * GIGABYTE, 2 * GIGABYTE + 2 * MEGABYTE];

  expect(getLabels(values, { kind: 'bytes' })).toEqual([
    '2,048 MB',
    '2,048.5 MB',
    '2,049 MB',
    '2,049.5 MB',
    '2,050 MB',
  ]);
});

test('large counts are abbreviated and keep their prefix', () => {
  expect(getLabels([0, 58_000], { kind: 'number', prefix: '$' })).toEqual(['$0', '$20K', '$40K', '$60K']);
});

test('large counts that are close together keep the digits that differ', () => {
  expect(getLabels([2_040_101, 2_040_103])).toEqual(['2,040,101', '2,040,102', '2,040,103']);
});

test('any values get two to five distinct labels that enclose them', () => {
  const valueArbitrary = fc.oneof(
    fc.integer(),
    fc.maxSafeInteger(),
    fc
      .tuple(fc.integer({ min: -9999, max: 9999 }), fc.integer({ min: -30, max: 30 }))
      .map(([digits, exponent]) => digits * 10 ** exponent),
  );
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1, maxLength: 3 }), values => {
      const ticks = createNumberTicks(values, { kind: 'number' });
      const tolerance = (ticks.at(-1).value - ticks[0].value) * 1e-6;

      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(new Set(ticks.map(tick => tick.label)).size).toBe(ticks.length);
      expect(ticks[0].value).toBeLessThanOrEqual(Math.min(...values) + tolerance);
      expect(ticks.at(-1).value).toBeGreaterThanOrEqual(Math.max(...values) - tolerance);
    }),
    { seed: 1, numRuns: 500 },
  );
});
