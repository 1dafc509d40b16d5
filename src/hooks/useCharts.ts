import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { getChart, getChartInputs, listCharts, subscribeToStoredData } from '../domain/charts/charts';
import type { Runtime } from '../domain/runtime';
import type { Chart } from '../types/chart';
import { useRuntime } from './useRuntime';

/** Charts are new objects on every read, so the result of `read` is kept until one of its inputs changes. */
function createChartStore<Result>(runtime: Runtime, read: (runtime: Runtime) => Result) {
  let cache: { inputs: unknown[]; result: Result } | undefined;
  return {
    subscribe: (listener: () => void) => subscribeToStoredData(runtime, listener),
    getSnapshot(): Result {
      const inputs = getChartInputs(runtime);
      if (!cache || !shallow(cache.inputs, inputs)) {
        cache = { inputs, result: read(runtime) };
      }
      return cache.result;
    },
  };
}

function useChartSelector<Result>(read: (runtime: Runtime) => Result): Result {
  const runtime = useRuntime();
  const store = useMemo(() => createChartStore(runtime, read), [runtime, read]);
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

export function useCharts(connectionId: string): Chart[] {
  return useChartSelector(useCallback(runtime => listCharts(runtime, connectionId), [connectionId]));
}

/** The chart's identity changes with every new sample. Null when the chart does not exist. */
export function useChart(connectionId: string, chartId: string): Chart | null {
  return useChartSelector(
    useCallback(runtime => getChart(runtime, connectionId, chartId), [connectionId, chartId]),
  );
}
