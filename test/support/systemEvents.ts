import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, Linking, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

function addListener(type: string, listener: (...parameters: never[]) => void) {
  emitter.on(type, listener as never);
  return { remove: () => emitter.off(type, listener as never) } as never;
}

/** Makes React Native's AppState and Linking deliver the events below, for an app launched from `initialUrl`. */
export function installSystemEvents(initialUrl: string | null): void {
  emitter.removeAllListeners();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation(addListener);
  jest.mocked(Linking.addEventListener).mockImplementation(addListener);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => emitter.emit('change', state));
}

export async function openLink(url: string): Promise<void> {
  await act(async () => emitter.emit('url', { url }));
}
