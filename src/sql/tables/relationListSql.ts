import type { SqlStatement } from '../../types/sql';

/** A condition on `relation`, a row of pg_class. */
export const IS_BROWSABLE_RELATION = `relation.relkind in ('r', 'p', 'v', 'm', 'f')`;

/** reltuples is -1 until the first analyse; the statistics counter already follows inserts and deletes. */
function buildRowEstimate(alias: string): string {
  return `coalesce(
    nullif(greatest(${alias}.reltuples, 0), 0)::bigint,
    nullif(pg_stat_get_live_tuples(${alias}.oid), 0),
    nullif(${alias}.reltuples, -1)::bigint)`;
}

/**
 * Joins `relation`, a row of pg_class, to what RELATION_SUMMARY_COLUMNS reads. pg_partition_ancestors is used
 * because pg_partition_tree locks every partition.
 */
export const RELATION_SUMMARY_JOINS = `
join pg_catalog.pg_namespace namespace on namespace.oid = relation.relnamespace
left join (
  select ancestor.relid, sum(${buildRowEstimate('leaf')})::bigint as row_count
  from pg_catalog.pg_class leaf, pg_partition_ancestors(leaf.oid) ancestor
  where leaf.relispartition and leaf.relkind in ('r', 'f')
  group by ancestor.relid
) partitions on partitions.relid = relation.oid`;

export const RELATION_SUMMARY_COLUMNS = `
  namespace.nspname as schema,
  relation.relname as name,
  case relation.relkind
    when 'r' then 'table' when 'p' then 'partitionedTable' when 'v' then 'view'
    when 'm' then 'materializedView' else 'foreignTable'
  end as kind,
  case
    when relation.relkind = 'p' then partitions.row_count
    when relation.relkind <> 'v' and relation.relispopulated then ${buildRowEstimate('relation')}
  end::float8 as "estimatedRowCount",
  relation.relispopulated as "isPopulated",
  (select root.relname from pg_catalog.pg_class root
    where relation.relispartition and root.oid = pg_partition_root(relation.oid)) as "partitionOf"`;

export function buildSchemaListStatement(): SqlStatement {
  return {
    query: `select namespace.nspname as name, count(relation.oid)::int as "relationCount"
from pg_catalog.pg_namespace namespace
left join pg_catalog.pg_class relation on relation.relnamespace = namespace.oid and ${IS_BROWSABLE_RELATION}
where namespace.nspname !~ '^pg_(toast|temp_)'
group by namespace.nspname
order by namespace.nspname <> 'public', lower(namespace.nspname), namespace.nspname`,
  };
}

export function buildRelationListStatement(schema: string): SqlStatement {
  return {
    query: `select ${RELATION_SUMMARY_COLUMNS}
from pg_catalog.pg_class relation ${RELATION_SUMMARY_JOINS}
where namespace.nspname = $1 and ${IS_BROWSABLE_RELATION}
order by lower(relation.relname), relation.relname`,
    parameters: [schema],
  };
}
