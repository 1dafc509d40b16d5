import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { createSpokenSummary } from '../../domain/charts/spokenSummary';
import { describeTrend } from '../../domain/charts/trend';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { CardPlot } from './CardPlot';
import { TrendLine } from './CardTrend';
import { CardValue } from './CardValue';

export function SmallChartCard({ chart, onPress }: { chart: Chart; onPress: () => void }) {
  const trend = describeTrend(chart);
  // A total has no change, so its period takes that line and leaves the value its full width.
  const totalPeriod = chart.isValueTotal ? chart.valueCaption : null;
  return (
    <Card isPadded={false} aria-label={createSpokenSummary(chart)} onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label" color="secondaryText" numberOfLines={1}>
          {chart.title}
        </AppText>
        <CardValue chart={chart} variant="value" hasCaption={totalPeriod === null} />
        {!chart.problem && <TrendLine trend={{ ...trend, context: totalPeriod ?? trend.context }} />}
      </View>
      <CardPlot chart={chart} height={46} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  texts: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: 14 },
});
