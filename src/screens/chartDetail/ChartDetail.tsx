import { useNavigation } from '@react-navigation/native';

import { RefreshButton } from '../../components/charts/RefreshButton';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { RelativeTime } from '../../components/common/RelativeTime';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { RefreshErrorBanner } from '../../components/connections/RefreshErrorBanner';
import { createStatisticFigures } from '../../domain/chartDetail/figures';
import { useChartView } from '../../hooks/useChartView';
import { useDashboardPolling } from '../../hooks/useDashboardPolling';
import { useRefreshInsights } from '../../hooks/useInsights';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Chart, ChartRange } from '../../types/chart';
import type { RootNavigation } from '../../types/routes/root';
import { ChartNotes } from './ChartNotes';
import { ChartSection } from './ChartSection';
import { FigureCard } from './FigureCard';
import { Insights } from './insights/Insights';
import { QueryChartSection } from './QueryChartSection';
import { SparseRangeNotice } from './SparseRangeNotice';

const RANGE_OPTIONS = (['1h', '24h', '7d'] satisfies ChartRange[]).map(range => ({
  value: range,
  label: range,
}));

interface ChartDetailProps {
  chart: Chart;
  connectionLabel: string;
}

export function ChartDetail({ chart, connectionLabel }: ChartDetailProps) {
  const navigation = useNavigation<RootNavigation>();
  const { view, range, setRange, kind, toggleKind } = useChartView(chart);
  const polling = useDashboardPolling(chart.connectionId);
  const refreshInsights = useRefreshInsights();
  const isOffline = !useIsOnline();
  const isLoading = chart.updatedAt === null && !chart.problem && polling.isRefreshing;

  async function refreshAll() {
    await Promise.all([polling.refresh(), refreshInsights()]);
  }

  const openWidgetSetup = () => navigation.navigate('WidgetSetup', { chartId: chart.id });

  return (
    <Screen>
      <ScreenHeader
        title={chart.title}
        subtitle={
          <>
            {chart.updatedAt !== null && (
              <>
                <RelativeTime timeMs={chart.updatedAt} prefix="Updated " />
                {' · '}
              </>
            )}
            {connectionLabel}
          </>
        }
        actions={
          <>
            <IconButton icon="widgets-outline" label="Add widget" onPress={openWidgetSetup} />
            <IconButton
              icon={kind === 'line' ? 'chart-bar' : 'chart-line'}
              label={kind === 'line' ? 'Show as bars' : 'Show as line'}
              onPress={toggleKind}
            />
          </>
        }
      />
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refreshAll} disabled={isOffline} />}>
        <ConnectionBanner isScreenPolling={polling.isPolling} />
        <RefreshErrorBanner error={polling.error} onRetry={refreshAll} />
        {chart.problem && view.statistics ? <Banner title="Not updating" message={chart.problem} /> : null}
        <ChartSection
          chart={chart}
          view={view}
          range={range}
          kind={kind}
          isLoading={isLoading}
          action={<RefreshButton variant="plain" disabled={isOffline} onRefresh={refreshAll} />}
        />
        {chart.hasHistory && (
          <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
        )}
        {view.statistics && (
          <FigureCard figures={createStatisticFigures(chart, view.series, view.statistics)} />
        )}
        {view.isSparse && !chart.problem && !isLoading && (
          <SparseRangeNotice connectionId={chart.connectionId} onAddWidget={openWidgetSetup} />
        )}
        <ChartNotes chart={chart} view={view} kind={kind} />
        {chart.source === 'query' ? (
          <QueryChartSection chart={chart} />
        ) : (
          <Insights chart={chart} view={view} range={range} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
