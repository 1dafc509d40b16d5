import { StyleSheet, View } from 'react-native';

import { TruncatedBadge } from '../../components/charts/TruncatedBadge';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import type { ChartView } from '../../domain/chartDetail/chartView';
import { getWindowSlotSize } from '../../domain/chartLayout/bars';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { formatDuration } from '../../utils/formatTime';

interface ChartNotesProps {
  chart: Chart;
  view: ChartView;
  kind: Chart['kind'];
}

export function ChartNotes({ chart, view, kind }: ChartNotesProps) {
  const barNotes =
    kind === 'bar' && view.window && view.statistics
      ? [`Each bar is the peak of ${formatDuration(getWindowSlotSize(view.window))}.`]
      : [];
  const notes = [...barNotes, ...chart.notes];
  if (notes.length === 0 && !chart.isTruncated) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {chart.isTruncated && (
        <View style={styles.row}>
          <TruncatedBadge />
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            The query returned more rows than the chart shows.
          </AppText>
        </View>
      )}
      {notes.map(note => (
        <View key={note} style={styles.row}>
          <Icon name="information-outline" size={16} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {note}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
