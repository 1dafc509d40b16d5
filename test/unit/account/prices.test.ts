import { formatMonthlyEquivalent, getYearlySavingPercent } from '../../../src/domain/billing/prices';
import type { Plan, PlanId } from '../../../src/services/billing';

function createPlan(id: PlanId, price: number, displayPrice = ''): Plan {
  return { id, price, displayPrice, currencyCode: 'XXX' };
}

test.each([
  ['$39.99', 39.99, '$3.33'],
  ['39,99 €', 39.99, '3,33 €'],
  ['¥6,000', 6000, '¥500'],
  ['Rp 599.000,00', 599_000, 'Rp 49.916,67'],
  ['14\u00a0990 Ft', 14_990, '1\u00a0249 Ft'],
  ['KWD 12.500', 12.5, 'KWD 1.042'],
])('a yearly price of %s is shown per month in the same notation', (displayPrice, price, expected) => {
  expect(formatMonthlyEquivalent(createPlan('yearly', price, displayPrice))).toBe(expected);
});

test.each([
  ['١٤٩٫٩٩ ر.س', 149.99],
  ['$9.99', 9.99],
])('no monthly figure is derived from %s', (displayPrice, price) => {
  expect(formatMonthlyEquivalent(createPlan('yearly', price, displayPrice))).toBeNull();
});

test('the yearly saving is rounded down', () => {
  expect(getYearlySavingPercent([createPlan('monthly', 4.99), createPlan('yearly', 39.99)])).toBe(33);
});

test('no saving is claimed when the yearly plan costs as much as twelve months', () => {
  expect(getYearlySavingPercent([createPlan('monthly', 5), createPlan('yearly', 60)])).toBeNull();
});
