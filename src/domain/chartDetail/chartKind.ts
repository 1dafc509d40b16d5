import type { Chart, ChartReference } from '../../types/chart';
import type { Runtime } from '../runtime';

function getPreferenceId({ connectionId, id }: ChartReference): string {
  return `${connectionId}.${id}`;
}

/** Returns how Chart Detail draws `chart`. Cards and widgets keep `chart.kind`. */
export function getDetailKind(runtime: Runtime, chart: Chart): Chart['kind'] {
  return runtime.stores.chartPreferences.getRecord(getPreferenceId(chart))?.kind ?? chart.kind;
}

export function resetDetailKind(runtime: Runtime, chart: ChartReference): void {
  runtime.stores.chartPreferences.removeRecord(getPreferenceId(chart));
}

/** Only a choice that differs from `chart.kind` is stored, so that editing the chart's kind takes effect. */
export function toggleDetailKind(runtime: Runtime, chart: Chart): void {
  const kind = getDetailKind(runtime, chart) === 'line' ? 'bar' : 'line';
  if (kind === chart.kind) {
    resetDetailKind(runtime, chart);
  } else {
    runtime.stores.chartPreferences.saveRecord({
      id: getPreferenceId(chart),
      connectionId: chart.connectionId,
      kind,
    });
  }
}
