import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { createChartSource } from '../../domain/queryCharts/chartRuns';
import { updateQueryChart } from '../../domain/queryCharts/saveQueryChart';
import { useChartRun, type ChartRunState } from '../../hooks/useChartRun';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { ChartSettings, QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { ChartForm } from './ChartForm';
import { ChartPreview } from './ChartPreview';
import { PendingPreview } from './PreviewFrame';
import { useDiscardGuard } from './useDiscardGuard';

interface EditChartSheetProps {
  /** Null closes the sheet. */
  chartId: string | null;
  onClose: () => void;
}

interface EditFormProps {
  chart: QueryChart;
  query: SavedQuery;
  onType: () => void;
  onSaved: () => void;
}

/** Stands in for the type and column controls, which need a fresh result. */
function RunNotice({ state }: { state: ChartRunState }) {
  switch (state.status) {
    case 'succeeded':
      return null;
    case 'running':
      return (
        <SkeletonGroup label="Loading columns" style={styles.skeleton}>
          <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.pill} />
          <Skeleton width="50%" height={36} borderRadius={radius.pill} />
        </SkeletonGroup>
      );
    case 'waiting':
      return <Banner title="Type and columns need a fresh result" message={state.message} />;
    case 'failed':
      return (
        <Banner tone="danger" title={state.message} action={{ label: 'Try again', onPress: state.retry }} />
      );
  }
}

/** Runs the query, because the stored result holds only the two columns that are drawn. */
function EditForm({ chart, query, onType, onSaved }: EditFormProps) {
  const runtime = useRuntime();
  const state = useChartRun(query.sql);
  const run = state.status === 'succeeded' ? state.run : null;
  const source = useMemo(() => run && createChartSource(run.result), [run]);
  const storedData = useRecord(runtime.stores.chartResults, chart.id)?.data;

  function renderFallback(settings: ChartSettings) {
    if (storedData) {
      return (
        <ChartPreview
          settings={settings}
          defaultTitle={query.name}
          reading={{ data: storedData, problem: null }}
        />
      );
    }
    return state.status !== 'succeeded' && <PendingPreview state={state} />;
  }

  return (
    <ChartForm
      mode="edit"
      initialSettings={chart}
      queryName={query.name}
      source={source}
      renderFallback={renderFallback}
      notice={storedData && <RunNotice state={state} />}
      onType={onType}
      onSubmit={settings => {
        updateQueryChart(runtime, chart.id, settings, run);
        onSaved();
      }}
    />
  );
}

export function EditChartSheet({ chartId, onClose }: EditChartSheetProps) {
  const { stores } = useRuntime();
  const chart = useRecord(stores.queryCharts, chartId ?? undefined);
  const query = useRecord(stores.savedQueries, chart?.savedQueryId);
  const { close, requestClose, markTyped } = useDiscardGuard(onClose);
  return (
    <Sheet isOpen={query !== undefined} onClose={requestClose} title="Edit chart">
      {chart && query && <EditForm chart={chart} query={query} onType={markTyped} onSaved={close} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.xxl, paddingBottom: spacing.xs } });
