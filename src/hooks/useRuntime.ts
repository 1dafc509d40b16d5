import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Runtime } from '../domain/runtime';
import { subscribeToStores } from '../store/stores';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

/**
 * Returns `select(runtime)`, evaluated again after a change to any record. Results are compared shallowly,
 * so `select` must return a primitive, a record, or an array or object of those.
 */
export function useRuntimeSelector<Selected>(select: (runtime: Runtime) => Selected): Selected {
  const runtime = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToStores(runtime.stores, listener),
    [runtime],
  );
  const selectStable = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStable(runtime));
}
