import { fetchRowTotal, inferRowTotal, isSlowPage } from '../domain/tables/counts';
import { getPagePosition } from '../domain/tables/pagePosition';
import { fetchPage } from '../domain/tables/rows';
import { hasFailureKind } from '../networking/errors';
import type { RelationDetails } from '../types/catalog';
import type { RowTotal, TableView } from '../types/tableView';
import { getRowsQueryKey, useSchemaChangeRecovery } from './useCatalog';
import { useProjectQuery } from './useProjectQuery';

function usePageQuery(relation: RelationDetails, view: TableView, isEnabled: boolean) {
  return useProjectQuery({
    queryKey: [...getRowsQueryKey(relation), 'page', view],
    enabled: isEnabled,
    fetch: (runtime, connectionId, signal) => fetchPage(runtime, connectionId, relation, view, signal),
  });
}

/** Loads one page. The count and the next page are requested only after its rows have arrived. */
export function useTablePage(relation: RelationDetails, view: TableView, isEnabled: boolean) {
  const pageQuery = usePageQuery(relation, view, isEnabled);
  useSchemaChangeRecovery(relation, pageQuery.error);

  const page = pageQuery.data;
  const allowsFollowUp = pageQuery.isSuccess && !pageQuery.isFetching && !isSlowPage(pageQuery.data);
  const inferredTotal = page ? inferRowTotal(page) : null;

  const totalQuery = useProjectQuery<RowTotal>({
    queryKey: [...getRowsQueryKey(relation), 'total', view.filters],
    // A count that timed out may still be running on the server, so no later page repeats it.
    enabled: ({ state }) =>
      allowsFollowUp && inferredTotal === null && !hasFailureKind(state.error, 'timeout'),
    fetch: (runtime, connectionId, signal) =>
      fetchRowTotal(runtime, connectionId, relation, view.filters, signal),
  });
  const total = inferredTotal ?? totalQuery.data ?? null;

  const hasNextPage = page !== undefined && getPagePosition(page, total).hasNextPage;
  usePageQuery(relation, { ...view, page: view.page + 1 }, allowsFollowUp && hasNextPage);

  return { page, total, error: pageQuery.error, isFetching: pageQuery.isFetching };
}
