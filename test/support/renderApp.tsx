import { act, cleanup, render, userEvent } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/fakeServices';
import { LINK_PREFIX } from '../../src/domain/links';
import type { Runtime } from '../../src/domain/runtime';
import { registerApp } from '../../src/registerApp';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';
import { installSystemEvents } from './systemEvents';

interface RenderOptions extends TestRuntimeOptions {
  /** The deep link to launch with, without its scheme, such as 'tables/public/orders'. */
  path?: string | ((device: TestRuntime) => string);
  /** Changes the device, or stores data on it, before the app launches. */
  prepare?: (device: TestRuntime) => unknown;
}

const launchedRuntimes: Runtime[] = [];

async function stopApps(): Promise<void> {
  await cleanup();
  for (const { stores, requestTracker, queryClient } of launchedRuntimes.splice(0)) {
    stores.connections.listRecords().forEach(({ id }) => requestTracker.abortRequests(id));
    queryClient.clear();
  }
}

// The app talks to a real server on real timers, so its updates arrive outside act() by design.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(stopApps);

/** Starts a new app process on `services`, as after a restart. */
export async function launchApp(services: FakeServices, path?: string) {
  await stopApps();
  installSystemEvents(path === undefined ? null : LINK_PREFIX + path);
  const { getRuntime, Root } = registerApp(services);
  await render(<Root />);
  const runtime = await act(() => getRuntime().catch(() => null));
  if (runtime) {
    launchedRuntimes.push(runtime);
  }
  return { runtime: runtime!, user: userEvent.setup() };
}

/** Renders the whole app on a fake device that talks to `standIn`. */
export async function renderApp({ path, prepare, ...options }: RenderOptions) {
  const device = await createTestRuntime(options);
  await prepare?.(device);
  const app = await launchApp(device.services, typeof path === 'function' ? path(device) : path);
  return { ...device, ...app };
}
