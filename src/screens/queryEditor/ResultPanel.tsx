import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { spacing } from '../../theme/tokens';
import { OutcomeMessage } from './OutcomeMessage';
import { ResultBar } from './ResultBar';
import { ResultGrid } from './ResultGrid';
import { RunningBar } from './RunningBar';
import type { QueryEditor } from './useQueryEditor';

interface ResultPanelProps {
  editor: QueryEditor;
  onGoToOffset: (offset: number) => void;
}

/** Takes whatever height the SQL and the keyboard leave. The previous rows stay on show during a run. */
export function ResultPanel({ editor, onGoToOffset }: ResultPanelProps) {
  const { form, outcome, pendingRun } = editor;
  const success = outcome?.status === 'succeeded' ? outcome : null;

  if (!success?.result && !pendingRun) {
    return (
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.message}
        keyboardShouldPersistTaps="handled"
      >
        <OutcomeMessage
          outcome={outcome}
          onGoToOffset={outcome?.sql === form.values.sql ? onGoToOffset : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.panel}>
      {pendingRun && <RunningBar startedAt={pendingRun.startedAt} onStop={editor.abandonRun} />}
      {!pendingRun && success?.result && (
        <ResultBar editor={editor} outcome={success} result={success.result} />
      )}
      <Card isPadded={false} style={[styles.grid, pendingRun && success?.result && styles.staleGrid]}>
        {success?.result ? <ResultGrid key={success.finishedAt} result={success.result} /> : <GridSkeleton />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden' },
  message: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  grid: { flex: 1, marginVertical: spacing.sm },
  staleGrid: { opacity: 0.6 },
});
