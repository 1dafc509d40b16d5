import type { RelationName } from '../../types/catalog';
import type { SqlStatement } from '../../types/sql';
import { IS_BROWSABLE_RELATION, RELATION_SUMMARY_COLUMNS, RELATION_SUMMARY_JOINS } from './relationListSql';

const MAX_DESCRIBED_RELATIONS = 25;

/**
 * One row per foreign key that a user declared. A key on a range or hash partition is also attributed to the
 * partitioned table. A key on a list partition is not: there, each partition may reference a different table.
 */
const KEY_OWNERS = `
select foreign_key.conrelid, foreign_key.conkey, foreign_key.confrelid, foreign_key.confkey,
  coalesce(partitioned.partrelid, foreign_key.conrelid) as owner_oid,
  foreign_key.conparentid <> 0 as is_inherited
from pg_catalog.pg_constraint foreign_key
left join pg_catalog.pg_constraint parent on parent.oid = foreign_key.conparentid
left join pg_catalog.pg_partitioned_table partitioned
  on partitioned.partrelid = pg_partition_root(foreign_key.conrelid) and partitioned.partstrat <> 'l'
where foreign_key.contype = 'f' and parent.conrelid is distinct from foreign_key.conrelid`;

const COLUMNS = `
select coalesce(json_agg(json_build_object(
  'name', attribute.attname,
  'typeName', coalesce(element.typname || '[]', declared.typname),
  'category', case
    when base.typname in ('int2', 'int4', 'int8') then 'integer'
    when base.typname in ('numeric', 'float4', 'float8') then 'decimal'
    when base.typname in ('date', 'timestamp', 'timestamptz') then base.typname::text
    when base.typname in ('json', 'jsonb') then 'json'
    when base.typcategory = 'S' then 'text'
    when base.typcategory = 'B' then 'boolean'
    when base.typcategory = 'E' then 'enum'
    else 'other' end,
  'isNullable', not attribute.attnotnull,
  'isComparable', case base.typcategory
    when 'E' then base.oid = declared.oid
    when 'N' then base.typname !~ '^reg'
    when 'A' then coalesce(element.typcategory <> 'G' and element.typname not in ('json', 'xml'), true)
    when 'U' then base.typname in ('uuid', 'bytea', 'jsonb', 'macaddr', 'macaddr8', 'pg_lsn')
    else base.typcategory in ('B', 'D', 'I', 'R', 'S', 'T', 'V') end,
  'enumLabels', array(
    select enumlabel from pg_catalog.pg_enum where enumtypid = base.oid order by enumsortorder)
) order by attribute.attnum), '[]')
from pg_catalog.pg_attribute attribute
join pg_catalog.pg_type declared on declared.oid = attribute.atttypid
left join pg_catalog.pg_type element on element.oid = declared.typelem and element.typarray = declared.oid
cross join lateral (
  with recursive chain as (
    select declared.oid, declared.typname, declared.typcategory, declared.typbasetype
    union all
    select parent.oid, parent.typname, parent.typcategory, parent.typbasetype
    from chain join pg_catalog.pg_type parent on parent.oid = chain.typbasetype)
  select * from chain where typbasetype = 0) base
where attribute.attrelid = relation.oid and attribute.attnum > 0 and not attribute.attisdropped`;

/** The columns of the best unique index that covers every row and has no nullable column. */
const UNIQUE_KEY = `
select unique_index.indisprimary, array_agg(attribute.attname order by entry.position) as column_names
from pg_catalog.pg_index unique_index
cross join unnest(unique_index.indkey) with ordinality entry (attnum, position)
join pg_catalog.pg_attribute attribute on attribute.attrelid = relation.oid and attribute.attnum = entry.attnum
where unique_index.indrelid = relation.oid and unique_index.indisunique and unique_index.indisvalid
  and unique_index.indpred is null and unique_index.indexprs is null and entry.position <= unique_index.indnkeyatts
group by unique_index.indexrelid, unique_index.indisprimary
having bool_and(attribute.attnotnull)
order by unique_index.indisprimary desc, count(*), unique_index.indexrelid
limit 1`;

function buildRelationName(oidSql: string): string {
  return `(select jsonb_build_object('schema', nspname, 'name', relname)
    from pg_catalog.pg_class join pg_catalog.pg_namespace on pg_namespace.oid = relnamespace
    where pg_class.oid = ${oidSql})`;
}

function buildForeignKeys(sourceOidSql: string, condition: string): string {
  return `
select coalesce(json_agg(link order by source ->> 'name', source ->> 'schema', "columnPairs"), '[]') from (
  select distinct ${buildRelationName(sourceOidSql)} as source, ${buildRelationName('confrelid')} as target,
    (select jsonb_agg(
        jsonb_build_object('sourceColumn', source.attname, 'targetColumn', target.attname) order by position)
      from unnest(conkey, confkey) with ordinality pair (source_attnum, target_attnum, position)
      join pg_catalog.pg_attribute source on source.attrelid = conrelid and source.attnum = source_attnum
      join pg_catalog.pg_attribute target on target.attrelid = confrelid and target.attnum = target_attnum
    ) as "columnPairs"
  from key_owners where ${condition}) link`;
}

/**
 * Describes `relationName` and the nearest relations that its foreign keys lead to, so that following a key
 * needs no further catalog request. Returns no row when the relation does not exist. Takes no table lock.
 */
export function buildRelationDetailsStatement(relationName: RelationName): SqlStatement {
  return {
    query: `with recursive key_owners as materialized (${KEY_OWNERS}),
reachable (oid) as (
  select relation.oid from pg_catalog.pg_class relation
  join pg_catalog.pg_namespace namespace on namespace.oid = relation.relnamespace
  where namespace.nspname = $1 and relation.relname = $2 and ${IS_BROWSABLE_RELATION}
  union
  select confrelid from reachable join key_owners on reachable.oid in (conrelid, owner_oid))
select ${RELATION_SUMMARY_COLUMNS},
  (${COLUMNS}) as columns,
  to_json(case when unique_key.indisprimary then unique_key.column_names else '{}' end) as "primaryKey",
  -- A key is not unique across the children of an inherited table.
  to_json(case when relation.relkind = 'r' and relation.relhassubclass then '{}'
    else coalesce(unique_key.column_names, '{}') end) as "rowKey",
  (${buildForeignKeys('relation.oid', 'relation.oid in (conrelid, owner_oid)')}) as "outgoingKeys",
  (${buildForeignKeys('owner_oid', 'confrelid = relation.oid and not is_inherited')}) as "incomingKeys"
from pg_catalog.pg_class relation ${RELATION_SUMMARY_JOINS}
left join lateral (${UNIQUE_KEY}) unique_key on true
where relation.oid = any (array(select oid from reachable limit ${MAX_DESCRIBED_RELATIONS}))`,
    parameters: [relationName.schema, relationName.name],
  };
}
