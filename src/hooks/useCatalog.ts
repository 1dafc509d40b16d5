import { useEffect } from 'react';
import {
  fetchRelationGraph,
  fetchRelations,
  fetchRelationStructure,
  fetchSchemas,
  isSameRelation,
} from '../domain/tables/catalog';
import { getRelationRecordId } from '../domain/tables/tableViews';
import { getSqlError } from '../networking/errors';
import type { RelationDetails, RelationName } from '../types/catalog';
import { HOUR_MS, MINUTE_MS } from '../utils/duration';
import { useActiveConnection } from './useConnections';
import { useProjectQuery } from './useProjectQuery';
import { useRuntime } from './useRuntime';

/** undefined_column and undefined_table. */
const SCHEMA_CHANGE_CODES = ['42703', '42P01'];
const CATALOG_STALE_TIME_MS = 10 * MINUTE_MS;

/** The prefix, after the connection id, of every query about one relation. */
function getRelationQueryKey({ schema, name }: RelationName): string[] {
  return ['relation', schema, name];
}

function getRelationDetailsQueryKey(relationName: RelationName): string[] {
  return [...getRelationQueryKey(relationName), 'details'];
}

/** Rows are cached per column list and key list, so a schema change never pairs cells with other columns. */
export function getRowsQueryKey(relation: RelationDetails): unknown[] {
  const { columns, rowKey, outgoingKeys } = relation;
  return [...getRelationQueryKey(relation), 'rows', { columns, rowKey, outgoingKeys }];
}

export function useSchemas() {
  return useProjectQuery({ queryKey: ['schemas'], fetch: fetchSchemas });
}

export function useRelations(schema: string) {
  return useProjectQuery({
    queryKey: ['relations', schema],
    fetch: (runtime, connectionId, signal) => fetchRelations(runtime, connectionId, schema, signal),
  });
}

/** `data` is null when the relation does not exist. The details of the relations that it references are cached too. */
export function useRelationDetails(relationName: RelationName) {
  return useProjectQuery({
    queryKey: getRelationDetailsQueryKey(relationName),
    staleTime: CATALOG_STALE_TIME_MS,
    gcTime: HOUR_MS,
    async fetch(runtime, connectionId, signal) {
      const relations = await fetchRelationGraph(runtime, connectionId, relationName, signal);
      for (const relation of relations.filter(candidate => !isSameRelation(candidate, relationName))) {
        runtime.queryClient.setQueryData([connectionId, ...getRelationDetailsQueryKey(relation)], relation);
      }
      if (relations.length === 0) {
        runtime.stores.cachedPages.removeRecord(getRelationRecordId(connectionId, relationName));
      }
      return relations.find(relation => isSameRelation(relation, relationName)) ?? null;
    },
  });
}

export function useRelationStructure(relationName: RelationName) {
  return useProjectQuery({
    queryKey: [...getRelationQueryKey(relationName), 'structure'],
    fetch: (runtime, connectionId, signal) =>
      fetchRelationStructure(runtime, connectionId, relationName, signal),
  });
}

/** Reloads the relation's details when `error` shows that they are out of date. */
export function useSchemaChangeRecovery({ schema, name }: RelationName, error: unknown): void {
  const { queryClient } = useRuntime();
  const connectionId = useActiveConnection().id;
  useEffect(() => {
    const sqlError = getSqlError(error);
    if (sqlError && SCHEMA_CHANGE_CODES.includes(sqlError.code)) {
      void queryClient.invalidateQueries({
        queryKey: [connectionId, ...getRelationDetailsQueryKey({ schema, name })],
      });
    }
  }, [queryClient, connectionId, schema, name, error]);
}

/** Returns a function that reloads everything that is on screen about the relation. It never rejects. */
export function useRelationRefresh(relationName: RelationName): () => Promise<void> {
  const { queryClient } = useRuntime();
  const connectionId = useActiveConnection().id;
  return () =>
    queryClient.invalidateQueries({ queryKey: [connectionId, ...getRelationQueryKey(relationName)] });
}
