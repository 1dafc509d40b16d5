import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TruncatedBadge } from '../../components/charts/TruncatedBadge';
import { AppText } from '../../components/common/AppText';
import { LeadCard } from '../../components/common/LeadCard';
import { Touchable } from '../../components/common/Touchable';
import { createSpokenSummary } from '../../domain/charts/spokenSummary';
import { describeTrend } from '../../domain/charts/trend';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { CardPlot } from './CardPlot';
import { TrendLine } from './CardTrend';
import { CardValue } from './CardValue';

const CONTROL_WIDTH = 112;

interface LeadChartCardProps {
  chart: Chart;
  control: ReactNode;
  onPress: () => void;
}

export function LeadChartCard({ chart, control, onPress }: LeadChartCardProps) {
  return (
    <LeadCard isPadded={false}>
      <Touchable aria-label={createSpokenSummary(chart)} onPress={onPress}>
        <View style={styles.texts}>
          <AppText variant="overline" color="secondaryText" numberOfLines={2} style={styles.title}>
            {chart.title}
          </AppText>
          <View style={styles.valueRow}>
            <CardValue chart={chart} variant="display" />
            {chart.isTruncated && <TruncatedBadge />}
          </View>
          {!chart.problem && <TrendLine trend={describeTrend(chart)} />}
        </View>
        <CardPlot chart={chart} height={72} />
      </Touchable>
      {/* A sibling of the card's button, because a screen reader cannot reach a control inside another. */}
      <View style={styles.control}>{control}</View>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.lg, paddingTop: 22 },
  title: { marginRight: CONTROL_WIDTH, marginBottom: spacing.sm },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  control: { position: 'absolute', top: spacing.sm, right: spacing.lg },
});
