import { getRelationRecordId } from '../domain/tables/tableViews';
import type { CachedPage } from '../store/records/cachedPages';
import type { RelationName } from '../types/catalog';
import type { TablePage } from '../types/tableView';
import { useActiveConnection } from './useConnections';
import { useRecord, useRecords } from './useRecords';
import { useRuntime } from './useRuntime';

/** The most recently viewed first. */
export function useCachedPages(): CachedPage[] {
  const records = useRecords(useRuntime().stores.cachedPages, useActiveConnection().id);
  return [...records].sort((first, second) => second.viewedAt - first.viewedAt);
}

export function useCachedPage(relationName: RelationName): TablePage | undefined {
  const id = getRelationRecordId(useActiveConnection().id, relationName);
  return useRecord(useRuntime().stores.cachedPages, id)?.page;
}
