import type { QueryClient } from '@tanstack/react-query';
import type { UnavailableState } from '../networking/errors';
import type { ManagementApi } from '../networking/managementApi';
import type { Services } from '../services';
import type { KeyValueStore } from '../services/storage';
import type { Quarantine } from '../store/quarantine';
import type { RefreshStatusStore } from '../store/refreshStatusStore';
import type { SampleStore } from '../store/sampleStore';
import type { SessionStore } from '../store/sessionStore';
import type { Stores } from '../store/stores';
import type { SingleFlight } from '../utils/singleFlight';
import type { RequestTracker } from './connections/requestTracker';

/** All mutable state of the process. The screens and the background task share one instance. */
export interface Runtime {
  services: Services;
  keyValueStore: KeyValueStore;
  quarantine: Quarantine;
  stores: Stores;
  sampleStore: SampleStore;
  session: SessionStore;
  refreshStatuses: RefreshStatusStore;
  queryClient: QueryClient;
  managementApi: ManagementApi;
  requestTracker: RequestTracker;
  /** The record stores refuse writes for these connections. */
  deletedConnectionIds: Set<string>;
  projectStateReads: SingleFlight<'ok' | UnavailableState>;
  /** Keeps refreshes, and other tasks that must not overlap, to one per key. */
  exclusiveTasks: SingleFlight<void>;
}
