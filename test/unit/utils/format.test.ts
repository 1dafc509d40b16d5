import {
  formatBytes,
  formatCompactCount,
  formatCount,
  formatDecimal,
  formatPlural,
} from '../../../src/utils/formatNumber';
import { formatDateTime, formatDuration, formatRelativeTime } from '../../../src/utils/formatTime';

const NOW_MS = new Date(2027, 0, 10, 12, 0, 0).getTime();

test.each([
  [0, '0'],
  [999, '999'],
  [4210, '4,210'],
  [-123456, '-123,456'],
  [-0.2, '0'],
])('the count %d reads %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test('only the integer part of a decimal is grouped', () => {
  expect(formatDecimal(1234.56789, 5)).toBe('1,234.56789');
});

test.each([
  [999, '999'],
  [1000, '1K'],
  [481_200, '481K'],
  [999_600, '1M'],
  [2_040_000, '2.04M'],
  [-15_300, '-15.3K'],
])('the compact count %d reads %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [862_208, '842 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [12 * 1024 * 1024, '12 MB'],
  [1_975_684_956, '1.84 GB'],
])('%d bytes read %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0 rows'],
  [1, '1 row'],
  [1200, '1,200 rows'],
])('%d rows read %s', (count, expected) => {
  expect(formatPlural(count, 'row')).toBe(expected);
});

test.each([
  [84, '84 ms'],
  [999.7, '1 s'],
  [1240, '1.2 s'],
  [58_900, '58 s'],
  [60_000, '1 min'],
  [125_000, '2 min 5 s'],
  [12_000_000, '3 h 20 min'],
  [187_200_000, '2 d 4 h'],
])('%d ms read %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-60, 'just now'],
  [4, 'just now'],
  [12, '12 s ago'],
  [14 * 60, '14 min ago'],
  [3 * 3600, '3 h ago'],
  [30 * 3600, 'yesterday'],
  [40 * 3600, '8 Jan'],
  [20 * 86_400, '21 Dec 2026'],
])('a time %d seconds back reads %s', (elapsedSeconds, expected) => {
  expect(formatRelativeTime(NOW_MS - elapsedSeconds * 1000, NOW_MS)).toBe(expected);
});

test('a date and time uses the 24-hour clock', () => {
  expect(formatDateTime(new Date(2027, 0, 9, 14, 2).getTime(), NOW_MS)).toBe('9 Jan, 14:02');
});
