import { useMemo } from 'react';
import { arrangeCards, type CardOrder } from '../domain/dashboard/arrangement';
import { useCharts } from './useCharts';
import { useRecord } from './useRecords';
import { useRuntime } from './useRuntime';

export function useDashboardLayout(connectionId: string) {
  const { dashboardLayouts } = useRuntime().stores;
  const charts = useCharts(connectionId);
  const layout = useRecord(dashboardLayouts, connectionId);
  return {
    arrangement: useMemo(() => arrangeCards(charts, layout), [charts, layout]),
    isCustomised: layout !== undefined,
    saveCardOrder: (order: CardOrder) =>
      dashboardLayouts.saveRecord({ ...order, id: connectionId, connectionId }),
    resetLayout: () => dashboardLayouts.removeRecord(connectionId),
  };
}
