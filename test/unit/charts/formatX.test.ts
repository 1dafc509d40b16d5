import { formatX } from '../../../src/domain/charts/formatX';
import type { TimeBucket } from '../../../src/types/chart';

const NOW_MS = new Date(2027, 0, 10, 12, 30).getTime();

test.each<[TimeBucket, string, Date]>([
  ['hour', '09:00', new Date(2027, 0, 10, 9)],
  ['hour', '9 Jan, 09:00', new Date(2027, 0, 9, 9)],
  ['day', '9 Jan', new Date(2027, 0, 9)],
  ['day', '31 Dec 2026', new Date(2026, 11, 31)],
  ['week', 'week of 4 Jan', new Date(2027, 0, 4)],
  ['month', 'Jan 2027', new Date(2027, 0, 1)],
])('a bucket of one %s is named "%s"', (bucket, expectedName, date) => {
  const point = { x: date.getTime(), y: 1 };

  expect(formatX(point, { xKind: 'time', bucket, points: [point] }, NOW_MS)).toBe(expectedName);
});
