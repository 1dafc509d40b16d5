import type { Billing, Entitlement, Plan, PlanId } from '../../src/services/billing';
import { DAY_MS } from '../../src/utils/duration';

/** How the store answers. 'cancelled' and 'pending' affect purchases only; 'timeout' never answers. */
export const BILLING_OUTCOMES = ['granted', 'cancelled', 'pending', 'refused', 'timeout'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' },
  { id: 'yearly', displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' },
];
const PLAN_DURATIONS_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

export function createFakeBilling(
  initialPlan: PlanId | null = null,
  onPlanChange?: (plan: PlanId | null) => void,
) {
  let ownedPlan = initialPlan;
  let outcome: BillingOutcome = 'granted';

  function setOwnedPlan(plan: PlanId | null): void {
    ownedPlan = plan;
    onPlanChange?.(plan);
  }

  async function waitForStore(): Promise<void> {
    if (outcome === 'refused') {
      throw new Error('The fake store refused the request: outcome=refused');
    }
    if (outcome === 'timeout') {
      await new Promise(() => {});
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    await waitForStore();
    const checkedAt = Date.now();
    return ownedPlan
      ? { active: true, plan: ownedPlan, expiresAt: checkedAt + PLAN_DURATIONS_MS[ownedPlan], checkedAt }
      : { active: false, plan: 'none', expiresAt: null, checkedAt };
  }

  const billing: Billing = {
    async getPlans() {
      await waitForStore();
      return PLANS;
    },
    async purchase(plan) {
      await waitForStore();
      if (outcome === 'cancelled' || outcome === 'pending') {
        return { status: outcome };
      }
      setOwnedPlan(plan);
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
    restore: getEntitlement,
    getEntitlement,
    manageSubscription: waitForStore,
  };

  return {
    ...billing,
    /** Grants `plan` in the store, or with null lets the subscription expire. */
    setOwnedPlan,
    setOutcome(nextOutcome: BillingOutcome): void {
      outcome = nextOutcome;
    },
  };
}
