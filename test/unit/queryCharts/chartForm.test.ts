import { chartFormSchema } from '../../../src/domain/queryCharts/chartForm';

const divisorSchema = chartFormSchema.shape.divisor;

test.each([
  ['', 1],
  [' 100 ', 100],
  ['0.01', 0.01],
  ['0,001', 0.001],
])('the divisor "%s" is %d', (text, expected) => {
  expect(divisorSchema.parse(text)).toBe(expected);
});

test.each([
  ['0', 'Must be above 0'],
  ['-5', 'Must be above 0'],
  ['ten', 'Enter a number'],
  ['1e999', 'Enter a number'],
  ['1,000', 'Leave out the comma'],
])('the divisor "%s" is refused with "%s"', (text, message) => {
  expect(divisorSchema.safeParse(text).error?.issues[0]?.message).toBe(message);
});
