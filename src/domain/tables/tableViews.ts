import type { RelationName } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import { tableViewSchema, type SortDirection, type TablePage, type TableView } from '../../types/tableView';
import type { Runtime } from '../runtime';

const MAX_CACHED_PAGES = 5;

export const DEFAULT_VIEW: TableView = { sortColumn: null, sortDir: 'asc', filters: [], page: 0 };

export function withSort(view: TableView, sortColumn: string | null, sortDir: SortDirection): TableView {
  return { ...view, sortColumn, sortDir, page: 0 };
}

export function withFilters(view: TableView, filters: Filter[]): TableView {
  return { ...view, filters, page: 0 };
}

/** Cycles a column through ascending, descending and unsorted. */
export function cycleSort(view: TableView, columnName: string): TableView {
  if (view.sortColumn !== columnName) {
    return withSort(view, columnName, 'asc');
  }
  return view.sortDir === 'asc' ? withSort(view, columnName, 'desc') : withSort(view, null, 'asc');
}

export function isSameView(first: TableView, second: TableView): boolean {
  // Parsing puts the keys of both in the schema's order.
  return JSON.stringify(tableViewSchema.parse(first)) === JSON.stringify(tableViewSchema.parse(second));
}

/** The id of a relation's view state and of its cached page. */
export function getRelationRecordId(connectionId: string, { schema, name }: RelationName): string {
  return [connectionId, schema, name].map(encodeURIComponent).join(':');
}

export function getSavedView(runtime: Runtime, connectionId: string, relationName: RelationName): TableView {
  const state = runtime.stores.tableViewStates.getRecord(getRelationRecordId(connectionId, relationName));
  return state ? tableViewSchema.parse(state) : DEFAULT_VIEW;
}

/** Takes a page rather than a view, so that a sort or filter that failed to load is never saved. */
export function saveView(runtime: Runtime, connectionId: string, { relation, view }: TablePage): void {
  const id = getRelationRecordId(connectionId, relation);
  runtime.stores.tableViewStates.saveRecord({
    id,
    connectionId,
    schema: relation.schema,
    table: relation.name,
    ...view,
  });
}

/** Keeps the last page of the most recently viewed relations for offline use. */
export function cachePage(runtime: Runtime, connectionId: string, page: TablePage): void {
  const { cachedPages } = runtime.stores;
  const id = getRelationRecordId(connectionId, page.relation);
  cachedPages
    .listRecords(connectionId)
    .filter(record => record.id !== id)
    .sort((first, second) => second.viewedAt - first.viewedAt)
    .slice(MAX_CACHED_PAGES - 1)
    .forEach(record => cachedPages.removeRecord(record.id));
  cachedPages.saveRecord({ id, connectionId, page, viewedAt: Date.now() });
}
