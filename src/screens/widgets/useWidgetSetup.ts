import { useEffect, useState } from 'react';
import { refreshDashboard } from '../../domain/dashboard/refreshDashboard';
import { createPreviewSnapshot, saveWidget } from '../../domain/widgets/widgets';
import { useChart, useCharts } from '../../hooks/useCharts';
import { useActiveConnection } from '../../hooks/useConnections';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootStackParams } from '../../types/routes/root';
import type { WidgetSize } from '../../types/widgetDocument';

export function useWidgetSetup({
  widgetId,
  chartId: initialChartId,
}: NonNullable<RootStackParams['WidgetSetup']>) {
  const runtime = useRuntime();
  const connection = useActiveConnection();
  const editedWidget = useRecord(runtime.stores.widgets, widgetId);
  const [chartId, setChartId] = useState(editedWidget?.sourceId ?? initialChartId ?? '');
  const [size, setSize] = useState<WidgetSize>(editedWidget?.size ?? 'medium');
  const listedCharts = useCharts(connection.id);
  const chosenChart = useChart(connection.id, chartId);

  // A table that left the five largest is not listed, but its widget still shows it.
  const isChoiceUnlisted = chosenChart !== null && !listedCharts.some(({ id }) => id === chosenChart.id);
  const charts = [
    ...(isChoiceUnlisted ? [chosenChart] : []),
    ...listedCharts.filter(({ source }) => source === 'query'),
    ...listedCharts.filter(({ source }) => source === 'metric'),
  ];
  const chart = chosenChart ?? charts[0];
  const choice = chart && { widgetId, chart, size };

  // A widget keeps its first data for 15 minutes, so that data should be fresh.
  useEffect(() => {
    void refreshDashboard(runtime, connection.id, { trigger: 'automatic' });
  }, [runtime, connection.id]);

  return {
    charts,
    selectedChartId: chart?.id,
    selectChart: setChartId,
    size,
    setSize,
    preview: choice && createPreviewSnapshot(runtime, connection, choice),
    save: () => choice && saveWidget(runtime, choice),
  };
}
