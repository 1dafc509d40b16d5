import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { getChart, getChartInputs, listCharts } from '../domain/charts/charts';
import type { Runtime } from '../domain/runtime';
import { subscribeToStores } from '../store/stores';
import type { Chart } from '../types/chart';
import { useRuntime } from './useRuntime';

/** Charts are new objects on every read, so the result of `read` is kept until one of its inputs changes. */
function createChartSource<Result>(runtime: Runtime, read: (runtime: Runtime) => Result) {
  let cache: { inputs: unknown[]; result: Result } | undefined;
  return {
    subscribe(listener: () => void): () => void {
      const unsubscribers = [
        subscribeToStores(runtime.stores, listener),
        runtime.sampleStore.subscribe(listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    getSnapshot(): Result {
      const inputs = getChartInputs(runtime);
      if (!cache || !shallow(cache.inputs, inputs)) {
        cache = { inputs, result: read(runtime) };
      }
      return cache.result;
    },
  };
}

function useChartSource<Result>(read: (runtime: Runtime) => Result): Result {
  const runtime = useRuntime();
  const source = useMemo(() => createChartSource(runtime, read), [runtime, read]);
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}

export function useCharts(connectionId: string): Chart[] {
  return useChartSource(useCallback(runtime => listCharts(runtime, connectionId), [connectionId]));
}

/** The chart's identity changes with every new sample. Null when the chart does not exist. */
export function useChart(connectionId: string, chartId: string): Chart | null {
  return useChartSource(
    useCallback(runtime => getChart(runtime, connectionId, chartId), [connectionId, chartId]),
  );
}
