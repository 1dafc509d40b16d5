import { isNumericColumn } from '../../domain/tables/filters';
import { listSourceColumns } from '../../domain/tables/links';
import type { RelationDetails } from '../../types/catalog';
import type { GridColumn } from '../../types/grid';

export function createGridColumns(relation: RelationDetails): GridColumn[] {
  const foreignKeyColumnNames = relation.outgoingKeys.flatMap(listSourceColumns);
  return relation.columns.map(column => ({
    name: column.name,
    typeName: column.typeName,
    isNumeric: isNumericColumn(column),
    isPrimaryKey: relation.primaryKey.includes(column.name),
    isForeignKey: foreignKeyColumnNames.includes(column.name),
  }));
}
