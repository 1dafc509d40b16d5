import type { ForeignKey, RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import type { SqlStatement } from '../../types/sql';
import { quoteIdentifier, quoteQualifiedName } from '../quoting';
import { createParameterList } from './parameters';
import { buildRowSource } from './rowsSql';

export const MAX_ROW_COUNT = 50_000;
export const MAX_LINK_COUNT = 1000;

/** Stops reading after `maxCount` + 1 rows. */
function buildBoundedCount(rowSource: string, maxCount: number): string {
  return `(select count(*) from (select 1 ${rowSource} limit ${maxCount + 1}) bounded)`;
}

export function buildRowCountStatement(relation: RelationDetails, filters: Filter[]): SqlStatement {
  const { parameters, bindValue } = createParameterList();
  const count = buildBoundedCount(buildRowSource(relation, filters, bindValue), MAX_ROW_COUNT);
  return { query: `select ${count}::int as count`, parameters };
}

/** Counts, per link, the rows that reference the row of `relation` that `targetFilters` select. */
export function buildLinkCountsStatement(
  relation: RelationDetails,
  links: { foreignKey: ForeignKey; targetFilters: Filter[] }[],
): SqlStatement {
  const { parameters, bindValue } = createParameterList();
  const counts = links.map(({ foreignKey: { source, columnPairs }, targetFilters }) => {
    const sourceColumns = columnPairs.map(pair => quoteIdentifier(pair.sourceColumn)).join(', ');
    const targetColumns = columnPairs.map(pair => quoteIdentifier(pair.targetColumn)).join(', ');
    // The key is read from the referenced row, because its value may not fit the referencing column's type.
    const targetKey = `select ${targetColumns} ${buildRowSource(relation, targetFilters, bindValue)} limit 1`;
    const sourceTable = quoteQualifiedName(source.schema, source.name);
    return buildBoundedCount(`from ${sourceTable} where (${sourceColumns}) = (${targetKey})`, MAX_LINK_COUNT);
  });
  return { query: `select to_json(array[${counts.join(',\n')}]) as counts`, parameters };
}
