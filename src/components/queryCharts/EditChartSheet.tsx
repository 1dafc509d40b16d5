import { useMemo } from 'react';

import { createChartSource } from '../../domain/queryCharts/chartRuns';
import { updateQueryChart } from '../../domain/queryCharts/saveQueryChart';
import { useChartRun } from '../../hooks/useChartRun';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import { Sheet } from '../common/Sheet';
import { ChartForm } from './ChartForm';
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

/** Runs the query, because the stored result holds only the two columns that are drawn. */
function EditForm({ chart, query, onType, onSaved }: EditFormProps) {
  const runtime = useRuntime();
  const state = useChartRun(query.sql);
  const run = state.status === 'succeeded' ? state.run : null;
  const source = useMemo(() => run && createChartSource(run.result), [run]);
  return (
    <ChartForm
      mode="edit"
      initialSettings={chart}
      queryName={query.name}
      source={source}
      placeholder={state.status !== 'succeeded' && <PendingPreview state={state} />}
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
