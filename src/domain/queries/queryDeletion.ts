import type { QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import { removeQueryChart } from '../queryCharts/removeQueryChart';
import type { Runtime } from '../runtime';
import { removeDraft } from './drafts';

export interface QueryDependents {
  chartTitles: string[];
  /** Such as "Revenue today (small)". */
  widgetNames: string[];
}

function listChartsOfQuery({ stores }: Runtime, query: SavedQuery): QueryChart[] {
  return stores.queryCharts.listRecords(query.connectionId).filter(chart => chart.savedQueryId === query.id);
}

export function listQueryDependents(runtime: Runtime, query: SavedQuery): QueryDependents {
  const titlesByChartId = new Map(
    listChartsOfQuery(runtime, query).map(chart => [chart.id, chart.title || query.name]),
  );
  const widgetNames = runtime.stores.widgets
    .listRecords(query.connectionId)
    .filter(widget => titlesByChartId.has(widget.sourceId))
    .map(widget => `${titlesByChartId.get(widget.sourceId)} (${widget.size})`);
  return { chartTitles: [...titlesByChartId.values()], widgetNames };
}

/** The query goes last, so an interruption leaves no chart without its query. */
export function deleteSavedQuery(runtime: Runtime, query: SavedQuery): void {
  listChartsOfQuery(runtime, query).forEach(chart => removeQueryChart(runtime, chart.id));
  removeDraft(runtime, { connectionId: query.connectionId, savedQuery: query });
  runtime.stores.savedQueries.removeRecord(query.id);
}
