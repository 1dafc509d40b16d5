import { connectProject } from '../../../dev/scenarios/connectProject';
import { isFeatureLocked, refreshEntitlement } from '../../../src/domain/billing/entitlement';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { createRuntime } from '../../../src/runtime';
import { HOUR_MS } from '../../../src/utils/duration';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { listStoredEntries } from '../../support/storedData';

const CHECKED_AT = Date.UTC(2027, 0, 10);

const standIn = setUpStandIn();
let project: TestProject;
beforeAll(async () => {
  project = await standIn.createProject({ name: 'shop' });
  await standIn.createProject({ name: 'blog' });
});

let clock: jest.SpyInstance;
beforeEach(() => {
  clock = jest.spyOn(Date, 'now').mockReturnValue(CHECKED_AT);
});
afterEach(() => clock.mockRestore());

async function createDeviceWithoutStore() {
  const { services } = await createTestRuntime({ standIn, project });
  services.billing.setOutcome('refused');

  /** Launches the app `elapsedMs` after the last answer of the store. */
  async function isLockedAfter(elapsedMs: number) {
    clock.mockReturnValue(CHECKED_AT + elapsedMs);
    const runtime = await createRuntime(services);
    await refreshEntitlement(runtime);
    return isFeatureLocked(runtime, 'charts');
  }
  return { billing: services.billing, isLockedAfter };
}

test('an unconfirmed subscription lasts exactly 72 h', async () => {
  const { isLockedAfter } = await createDeviceWithoutStore();

  expect(await isLockedAfter(72 * HOUR_MS)).toBe(false);
  expect(await isLockedAfter(72 * HOUR_MS + 1)).toBe(true);
});

test('setting the clock back does not extend the 72 h', async () => {
  const { isLockedAfter } = await createDeviceWithoutStore();
  await isLockedAfter(73 * HOUR_MS);

  expect(await isLockedAfter(HOUR_MS)).toBe(true);
});

test('the store’s next answer unlocks again', async () => {
  const { billing, isLockedAfter } = await createDeviceWithoutStore();
  await isLockedAfter(73 * HOUR_MS);

  billing.setOutcome('granted');

  expect(await isLockedAfter(74 * HOUR_MS)).toBe(false);
});

test('an expired subscription locks without deleting anything', async () => {
  const { runtime, services, connection } = await createTestRuntime({ standIn, project });
  createSavedQuery(runtime, connection.id, { name: 'Kept', sql: 'select 1' });
  await connectProject(runtime, { projectName: 'blog' });
  const listUserEntries = () =>
    listStoredEntries(services).filter(entry => !entry.startsWith('entitlement/'));
  const expectedEntries = listUserEntries();

  services.billing.setOwnedPlan(null);
  await refreshEntitlement(runtime);

  expect(isFeatureLocked(runtime, 'runQuery')).toBe(true);
  expect(listUserEntries()).toEqual(expectedEntries);
});
