import { findScrubTarget, formatScrubCaption } from '../../../src/domain/chartLayout/scrub';

const NOW_MS = new Date('2027-01-10T09:41').getTime();

function getCaption(localTime, bucket?) {
  const point = { x: new Date(localTime).getTime(), y: 1 };
  return formatScrubCaption(point, { xKind: 'time', bucket, points: [point] }, NOW_MS);
}

function createTargets(...positions) {
  return positions.map(([x, y]) => ({ x, y }));
}

test('a sample from today is named by its time', () => {
  expect(getCaption('2027-01-10T01:12')).toBe('Today 01:12');
});

test('an earlier sample is named by its day and time', () => {
  expect(getCaption('2027-01-08T23:05')).toBe('Fri 8 Jan 23:05');
});

test('a day of another year is named with its year and without a time', () => {
  expect(getCaption('2026-03-01T00:00', 'day')).toBe('1 Mar 2026');
});

test('a touch selects the nearest target', () => {
  expect(findScrubTarget(createTargets([0, 5], [50, 6], [100, 7]), 70)).toEqual({ x: 50, y: 6 });
});

test('a touch beyond the plot selects the last target', () => {
  expect(findScrubTarget(createTargets([0, 5], [50, 6]), 400)).toEqual({ x: 50, y: 6 });
});

test('a spike under the finger wins over a nearer ordinary target', () => {
  const targets = createTargets([10, 200], [11, 8], [12, 201], [13, 199]);

  expect(findScrubTarget(targets, 13)).toEqual({ x: 11, y: 8 });
});
