import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../components/charts/Sparkline';
import { AppText } from '../../components/common/AppText';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';

const STALE_PLOT_OPACITY = 0.45;

/** The bottom of a card: its sparkline, after what went wrong if the last refresh gave no data. */
export function CardPlot({ chart, height }: { chart: Chart; height: number }) {
  if (!chart.problem) {
    return <Sparkline chart={chart} height={height} style={styles.plot} />;
  }
  const hasStaleData = chart.value !== null && chart.series.points.length > 1;
  return (
    <View style={[styles.problem, { minHeight: height }]}>
      <AppText variant="caption" color="warning" numberOfLines={8} style={styles.problemText}>
        {chart.problem}
      </AppText>
      {hasStaleData && <Sparkline chart={chart} height={height} style={[styles.plot, styles.stalePlot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: 'auto' },
  stalePlot: { opacity: STALE_PLOT_OPACITY },
  problem: { flexGrow: 1 },
  problemText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
