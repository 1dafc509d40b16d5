export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The store's localised price, such as "$4.99". */
  displayPrice: string;
  price: number;
  /** ISO 4217 code of `price`. */
  currencyCode: string;
}

export interface Entitlement {
  active: boolean;
  plan: PlanId | 'none';
  /** Epoch milliseconds, including any billing grace period. Null when the store reports no date. */
  expiresAt: number | null;
  /** Epoch milliseconds at which the store answered. */
  checkedAt: number;
}

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's subscription API. Every method rejects when the store refuses or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  manageSubscription(): Promise<void>;
}
