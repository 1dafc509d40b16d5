import { createStore } from 'zustand/vanilla';
import type { BackgroundScheduler, WidgetStore } from '../../src/services/widgets';
import type { WidgetDocument, WidgetSize } from '../../src/types/widgetDocument';

interface WidgetHostState {
  document: WidgetDocument | null;
  publishCount: number;
  isPinSupported: boolean;
  pinRequests: { widgetId: string; size: WidgetSize }[];
}

export function createFakeWidgetStore() {
  const state = createStore<WidgetHostState>(() => ({
    document: null,
    publishCount: 0,
    isPinSupported: false,
    pinRequests: [],
  }));
  const widgetStore: WidgetStore = {
    publishDocument: async documentJson =>
      state.setState(({ publishCount }) => ({
        document: JSON.parse(documentJson) as WidgetDocument,
        publishCount: publishCount + 1,
      })),
    isPinSupported: async () => state.getState().isPinSupported,
    requestPin: async (widgetId, size) =>
      state.setState(({ pinRequests }) => ({ pinRequests: [...pinRequests, { widgetId, size }] })),
  };
  return { ...widgetStore, state };
}

export function createFakeBackgroundScheduler() {
  const state = createStore(() => ({ isScheduled: false, isAvailable: true }));
  let registeredTask: (() => Promise<void>) | null = null;
  const scheduler: BackgroundScheduler = {
    registerTask(task) {
      registeredTask = task;
    },
    start: async () => state.setState({ isScheduled: true }),
    stop: async () => state.setState({ isScheduled: false }),
    isAvailable: async () => state.getState().isAvailable,
  };
  return {
    ...scheduler,
    state,
    /** Does what the system does about every 15 minutes. */
    runTask: async () => registeredTask?.(),
  };
}
