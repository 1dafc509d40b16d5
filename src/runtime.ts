import { QueryClient } from '@tanstack/react-query';
import { createRequestTracker } from './domain/connections/requestTracker';
import type { Runtime } from './domain/runtime';
import { createManagementApi } from './networking/managementApi';
import type { Services } from './services';
import { openKeyValueStore } from './store/openKeyValueStore';
import { createQuarantine } from './store/quarantine';
import { createRefreshStatusStore } from './store/refreshStatusStore';
import { createSampleStore } from './store/sampleStore';
import { createSessionStore } from './store/sessionStore';
import { createStores } from './store/stores';
import { SECOND_MS } from './utils/duration';
import { createSingleFlight } from './utils/singleFlight';

function createQueryClient(): QueryClient {
  // Offline, a request fails at once with a typed error. React Query's default would send it on reconnect.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND_MS },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const keyValueStore = await openKeyValueStore(services);
  const quarantine = createQuarantine(keyValueStore);
  const deletedConnectionIds = new Set<string>();
  const session = createSessionStore(await services.networkStatus.isOnline());
  services.networkStatus.subscribe(isOnline => session.setState({ isOnline }));

  return {
    services,
    keyValueStore,
    quarantine,
    stores: createStores({
      keyValueStore,
      onUnreadable: quarantine.addKey,
      isConnectionDeleted: connectionId => deletedConnectionIds.has(connectionId),
    }),
    sampleStore: createSampleStore(keyValueStore, quarantine.addKey),
    session,
    refreshStatuses: createRefreshStatusStore(),
    queryClient: createQueryClient(),
    managementApi: createManagementApi(services.endpoints),
    requestTracker: createRequestTracker(),
    deletedConnectionIds,
    projectStateReads: createSingleFlight(),
    exclusiveTasks: createSingleFlight(),
  };
}

/** Returns a function that creates the runtime once. A rejection is not kept, so the next call tries again. */
export function createRuntimeGetter(services: Services): () => Promise<Runtime> {
  let runtimePromise: Promise<Runtime> | null = null;
  return () => {
    runtimePromise ??= createRuntime(services).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  };
}
