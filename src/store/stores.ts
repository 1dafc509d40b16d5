import { apiUsageDefinition } from './records/apiUsages';
import { cachedPageDefinition } from './records/cachedPages';
import { chartPreferenceDefinition } from './records/chartPreferences';
import { chartRequestLogDefinition } from './records/chartRequestLogs';
import { chartResultDefinition } from './records/chartResults';
import { connectionDefinition } from './records/connections';
import { dashboardLayoutDefinition } from './records/dashboardLayouts';
import { entitlementDefinition } from './records/entitlement';
import { metricSnapshotDefinition } from './records/metricSnapshots';
import { preferencesDefinition } from './records/preferences';
import { queryChartDefinition } from './records/queryCharts';
import { queryDraftDefinition } from './records/queryDrafts';
import { savedQueryDefinition } from './records/savedQueries';
import { tableViewStateDefinition } from './records/tableViewStates';
import { widgetConfigDefinition } from './records/widgets';
import { createRecordStore, type RecordStoreContext } from './recordStore';

export function createStores(context: RecordStoreContext) {
  return {
    apiUsages: createRecordStore(apiUsageDefinition, context),
    cachedPages: createRecordStore(cachedPageDefinition, context),
    chartPreferences: createRecordStore(chartPreferenceDefinition, context),
    chartRequestLogs: createRecordStore(chartRequestLogDefinition, context),
    chartResults: createRecordStore(chartResultDefinition, context),
    connections: createRecordStore(connectionDefinition, context),
    dashboardLayouts: createRecordStore(dashboardLayoutDefinition, context),
    entitlement: createRecordStore(entitlementDefinition, context),
    metricSnapshots: createRecordStore(metricSnapshotDefinition, context),
    preferences: createRecordStore(preferencesDefinition, context),
    queryCharts: createRecordStore(queryChartDefinition, context),
    queryDrafts: createRecordStore(queryDraftDefinition, context),
    savedQueries: createRecordStore(savedQueryDefinition, context),
    tableViewStates: createRecordStore(tableViewStateDefinition, context),
    widgets: createRecordStore(widgetConfigDefinition, context),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Calls `listener` after a change to any record. Returns the function that removes it. */
export function subscribeToStores(stores: Stores, listener: () => void): () => void {
  const unsubscribers = Object.values(stores).map(store => store.state.subscribe(listener));
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
