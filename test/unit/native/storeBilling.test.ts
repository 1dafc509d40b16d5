import { createStoreBilling } from '../../../src/services/native/createStoreBilling';

const NOW_MS = 1_000_000;
const MONTHLY = { productId: 'app.rowlight.pro.monthly', isPending: false, isRevoked: false };
const YEARLY = { productId: 'app.rowlight.pro.yearly', isPending: false, isRevoked: false };
const INACTIVE = { active: false, plan: 'none', expiresAt: null, checkedAt: NOW_MS };

const resolveJson = value => jest.fn(async () => JSON.stringify(value));

function getEntitlement(subscriptions) {
  return createStoreBilling({ getSubscriptions: resolveJson(subscriptions) }).getEntitlement();
}

function purchaseMonthly(storePurchase) {
  return createStoreBilling({ purchase: resolveJson(storePurchase) }).purchase('monthly');
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('getEntitlement', () => {
  test('is inactive without a subscription', async () => {
    expect(await getEntitlement([])).toEqual(INACTIVE);
  });

  test('reports the plan and expiry of an App Store subscription', async () => {
    expect(await getEntitlement([{ ...YEARLY, expiresAt: 2_000_000 }])).toEqual({
      active: true,
      plan: 'yearly',
      expiresAt: 2_000_000,
      checkedAt: NOW_MS,
    });
  });

  test('has no expiry for a Google Play subscription', async () => {
    expect(await getEntitlement([MONTHLY])).toMatchObject({ active: true, plan: 'monthly', expiresAt: null });
  });

  test('expires at the end of the billing grace period', async () => {
    const subscription = { ...MONTHLY, expiresAt: 900_000, gracePeriodExpiresAt: 1_500_000 };

    expect(await getEntitlement([subscription])).toMatchObject({ active: true, expiresAt: 1_500_000 });
  });

  test('stays active in a billing grace period whose end is unknown', async () => {
    const subscription = { ...MONTHLY, expiresAt: 900_000 };

    expect(await getEntitlement([subscription])).toMatchObject({ active: true, expiresAt: null });
  });

  test.each([
    ['pending', { ...MONTHLY, isPending: true }],
    ['revoked', { ...MONTHLY, isRevoked: true }],
    ['unknown', { ...MONTHLY, productId: 'app.rowlight.other' }],
  ])('grants nothing for a %s subscription', async (_description, subscription) => {
    expect(await getEntitlement([subscription])).toEqual(INACTIVE);
  });

  test('reports the yearly plan when the account holds both', async () => {
    expect(await getEntitlement([MONTHLY, YEARLY])).toMatchObject({ plan: 'yearly' });
  });

  test('rejects when the store fails, instead of reporting no subscription', async () => {
    const billing = createStoreBilling({ getSubscriptions: () => Promise.reject(new Error('Unavailable')) });

    await expect(billing.getEntitlement()).rejects.toThrow('Unavailable');
  });

  test('rejects a malformed response', async () => {
    await expect(getEntitlement([{ productId: 'app.rowlight.pro.monthly' }])).rejects.toThrow('isPending');
  });
});

describe('getPlans', () => {
  test("returns the store's prices, yearly first", async () => {
    const getProducts = resolveJson([
      { productId: MONTHLY.productId, displayPrice: '4,99 €', price: 4.99, currencyCode: 'EUR' },
      { productId: YEARLY.productId, displayPrice: '39,99 €', price: 39.99, currencyCode: 'EUR' },
    ]);

    expect(await createStoreBilling({ getProducts }).getPlans()).toEqual([
      { id: 'yearly', displayPrice: '39,99 €', price: 39.99, currencyCode: 'EUR' },
      { id: 'monthly', displayPrice: '4,99 €', price: 4.99, currencyCode: 'EUR' },
    ]);
  });

  test('rejects when the store sells neither product', async () => {
    const billing = createStoreBilling({ getProducts: resolveJson([]) });

    await expect(billing.getPlans()).rejects.toThrow('app.rowlight.pro.monthly, app.rowlight.pro.yearly');
  });
});

describe('purchase', () => {
  test("asks the store for the plan's product", async () => {
    const purchase = resolveJson({ status: 'cancelled', subscriptions: [] });

    await createStoreBilling({ purchase }).purchase('yearly');

    expect(purchase).toHaveBeenCalledWith('app.rowlight.pro.yearly');
  });

  test('returns the entitlement of a completed purchase', async () => {
    expect(await purchaseMonthly({ status: 'completed', subscriptions: [MONTHLY] })).toEqual({
      status: 'purchased',
      entitlement: { active: true, plan: 'monthly', expiresAt: null, checkedAt: NOW_MS },
    });
  });

  test.each(['cancelled', 'pending'])('reports a %s purchase', async status => {
    expect(await purchaseMonthly({ status, subscriptions: [] })).toEqual({ status });
  });

  test('is pending while Google Play awaits the payment', async () => {
    const storePurchase = { status: 'completed', subscriptions: [{ ...MONTHLY, isPending: true }] };

    expect(await purchaseMonthly(storePurchase)).toEqual({ status: 'pending' });
  });

  test('rejects a completed purchase that has no subscription', async () => {
    await expect(purchaseMonthly({ status: 'completed', subscriptions: [] })).rejects.toThrow(
      'no active subscription',
    );
  });
});

test('restore reads the subscriptions after the store has synchronised', async () => {
  const subscriptions = [];
  const billing = createStoreBilling({
    syncPurchases: () => Promise.resolve().then(() => subscriptions.push(YEARLY)),
    getSubscriptions: resolveJson(subscriptions),
  });

  expect(await billing.restore()).toMatchObject({ active: true, plan: 'yearly' });
});

test('a missing native module rejects the first call, not the creation', async () => {
  const billing = createStoreBilling(null);

  await expect(billing.getPlans()).rejects.toThrow('The StoreBilling native module is not registered.');
});
