import type { RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import type { SqlStatement } from '../../types/sql';
import type { RecordLocator, TableView } from '../../types/tableView';
import { quoteIdentifier, quoteQualifiedName } from '../quoting';
import { buildFilterConditions } from './filterSql';
import { createParameterList, type BindValue } from './parameters';

export const PAGE_SIZE = 50;
export const MAX_GRID_CELL_LENGTH = 200;
export const MAX_RECORD_CELL_LENGTH = 100_000;

/** Per column, the number of characters to keep, or null for a key column, which links need whole. */
export function getCellLimits(relation: RelationDetails, maxLength: number): (number | null)[] {
  const keyColumnNames = new Set([
    ...relation.rowKey,
    ...relation.outgoingKeys.flatMap(key => key.columnPairs.map(pair => pair.sourceColumn)),
    ...relation.incomingKeys.flatMap(key => key.columnPairs.map(pair => pair.targetColumn)),
  ]);
  return relation.columns.map(column => (keyColumnNames.has(column.name) ? null : maxLength));
}

/** The FROM and WHERE clauses. The relation's alias is `source`. */
export function buildRowSource(relation: RelationDetails, filters: Filter[], bindValue: BindValue): string {
  const conditions = buildFilterConditions(filters, relation.columns, bindValue);
  const whereClause = conditions.length > 0 ? ` where ${conditions.join(' and ')}` : '';
  return `from ${quoteQualifiedName(relation.schema, relation.name)} source${whereClause}`;
}

/** Expressions that make the order total, so that no row repeats or is skipped between pages. */
function listTieBreakers(relation: RelationDetails, isSorted: boolean): string[] {
  if (relation.rowKey.length > 0) {
    return relation.rowKey.map(quoteIdentifier);
  }
  if (relation.kind !== 'view' && relation.kind !== 'foreignTable') {
    return ['tableoid', 'ctid'];
  }
  // An unsorted view keeps the order of its own definition.
  return isSorted ? ['row(source.*)::text'] : [];
}

function buildOrderClause(relation: RelationDetails, view: TableView): string {
  const sortColumn = relation.columns.find(column => column.name === view.sortColumn);
  if (!sortColumn) {
    const tieBreakers = listTieBreakers(relation, false);
    return tieBreakers.length > 0 ? ` order by ${tieBreakers.join(', ')}` : '';
  }

  const sortExpression = quoteIdentifier(sortColumn.name);
  // On a NOT NULL column, "desc nulls last" would only prevent a backward index scan.
  const nullsClause = sortColumn.isNullable ? ' nulls last' : '';
  const tieBreakerTerms = listTieBreakers(relation, true)
    .filter(expression => expression !== sortExpression)
    .map(expression => `, ${expression} ${view.sortDir}`);
  return ` order by ${sortExpression} ${view.sortDir}${nullsClause}${tieBreakerTerms.join('')}`;
}

/** Casts outside the subquery, so only the returned rows are converted. One extra character marks truncation. */
function buildCellsQuery(relation: RelationDetails, maxLength: number, rowClauses: string): string {
  const limits = getCellLimits(relation, maxLength);
  const cells = relation.columns.map((column, index) => {
    // Unqualified, because PostgreSQL reads alias.rank as the call rank(alias) once that column is dropped.
    const text = `${quoteIdentifier(column.name)}::text`;
    return limits[index] === null ? text : `left(${text}, ${maxLength + 1})`;
  });
  return `select coalesce(json_agg(array[${cells.join(', ')}]::text[]), '[]') as rows
from (select * ${rowClauses}) selected_rows`;
}

function buildViewClauses(relation: RelationDetails, view: TableView, bindValue: BindValue): string {
  return buildRowSource(relation, view.filters, bindValue) + buildOrderClause(relation, view);
}

export function buildPageStatement(relation: RelationDetails, view: TableView): SqlStatement {
  const { parameters, bindValue } = createParameterList();
  const rowClauses = `${buildViewClauses(relation, view, bindValue)} limit ${PAGE_SIZE} offset ${
    view.page * PAGE_SIZE
  }`;
  return { query: buildCellsQuery(relation, MAX_GRID_CELL_LENGTH, rowClauses), parameters };
}

export function buildRecordStatement(relation: RelationDetails, locator: RecordLocator): SqlStatement {
  const { parameters, bindValue } = createParameterList();
  const clauses =
    locator.kind === 'key'
      ? buildRowSource(relation, locator.filters, bindValue)
      : buildViewClauses(relation, locator.view, bindValue);
  const offset = locator.kind === 'key' ? 0 : locator.view.page * PAGE_SIZE + locator.rowIndex;
  const rowClauses = `${clauses} limit 1 offset ${offset}`;
  return { query: buildCellsQuery(relation, MAX_RECORD_CELL_LENGTH, rowClauses), parameters };
}
