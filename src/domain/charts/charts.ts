import { subscribeToStores } from '../../store/stores';
import type { Chart } from '../../types/chart';
import { getConnection } from '../connections/connections';
import { getMetricChart, listMetricCharts } from '../metrics/metricCharts';
import { listQueryCharts } from '../queryCharts/listQueryCharts';
import type { Runtime } from '../runtime';

/** Returns the preset metrics, then the query charts, from stored data. It does not check the entitlement. */
export function listCharts(runtime: Runtime, connectionId: string): Chart[] {
  if (!getConnection(runtime, connectionId)) {
    return [];
  }
  return [...listMetricCharts(runtime, connectionId), ...listQueryCharts(runtime, connectionId)];
}

/** Returns null when the connection or the chart does not exist. */
export function getChart(runtime: Runtime, connectionId: string, chartId: string): Chart | null {
  if (!getConnection(runtime, connectionId)) {
    return null;
  }
  return (
    getMetricChart(runtime, connectionId, chartId) ??
    listQueryCharts(runtime, connectionId).find(chart => chart.id === chartId) ??
    null
  );
}

/** Returns values of which at least one changes identity whenever a chart can have changed. */
export function getChartInputs({ stores, sampleStore }: Runtime): unknown[] {
  const { connections, metricSnapshots, apiUsages, savedQueries, queryCharts, chartResults } = stores;
  const inputStores = [connections, metricSnapshots, apiUsages, savedQueries, queryCharts, chartResults];
  return [sampleStore.getRevision(), ...inputStores.map(store => store.state.getState())];
}

/** Calls `listener` after a change to any record or sample. Returns the function that removes it. */
export function subscribeToStoredData({ stores, sampleStore }: Runtime, listener: () => void): () => void {
  const unsubscribers = [subscribeToStores(stores, listener), sampleStore.subscribe(listener)];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
