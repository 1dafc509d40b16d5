import { createStore } from 'zustand/vanilla';

export interface RefreshStatus {
  isRefreshing: boolean;
  /** The number of attempts in a row that failed. */
  failureCount: number;
  /** Of the last attempt. Null after a success. */
  error: unknown;
}

/** The state of each connection's metrics refresh, by connection id. It lasts only as long as the process. */
export function createRefreshStatusStore() {
  return createStore<Readonly<Record<string, RefreshStatus | undefined>>>(() => ({}));
}

export type RefreshStatusStore = ReturnType<typeof createRefreshStatusStore>;
