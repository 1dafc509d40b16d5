import type { Plan, PlanId } from '../../services/billing';
import { SECOND_MS } from '../../utils/duration';
import { applyTimeout, TimeoutError } from '../../utils/timeout';
import type { Runtime } from '../runtime';
import { saveEntitlement } from './entitlement';

const STORE_TIMEOUT_MS = 30 * SECOND_MS;

export type BillingResult =
  | 'subscribed'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  | 'refused'
  | 'timedOut';

/** The store's dialog can outlast the timeout. `request` keeps running, so its late answer still unlocks. */
function waitForStore(request: Promise<BillingResult>): Promise<BillingResult> {
  return applyTimeout(request, STORE_TIMEOUT_MS).catch((error: unknown) =>
    error instanceof TimeoutError ? 'timedOut' : 'refused',
  );
}

/** Resolves with the store's plans, yearly first. Rejects if the store offers none. */
export async function loadPlans({ services }: Runtime): Promise<Plan[]> {
  const plans = await applyTimeout(services.billing.getPlans(), STORE_TIMEOUT_MS);
  if (plans.length === 0) {
    throw new Error('Billing.getPlans resolved with no plans');
  }
  return [...plans].sort((left, right) => Number(right.id === 'yearly') - Number(left.id === 'yearly'));
}

export function purchasePlan(runtime: Runtime, planId: PlanId): Promise<BillingResult> {
  return waitForStore(
    runtime.services.billing.purchase(planId).then(outcome => {
      if (outcome.status !== 'purchased') {
        return outcome.status;
      }
      saveEntitlement(runtime, outcome.entitlement);
      return outcome.entitlement.active ? 'subscribed' : 'pending';
    }),
  );
}

export function restorePurchases(runtime: Runtime): Promise<BillingResult> {
  return waitForStore(
    runtime.services.billing.restore().then(entitlement => {
      saveEntitlement(runtime, entitlement);
      return entitlement.active ? 'subscribed' : 'nothingToRestore';
    }),
  );
}
