import { useMemo, useState } from 'react';

import { getDetailKind, toggleDetailKind } from '../domain/chartDetail/chartKind';
import { chooseInitialRange, loadChartView } from '../domain/chartDetail/chartView';
import type { Chart } from '../types/chart';
import { useRuntime, useRuntimeSelector } from './useRuntime';

/** `chart` has a new identity after each sample, which is what reloads the view. */
export function useChartView(chart: Chart) {
  const runtime = useRuntime();
  const { sampleStore } = runtime;
  const [range, setRange] = useState(() => chooseInitialRange(sampleStore, chart, Date.now()));
  const view = useMemo(
    () => loadChartView(sampleStore, chart, range, Date.now()),
    [sampleStore, chart, range],
  );
  const kind = useRuntimeSelector(() => getDetailKind(runtime, chart));
  return { view, range, setRange, kind, toggleKind: () => toggleDetailKind(runtime, chart) };
}
