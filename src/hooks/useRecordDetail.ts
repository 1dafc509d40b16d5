import { fetchLinkTotals } from '../domain/tables/counts';
import { listIncomingLinks } from '../domain/tables/links';
import { fetchRecord, matchesGridRow } from '../domain/tables/rows';
import type { RelationDetails } from '../types/catalog';
import type { GridCell } from '../types/grid';
import type { RecordReference } from '../types/tableView';
import { getRowsQueryKey, useSchemaChangeRecovery } from './useCatalog';
import { useProjectQuery } from './useProjectQuery';

/** The grid's cells, unless the relation's columns have changed since. */
function getGridCells(relation: RelationDetails, { gridRow }: RecordReference): GridCell[] | undefined {
  const hasSameColumns =
    gridRow?.columnNames.length === relation.columns.length &&
    relation.columns.every((column, index) => column.name === gridRow.columnNames[index]);
  return hasSameColumns ? gridRow.cells : undefined;
}

/** `cells` is undefined until the row is known, and null when it does not exist. */
export function useRecordDetail(relation: RelationDetails, reference: RecordReference) {
  const { locator } = reference;
  const gridCells = getGridCells(relation, reference);

  const recordQuery = useProjectQuery({
    queryKey: [...getRowsQueryKey(relation), 'record', locator],
    staleTime: 0,
    // A position may hold another row by now, so it is read again only to complete truncated values.
    enabled: locator.kind === 'key' || (gridCells?.some(cell => cell.isTruncated) ?? false),
    fetch: (runtime, connectionId, signal) => fetchRecord(runtime, connectionId, relation, locator, signal),
  });
  useSchemaChangeRecovery(relation, recordQuery.error);

  function selectCells(loadedCells: GridCell[] | null | undefined): GridCell[] | null | undefined {
    if (locator.kind === 'key') {
      return loadedCells === undefined ? gridCells : loadedCells;
    }
    if (!gridCells) {
      return null;
    }
    return loadedCells && matchesGridRow(loadedCells, gridCells) ? loadedCells : gridCells;
  }
  const cells = selectCells(recordQuery.data);

  const incomingLinks = cells ? listIncomingLinks(relation, cells) : [];
  const totalsQuery = useProjectQuery({
    queryKey: [...getRowsQueryKey(relation), 'linkTotals', incomingLinks],
    enabled: incomingLinks.length > 0,
    fetch: (runtime, connectionId, signal) =>
      fetchLinkTotals(runtime, connectionId, relation, incomingLinks, signal),
  });

  return {
    cells,
    error: recordQuery.error,
    incomingLinks,
    linkTotals: totalsQuery.data,
    linkTotalsError: totalsQuery.error,
  };
}
