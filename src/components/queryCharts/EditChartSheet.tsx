import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createChartSource } from '../../domain/queryCharts/chartRuns';
import { removeQueryChart } from '../../domain/queryCharts/removeQueryChart';
import { updateQueryChart } from '../../domain/queryCharts/saveQueryChart';
import { useChartRun } from '../../hooks/useChartRun';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { Sheet } from '../common/Sheet';
import { ChartForm } from './ChartForm';
import { PendingPreview } from './PreviewFrame';
import { useDiscardGuard } from './useDiscardGuard';

interface EditChartSheetProps {
  /** Null closes the sheet. */
  chartId: string | null;
  onClose: () => void;
  onRemoved?: () => void;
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

export function EditChartSheet({ chartId, onClose, onRemoved }: EditChartSheetProps) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const chart = useRecord(runtime.stores.queryCharts, chartId ?? undefined);
  const query = useRecord(runtime.stores.savedQueries, chart?.savedQueryId);
  const { close, requestClose, markTyped } = useDiscardGuard(onClose);

  async function removeChart({ id, title, kind }: QueryChart) {
    const isConfirmed = await confirm({
      title: `Remove “${title || query?.name || 'Chart'}”?`,
      message: `${
        kind === 'number' ? 'Its history is deleted. ' : ''
      }Widgets that show it need a new chart. The saved query stays.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      close();
      removeQueryChart(runtime, id);
      onRemoved?.();
    }
  }

  return (
    <Sheet isOpen={chart !== undefined} onClose={requestClose} title="Edit chart">
      {chart && query && <EditForm chart={chart} query={query} onType={markTyped} onSaved={close} />}
      <View style={styles.actions}>
        {query && (
          // The sheet waits behind the editor, and runs the query again if it was changed.
          <Button
            label="Edit query"
            icon="code-braces"
            variant="outlined"
            isCompact
            style={styles.action}
            onPress={() => navigation.navigate('QueryEditor', { queryId: query.id })}
          />
        )}
        {chart && (
          <Button
            label="Remove chart"
            icon="trash-can-outline"
            variant="danger"
            isCompact
            style={styles.action}
            onPress={() => removeChart(chart)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
