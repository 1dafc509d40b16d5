import { useMemo } from 'react';

import { createChartSource, type QueryRun } from '../../domain/queryCharts/chartRuns';
import { addQueryChart, createDefaultSettings } from '../../domain/queryCharts/saveQueryChart';
import { suggestAxes } from '../../domain/queryCharts/suggestSettings';
import { useChartRun } from '../../hooks/useChartRun';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { ChartSettings } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import { Sheet } from '../common/Sheet';
import { ChartForm } from './ChartForm';
import { PendingPreview, PreviewFrame, PreviewMessage } from './PreviewFrame';
import { useAddedToast } from './useAddedToast';
import { useDiscardGuard } from './useDiscardGuard';

const NO_NUMBERS_MESSAGE =
  'A chart needs a column of numbers. Add one to the query, such as count(*) or sum(…).';

interface PromoteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  savedQueryId: string | undefined;
  /** The result on screen. Without it, the sheet runs the saved query. */
  run?: QueryRun | null;
  onSaved?: (chartId: string) => void;
}

interface ContentProps {
  query: SavedQuery;
  onType: () => void;
  onSubmit: (settings: ChartSettings, run: QueryRun) => void;
}

function ResultContent({ query, run, onType, onSubmit }: ContentProps & { run: QueryRun }) {
  const source = useMemo(() => createChartSource(run.result), [run.result]);
  const axes = useMemo(() => suggestAxes(source.columns), [source]);
  if (!axes) {
    return (
      <PreviewFrame parentColor="surface">
        <PreviewMessage message={NO_NUMBERS_MESSAGE} />
      </PreviewFrame>
    );
  }
  return (
    <ChartForm
      mode="add"
      initialSettings={createDefaultSettings(axes)}
      queryName={query.name}
      source={source}
      onType={onType}
      onSubmit={settings => onSubmit(settings, run)}
    />
  );
}

function RunningContent(props: ContentProps) {
  const state = useChartRun(props.query.sql);
  return state.status === 'succeeded' ? (
    <ResultContent {...props} run={state.run} />
  ) : (
    <PreviewFrame parentColor="surface">
      <PendingPreview state={state} />
    </PreviewFrame>
  );
}

/** Turns the result of a saved query into a Home card. */
export function PromoteSheet({ isOpen, onClose, savedQueryId, run, onSaved }: PromoteSheetProps) {
  const runtime = useRuntime();
  const query = useRecord(runtime.stores.savedQueries, savedQueryId);
  const hasChart = useRecords(runtime.stores.queryCharts).some(chart => chart.savedQueryId === savedQueryId);
  const { close, requestClose, markTyped } = useDiscardGuard(onClose);
  const showAddedToast = useAddedToast();

  function renderContent(savedQuery: SavedQuery) {
    function addChart(settings: ChartSettings, chartRun: QueryRun) {
      const chart = addQueryChart(runtime, savedQuery, settings, chartRun);
      close();
      showAddedToast(chart);
      onSaved?.(chart.id);
    }
    const props = { query: savedQuery, onType: markTyped, onSubmit: addChart };
    return run ? <ResultContent {...props} run={run} /> : <RunningContent {...props} />;
  }

  return (
    <Sheet
      isOpen={isOpen && query !== undefined}
      onClose={requestClose}
      title="Make a chart"
      subtitle={hasChart ? 'This query has a chart on Home. This adds another.' : undefined}
    >
      {query && renderContent(query)}
    </Sheet>
  );
}
