import { createStore } from 'zustand/vanilla';

/** State that lasts only as long as the process. */
interface SessionState {
  isOnline: boolean;
  /** By connection id, the epoch milliseconds until which the platform refuses SQL requests. */
  rateLimitedUntil: Readonly<Record<string, number | undefined>>;
  /** The document that the native widgets last received from this process. */
  publishedWidgetsJson: string | null;
  hasWidgetPublishFailed: boolean;
}

export function createSessionStore(isOnline: boolean) {
  return createStore<SessionState>(() => ({
    isOnline,
    rateLimitedUntil: {},
    publishedWidgetsJson: null,
    hasWidgetPublishFailed: false,
  }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
