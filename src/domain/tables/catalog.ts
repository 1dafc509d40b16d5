import { z } from 'zod';
import { buildRelationDetailsStatement } from '../../sql/tables/relationDetailsSql';
import { buildRelationListStatement, buildSchemaListStatement } from '../../sql/tables/relationListSql';
import { buildRelationStructureStatement } from '../../sql/tables/relationStructureSql';
import {
  relationDetailsSchema,
  relationStructureSchema,
  relationSummarySchema,
  schemaSummarySchema,
  type RelationDetails,
  type RelationName,
  type RelationStructure,
  type RelationSummary,
  type SchemaSummary,
} from '../../types/catalog';
import { readRows } from '../connections/readRows';
import type { Runtime } from '../runtime';

export function isSameRelation(first: RelationName, second: RelationName): boolean {
  return first.schema === second.schema && first.name === second.name;
}

export function fetchSchemas(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<SchemaSummary[]> {
  return readRows(runtime, connectionId, buildSchemaListStatement(), z.array(schemaSummarySchema), signal);
}

export function fetchRelations(
  runtime: Runtime,
  connectionId: string,
  schema: string,
  signal?: AbortSignal,
): Promise<RelationSummary[]> {
  return readRows(
    runtime,
    connectionId,
    buildRelationListStatement(schema),
    z.array(relationSummarySchema),
    signal,
  );
}

/** Resolves with the relation and the relations that it references, in any order. Empty if it does not exist. */
export function fetchRelationGraph(
  runtime: Runtime,
  connectionId: string,
  relationName: RelationName,
  signal?: AbortSignal,
): Promise<RelationDetails[]> {
  const statement = buildRelationDetailsStatement(relationName);
  return readRows(runtime, connectionId, statement, z.array(relationDetailsSchema), signal);
}

/** Resolves with null when the relation does not exist. */
export async function fetchRelationStructure(
  runtime: Runtime,
  connectionId: string,
  relationName: RelationName,
  signal?: AbortSignal,
): Promise<RelationStructure | null> {
  const statement = buildRelationStructureStatement(relationName);
  const [structure] = await readRows(
    runtime,
    connectionId,
    statement,
    z.array(relationStructureSchema),
    signal,
  );
  return structure ?? null;
}
