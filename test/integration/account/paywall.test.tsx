import { act, screen } from '@testing-library/react-native';
import { isSubscribed } from '../../../src/domain/billing/entitlement';
import { purchasePlan } from '../../../src/domain/billing/purchases';
import type { PurchaseOutcome } from '../../../src/services/billing';
import { createTestRuntime } from '../../support/createTestRuntime';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { setAppState } from '../../support/systemEvents';

const standIn = setUpStandIn();
let project: TestProject;
beforeAll(async () => {
  project = await standIn.createProject();
});

async function openPaywall({ isStoreReachable = true } = {}) {
  const app = await renderApp({ standIn, project, isSubscribed: false });
  app.services.billing.setOutcome(isStoreReachable ? 'granted' : 'refused');
  await pressControl('Settings', 'tab');
  await pressControl('See plans');
  await screen.findByText(isStoreReachable ? '$39.99' : 'Prices could not be loaded');
  return { ...app, billing: app.services.billing };
}

test('the yearly plan is selected first, with its saving and monthly price', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /YearlySave 33%\$3\.33 a month\$39\.99/,
  );
});

test('buying the monthly plan closes the Paywall and shows it in Settings', async () => {
  await openPaywall();

  await pressControl(/Monthly/, 'radio');
  await pressControl('Subscribe');

  expect(await screen.findByText(/^Monthly · paid until/)).toBeOnTheScreen();
});

test('a cancelled purchase shows no error', async () => {
  const { billing } = await openPaywall();
  billing.setOutcome('cancelled');

  await pressControl('Subscribe');

  await screen.findByRole('button', { name: 'Subscribe', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['pending', 'Waiting for approval'],
  ['refused', 'The store could not complete this'],
] as const)('a %s purchase is explained and unlocks nothing', async (outcome, expectedText) => {
  const { billing, runtime } = await openPaywall();
  billing.setOutcome(outcome);

  await pressControl('Subscribe');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(isSubscribed(runtime)).toBe(false);
});

test('a pending purchase that is approved closes the Paywall on the return to the app', async () => {
  const { billing } = await openPaywall();
  billing.setOutcome('pending');
  await pressControl('Subscribe');

  await setAppState('background');
  await act(async () => billing.setOwnedPlan('yearly'));
  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
});

test('Restore unlocks a subscription that the store account owns', async () => {
  const { billing } = await openPaywall();
  billing.setOwnedPlan('yearly');

  await pressControl('Restore');

  expect(await screen.findByText(/^Yearly · paid until/)).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('Restore');

  expect(await screen.findByText('No subscription to restore')).toBeOnTheScreen();
});

test('prices that failed to load can be requested again', async () => {
  const { billing } = await openPaywall({ isStoreReachable: false });
  billing.setOutcome('granted');

  await pressControl('Try again');

  expect(await screen.findByText('$39.99')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('the %s link opens its document', async (linkName, expectedTitle) => {
  await openPaywall();

  await pressControl(linkName, 'link');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe('a purchase that the store does not answer', () => {
  afterEach(() => jest.useRealTimers());

  async function timeOutPurchase() {
    const { runtime, services } = await createTestRuntime({ standIn, isSubscribed: false });
    let answerPurchase!: (outcome: PurchaseOutcome) => void;
    services.billing.purchase = () => new Promise(resolve => (answerPurchase = resolve));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const purchase = purchasePlan(runtime, 'yearly');
    jest.advanceTimersByTime(30_000);
    return { runtime, answerPurchase, result: await purchase };
  }

  test('times out after 30 s', async () => {
    const { result } = await timeOutPurchase();

    expect(result).toBe('timedOut');
  });

  test('still unlocks when the answer arrives late', async () => {
    const { runtime, answerPurchase } = await timeOutPurchase();

    answerPurchase({
      status: 'purchased',
      entitlement: { active: true, plan: 'yearly', expiresAt: null, checkedAt: Date.now() },
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(isSubscribed(runtime)).toBe(true);
  });
});
