import type { Billing, Entitlement, Plan, PlanId, PurchaseOutcome } from '../billing';
import type { Spec as StoreBillingModule } from './specs/NativeStoreBilling';
import {
  storeProductSchema,
  storePurchaseSchema,
  storeSubscriptionSchema,
  type StoreSubscription,
} from './storeResponses';

/** In order of precedence, for an account that holds both. */
const PLAN_IDS: PlanId[] = ['yearly', 'monthly'];

const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.rowlight.pro.monthly',
  yearly: 'app.rowlight.pro.yearly',
};

function getExpiresAt(subscription: StoreSubscription, nowMs: number): number | null {
  const expiresAt = Math.max(subscription.expiresAt ?? 0, subscription.gracePeriodExpiresAt ?? 0);
  // The store lists only current subscriptions, so a past date means a grace period whose end is unknown.
  return expiresAt > nowMs ? expiresAt : null;
}

function createEntitlement(subscriptions: StoreSubscription[]): Entitlement {
  const checkedAt = Date.now();
  const paidSubscriptions = subscriptions.filter(({ isPending, isRevoked }) => !isPending && !isRevoked);
  for (const plan of PLAN_IDS) {
    const subscription = paidSubscriptions.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    if (subscription) {
      return { active: true, plan, expiresAt: getExpiresAt(subscription, checkedAt), checkedAt };
    }
  }
  return { active: false, plan: 'none', expiresAt: null, checkedAt };
}

function parsePlans(productsJson: string): Plan[] {
  const products = storeProductSchema.array().parse(JSON.parse(productsJson));
  const plans = PLAN_IDS.flatMap(id =>
    products
      .filter(({ productId }) => productId === PRODUCT_IDS[id])
      .map(({ displayPrice, price, currencyCode }) => ({ id, displayPrice, price, currencyCode })),
  );
  if (plans.length === 0) {
    throw new Error(`The store sells none of the product ids ${Object.values(PRODUCT_IDS).join(', ')}.`);
  }
  return plans;
}

function parsePurchaseOutcome(purchaseJson: string): PurchaseOutcome {
  const { status, subscriptions } = storePurchaseSchema.parse(JSON.parse(purchaseJson));
  if (status !== 'completed') {
    return { status };
  }
  const entitlement = createEntitlement(subscriptions);
  if (entitlement.active) {
    return { status: 'purchased', entitlement };
  }
  if (subscriptions.some(({ isPending }) => isPending)) {
    return { status: 'pending' };
  }
  throw new Error('The store completed the purchase but returned no active subscription.');
}

/** `nativeModule` may be absent until a method is called, so that a build without it can replace Billing. */
export function createStoreBilling(nativeModule: StoreBillingModule | null | undefined): Billing {
  function getModule(): StoreBillingModule {
    if (!nativeModule) {
      throw new Error('The StoreBilling native module is not registered.');
    }
    return nativeModule;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const subscriptionsJson = await getModule().getSubscriptions();
    return createEntitlement(storeSubscriptionSchema.array().parse(JSON.parse(subscriptionsJson)));
  }

  return {
    getEntitlement,
    getPlans: async () => parsePlans(await getModule().getProducts(Object.values(PRODUCT_IDS))),
    purchase: async plan => parsePurchaseOutcome(await getModule().purchase(PRODUCT_IDS[plan])),
    async restore() {
      await getModule().syncPurchases();
      return getEntitlement();
    },
    manageSubscription: async () => getModule().showManageSubscriptions(),
  };
}
