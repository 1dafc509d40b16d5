import { createStore } from 'zustand/vanilla';
import type { Clipboard, NetworkStatus } from '../../src/services';

export function createFakeNetworkStatus() {
  const state = createStore(() => ({ isOnline: true }));
  const networkStatus: NetworkStatus = {
    isOnline: async () => state.getState().isOnline,
    subscribe: listener => state.subscribe(({ isOnline }) => listener(isOnline)),
  };
  return { ...networkStatus, state, setOnline: (isOnline: boolean) => state.setState({ isOnline }) };
}

export function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}
