import { StyleSheet, View } from 'react-native';
import { TruncatedBadge } from '../../components/charts/TruncatedBadge';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { createSpokenSummary } from '../../domain/charts/spokenSummary';
import { describeTrend } from '../../domain/charts/trend';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { CardPlot } from './CardPlot';
import { TrendBadge } from './CardTrend';
import { CardValue } from './CardValue';

const BADGE_HEIGHT = 22;

export function WideChartCard({ chart, onPress }: { chart: Chart; onPress: () => void }) {
  return (
    <Card isPadded={false} aria-label={createSpokenSummary(chart)} onPress={onPress}>
      <View style={styles.texts}>
        <View style={styles.row}>
          <AppText variant="label" color="secondaryText" numberOfLines={2} style={styles.title}>
            {chart.title}
          </AppText>
          {!chart.problem && <TrendBadge trend={describeTrend(chart)} />}
        </View>
        <View style={styles.row}>
          <CardValue chart={chart} variant="value" />
          {chart.isTruncated && <TruncatedBadge />}
        </View>
        {!chart.problem && chart.notes.length > 0 && (
          <AppText variant="caption" color="secondaryText">
            {chart.notes.join(' ')}
          </AppText>
        )}
      </View>
      <CardPlot chart={chart} height={chart.hasHistory ? 56 : 82} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: BADGE_HEIGHT,
  },
  title: { flex: 1 },
});
