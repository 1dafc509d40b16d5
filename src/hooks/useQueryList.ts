import { useMemo } from 'react';
import { getDraftId } from '../domain/queries/drafts';
import { createQueryListItems } from '../domain/queries/queryList';
import { useActiveConnection } from './useConnections';
import { useRecord, useRecords } from './useRecords';
import { useRuntime } from './useRuntime';

export function useQueryList(searchText: string) {
  const { stores } = useRuntime();
  const connectionId = useActiveConnection().id;
  const queries = useRecords(stores.savedQueries, connectionId);
  const charts = useRecords(stores.queryCharts, connectionId);
  const newQueryDraft = useRecord(stores.queryDrafts, getDraftId({ connectionId }));
  const items = useMemo(() => createQueryListItems(queries, searchText), [queries, searchText]);
  const chartsByQueryId = useMemo(() => new Map(charts.map(chart => [chart.savedQueryId, chart])), [charts]);
  return { hasQueries: queries.length > 0, items, chartsByQueryId, newQueryDraft };
}
