import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { connectProject } from '../../dev/scenarios/connectProject';
import { refreshEntitlement } from '../../src/domain/billing/entitlement';
import { createRuntime } from '../../src/runtime';
import type { StandIn } from './standIn';

export interface TestRuntimeOptions {
  standIn: StandIn;
  /** The project to connect. Without it, the device is a fresh install and `connection` is undefined. */
  project?: { name: string };
  label?: string;
  token?: string;
  isSubscribed?: boolean;
}

/** Creates a fake device and a runtime on it, with no screen mounted. The request log is left empty. */
export async function createTestRuntime({
  standIn,
  project,
  label = 'Acme Store',
  token,
  isSubscribed = true,
}: TestRuntimeOptions) {
  const services: FakeServices = createFakeServices(standIn.endpoints);
  services.billing.setOwnedPlan(isSubscribed ? 'yearly' : null);
  const runtime = await createRuntime(services);
  await refreshEntitlement(runtime);
  const connection = (project &&
    (await connectProject(runtime, { projectName: project.name, label, token })))!;
  await standIn.clearRequests();
  return { services, runtime, connection };
}

export type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;
