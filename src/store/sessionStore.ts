import { createStore } from 'zustand/vanilla';

/** State that lasts only as long as the process. */
interface SessionState {
  isOnline: boolean;
  /** By connection id, the epoch milliseconds until which the platform refuses SQL requests. */
  rateLimitedUntil: Readonly<Record<string, number | undefined>>;
}

export function createSessionStore(isOnline: boolean) {
  return createStore<SessionState>(() => ({ isOnline, rateLimitedUntil: {} }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
