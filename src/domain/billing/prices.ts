import type { Plan } from '../../services/billing';

const MONTHS_PER_YEAR = 12;
const AMOUNT_PATTERN = /\d(?:[\d.,'’\s]*\d)?/;

/** Returns what the yearly plan saves against twelve monthly payments, rounded down, or null if nothing. */
export function getYearlySavingPercent(plans: Plan[]): number | null {
  const yearlyPlan = plans.find(plan => plan.id === 'yearly');
  const monthlyPlan = plans.find(plan => plan.id === 'monthly');
  if (!yearlyPlan || !monthlyPlan) {
    return null;
  }
  const savingPercent = Math.floor(100 - (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR));
  return savingPercent > 0 ? savingPercent : null;
}

/**
 * Returns a twelfth of the yearly price in the notation of the store's `displayPrice`, or null if that has no
 * Western digits. Each digit of the display price is overwritten from the right, so its separators stay.
 */
export function formatMonthlyEquivalent({ displayPrice, price }: Plan): string | null {
  const amountText = AMOUNT_PATTERN.exec(displayPrice)?.[0];
  if (!amountText || price < MONTHS_PER_YEAR) {
    return null;
  }
  const yearlyMinorUnits = Number(amountText.replace(/\D/g, ''));
  const monthlyDigits = [...String(Math.round(yearlyMinorUnits / MONTHS_PER_YEAR))];
  let monthlyText = '';
  for (const character of [...amountText].reverse()) {
    if (monthlyDigits.length > 0) {
      monthlyText = (/\d/.test(character) ? monthlyDigits.pop() : character) + monthlyText;
    }
  }
  return displayPrice.replace(amountText, monthlyText);
}
