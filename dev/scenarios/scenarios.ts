import { refreshEntitlement } from '../../src/domain/billing/entitlement';
import { createRuntime } from '../../src/runtime';
import type { FakeServices } from '../fakes/fakeServices';
import { connectProject } from './connectProject';

export const SCENARIOS = ['fresh', 'free', 'subscribed'] as const;
export type Scenario = (typeof SCENARIOS)[number];

const SHOP = { projectName: 'shop', label: 'Acme Store' };

/** Writes the start state of `scenario` to the empty device `services`, before the app is launched on it. */
export async function applyScenario(
  services: FakeServices,
  scenario: Scenario,
  projectName: string | null,
): Promise<void> {
  services.billing.setOwnedPlan(scenario === 'subscribed' ? 'yearly' : null);
  if (scenario === 'fresh') {
    return;
  }
  const runtime = await createRuntime(services);
  await refreshEntitlement(runtime);
  await connectProject(runtime, projectName === null ? SHOP : { projectName });
}
