import type { ForeignKey, RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import type { CellText, GridCell } from '../../types/grid';
import type { RecordReference, TableView } from '../../types/tableView';

export interface IncomingLink {
  foreignKey: ForeignKey;
  /** Selects the referencing rows. */
  sourceFilters: Filter[];
  /** Selects the referenced row. */
  targetFilters: Filter[];
}

export function findCellText(
  relation: RelationDetails,
  cells: GridCell[],
  columnName: string | undefined,
): CellText {
  return cells[relation.columns.findIndex(column => column.name === columnName)]?.text ?? null;
}

/** Returns equality filters on `filterColumns` with the row's values of `valueColumns`, or null if one is NULL. */
function createKeyFilters(
  relation: RelationDetails,
  cells: GridCell[],
  valueColumns: string[],
  filterColumns = valueColumns,
): Filter[] | null {
  const filters = filterColumns.flatMap((column, index): Filter[] => {
    const value = findCellText(relation, cells, valueColumns[index]);
    return value === null ? [] : [{ column, op: 'eq', value }];
  });
  return filters.length === filterColumns.length ? filters : null;
}

export function listSourceColumns(foreignKey: ForeignKey): string[] {
  return foreignKey.columnPairs.map(pair => pair.sourceColumn);
}

function listTargetColumns(foreignKey: ForeignKey): string[] {
  return foreignKey.columnPairs.map(pair => pair.targetColumn);
}

/** "customer" for a key on customer_id or customerId; otherwise the referenced table's name. */
function getLinkLabel(foreignKey: ForeignKey, columnName: string): string {
  return /^(.+?)(_id|_ID|Id)$/.exec(columnName)?.[1] ?? foreignKey.target.name;
}

/**
 * Returns the records that a cell references, the key with the fewest columns first: a tenant_id that is also part
 * of composite keys leads to the tenant. A key with a NULL column references nothing.
 */
export function listOutgoingLinks(
  relation: RelationDetails,
  cells: GridCell[],
  columnName: string,
): RecordReference[] {
  return relation.outgoingKeys
    .filter(foreignKey => listSourceColumns(foreignKey).includes(columnName))
    .sort((first, second) => first.columnPairs.length - second.columnPairs.length)
    .flatMap(foreignKey => {
      const filters = createKeyFilters(
        relation,
        cells,
        listSourceColumns(foreignKey),
        listTargetColumns(foreignKey),
      );
      if (!filters) {
        return [];
      }
      const label = filters.length === 1 ? getLinkLabel(foreignKey, columnName) : foreignKey.target.name;
      return { relationName: foreignKey.target, locator: { kind: 'key', filters }, label };
    });
}

export function listIncomingLinks(relation: RelationDetails, cells: GridCell[]): IncomingLink[] {
  return relation.incomingKeys.flatMap(foreignKey => {
    const targetColumns = listTargetColumns(foreignKey);
    const sourceFilters = createKeyFilters(relation, cells, targetColumns, listSourceColumns(foreignKey));
    const targetFilters = createKeyFilters(relation, cells, targetColumns);
    return sourceFilters && targetFilters ? { foreignKey, sourceFilters, targetFilters } : [];
  });
}

/** Returns the filters that select the row by its key, or null when the relation has no key. */
function createRowKeyFilters(relation: RelationDetails, cells: GridCell[]): Filter[] | null {
  return relation.rowKey.length > 0 ? createKeyFilters(relation, cells, relation.rowKey) : null;
}

/** A whole uuid would push the rest of the breadcrumb out of view. */
function abbreviateKeyValue({ value = '' }: Filter): string {
  return value.replace(/^(.{12}).{8,}$/su, '$1…');
}

export function createGridRowReference(
  relation: RelationDetails,
  view: TableView,
  rowIndex: number,
  cells: GridCell[],
): RecordReference {
  const filters = createRowKeyFilters(relation, cells);
  return {
    relationName: { schema: relation.schema, name: relation.name },
    locator: filters ? { kind: 'key', filters } : { kind: 'position', view, rowIndex },
    label: filters ? filters.map(abbreviateKeyValue).join(', ') : 'row',
    gridRow: { columnNames: relation.columns.map(column => column.name), cells },
  };
}
