import { refreshEntitlement } from '../../src/domain/billing/entitlement';
import { getChart } from '../../src/domain/charts/charts';
import { refreshDashboard } from '../../src/domain/dashboard/refreshDashboard';
import type { Runtime } from '../../src/domain/runtime';
import { saveWidget } from '../../src/domain/widgets/widgets';
import { createRuntime } from '../../src/runtime';
import type { FakeServices } from '../fakes/fakeServices';
import { connectProject } from './connectProject';
import { generateSamples } from './generateSamples';
import type { Scenario } from './scenarioNames';
import { seedQueries } from './seedQueries';

const SHOP = { projectName: 'shop', label: 'Acme Store' };

/** Stores what a week of use would have: samples, queries, charts and widgets. */
async function seedShopHistory(runtime: Runtime, connectionId: string): Promise<void> {
  await refreshDashboard(runtime, connectionId, { trigger: 'manual' });
  generateSamples(runtime, connectionId);
  const { signupsChart } = await seedQueries(runtime, connectionId);
  saveWidget(runtime, { chart: getChart(runtime, connectionId, 'dbSize')!, size: 'small' });
  saveWidget(runtime, { chart: getChart(runtime, connectionId, signupsChart.id)!, size: 'medium' });
}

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
  const connection = await connectProject(runtime, projectName === null ? SHOP : { projectName });
  if (scenario === 'subscribed' && projectName === null) {
    await seedShopHistory(runtime, connection.id);
  }
}
