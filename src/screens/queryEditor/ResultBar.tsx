import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Chip } from '../../components/common/Chip';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { useToast } from '../../components/common/ToastProvider';
import { listOmissions, shareCsv } from '../../domain/queries/csvExport';
import type { RunSuccess } from '../../domain/queries/runQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/tokens';
import type { QueryResult } from '../../types/grid';
import { formatCount, formatPlural } from '../../utils/formatNumber';
import { formatDuration } from '../../utils/formatTime';
import { ChartChip } from './ChartChip';
import type { QueryEditor } from './useQueryEditor';

interface ResultBarProps {
  editor: QueryEditor;
  outcome: RunSuccess;
  result: QueryResult;
}

function describeRowCount({ rows, hasMoreRows }: QueryResult, totalRowCount: number | null): string {
  return hasMoreRows && totalRowCount !== null
    ? `${formatCount(rows.length)} of ${formatPlural(totalRowCount, 'row')}`
    : formatPlural(rows.length, 'row');
}

export function ResultBar({ editor, outcome, result }: ResultBarProps) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const { connectionId, values } = editor.form;
  const isStale = outcome.sql !== values.sql;
  const hasBadges = result.hasMoreRows || result.hasMoreColumns || outcome.isRolledBack || isStale;

  async function shareResult() {
    const message = listOmissions(result).join(' ');
    if (
      message === '' ||
      (await confirm({ title: 'This file is partial', message, confirmLabel: 'Share anyway' }))
    ) {
      await shareCsv(runtime, connectionId, values.name, result).catch(() =>
        showToast('The file could not be shared. Try again.', { isError: true }),
      );
    }
  }

  return (
    <View>
      <View style={styles.row}>
        <AppText aria-live="polite" variant="bodyMedium" style={styles.summary}>
          {describeRowCount(result, outcome.totalRowCount)}
          <AppText color="secondaryText">{` · ${formatDuration(outcome.durationMs)}`}</AppText>
        </AppText>
        {!outcome.isWrite && <ChartChip editor={editor} outcome={outcome} result={result} />}
        <Chip
          label="Share"
          icon="export-variant"
          onPress={() => {
            void shareResult();
          }}
        />
      </View>
      {hasBadges && (
        <View style={styles.badges}>
          {result.hasMoreRows && <Badge tone="warning" icon="content-cut" label="truncated" />}
          {result.hasMoreColumns && (
            <Badge tone="warning" icon="content-cut" label={`first ${result.columns.length} columns`} />
          )}
          {outcome.isRolledBack && <Badge tone="warning" icon="undo" label="rolled back: no COMMIT" />}
          {isStale && <Badge tone="secondaryText" icon="history" label="from before your edits" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
