import { formatValue } from '../../../src/domain/charts/formatValue';

test.each([
  [0, '0'],
  [8412, '8,412'],
  [21.4, '21.4'],
  [1234.56, '1,235'],
  [126_400, '126K'],
  [999_999, '1M'],
  [2_041_337, '2.04M'],
  [-10, '−10'],
  [0.00042, '0.00042'],
  [1e30, '1.00e+30'],
])('a card shows the number %d as %s', (value, expectedText) => {
  expect(formatValue(value, { kind: 'number' }).text).toBe(expectedText);
});

test('an exact value keeps every integer digit', () => {
  expect(formatValue(2_041_337.5, { kind: 'number' }, 'exact').text).toBe('2,041,337.5');
});

test('a compact value is abbreviated from one thousand', () => {
  expect(formatValue(8412, { kind: 'number' }, 'compact').text).toBe('8.41K');
});

test.each([
  [48 * 1024, '48', 'KB'],
  [8.25 * 1024 ** 2, '8.25', 'MB'],
  [1023.9 * 1024 ** 2, '1', 'GB'],
  [1.84 * 1024 ** 3, '1.84', 'GB'],
])('%d bytes are shown as %s %s', (bytes, value, unit) => {
  expect(formatValue(bytes, { kind: 'bytes' })).toEqual({ value, unit, text: `${value} ${unit}` });
});

test('a percentage has one decimal', () => {
  expect(formatValue(99.44, { kind: 'percent' }).text).toBe('99.4%');
});

test('a negative percentage that rounds to zero has no sign', () => {
  expect(formatValue(-0.01, { kind: 'percent' }).text).toBe('0%');
});

test('the sign precedes the prefix', () => {
  expect(formatValue(-12.5, { kind: 'number', prefix: '$' }).text).toBe('−$12.50');
});

test('an abbreviated amount gets no padding zero', () => {
  expect(formatValue(1_500_000, { kind: 'number', prefix: '$' }).text).toBe('$1.5M');
});

test('the suffix is the unit', () => {
  expect(formatValue(12, { kind: 'number', suffix: 'ms' })).toEqual({
    value: '12',
    unit: 'ms',
    text: '12 ms',
  });
});

test.each([null, NaN, Infinity])('%s is shown as a dash without a unit', value => {
  expect(formatValue(value, { kind: 'percent' })).toEqual({ value: '—', unit: '', text: '—' });
});
