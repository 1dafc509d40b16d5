import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../index';

/** An unknown state counts as online, so that it never blocks a request. `isConnected` is false for it. */
function isStateOnline(state: NetInfoState): boolean {
  return state.type !== NetInfoStateType.none;
}

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google server on iOS. The app contacts only Supabase and the store.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` would return the last known state, which is outdated after the process was suspended.
    isOnline: async () => isStateOnline(await NetInfo.refresh()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isStateOnline(state))),
  };
}
