import type { Endpoints, Services } from '../../src/services';
import { createFakeBilling } from './fakeBilling';
import { createFakeClipboard, createFakeNetworkStatus } from './fakeDevice';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeyValueFile, createFakeSecretStore, createMemoryKeyValueStore } from './fakeStorage';
import { createFakeBackgroundScheduler, createFakeWidgetStore } from './fakeWidgetHost';

/** Creates a whole device in memory. Each fake adds methods that control or inspect it. */
export function createFakeServices(baseUrls: Omit<Endpoints, 'defaultHeaders'>) {
  return {
    secretStore: createFakeSecretStore(createMemoryKeyValueStore()),
    keyValueFile: createFakeKeyValueFile(createMemoryKeyValueStore()),
    networkStatus: createFakeNetworkStatus(),
    billing: createFakeBilling(),
    widgetStore: createFakeWidgetStore(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    files: createFakeFiles(),
    clipboard: createFakeClipboard(),
    endpoints: { ...baseUrls, defaultHeaders: {} },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
