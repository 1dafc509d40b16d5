import { fetchRelationGraph, isSameRelation } from '../../src/domain/tables/catalog';
import { fetchLinkTotals, fetchRowTotal } from '../../src/domain/tables/counts';
import { listIncomingLinks } from '../../src/domain/tables/links';
import { fetchPage, fetchRecord } from '../../src/domain/tables/rows';
import { DEFAULT_VIEW } from '../../src/domain/tables/tableViews';
import type { Filter } from '../../src/types/filter';
import type { GridCell } from '../../src/types/grid';
import type { RecordLocator, TableView } from '../../src/types/tableView';
import type { TestRuntime } from './createTestRuntime';

/** Reads a relation's details and returns the domain's read functions, bound to it. */
export async function openTable({ runtime, connection }: TestRuntime, name: string, schema = 'public') {
  const relations = await fetchRelationGraph(runtime, connection.id, { schema, name });
  const relation = relations.find(candidate => isSameRelation(candidate, { schema, name }))!;
  const readPage = (view: Partial<TableView> = {}) =>
    fetchPage(runtime, connection.id, relation, { ...DEFAULT_VIEW, ...view });
  const readTexts = async (view?: Partial<TableView>) =>
    (await readPage(view)).rows.map(cells => cells.map(cell => cell.text));
  return {
    relation,
    readPage,
    readTexts,
    readFirstColumn: async (view?: Partial<TableView>) => (await readTexts(view)).map(texts => texts[0]),
    readRecord: (locator: RecordLocator) => fetchRecord(runtime, connection.id, relation, locator),
    readTotal: (filters: Filter[] = []) => fetchRowTotal(runtime, connection.id, relation, filters),
    readLinkTotals: (cells: GridCell[]) =>
      fetchLinkTotals(runtime, connection.id, relation, listIncomingLinks(relation, cells)),
  };
}
