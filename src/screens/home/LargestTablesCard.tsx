import { View } from 'react-native';
import { Sparkline } from '../../components/charts/Sparkline';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Touchable } from '../../components/common/Touchable';
import { computeChange } from '../../domain/charts/change';
import { formatValue } from '../../domain/charts/formatValue';
import { createSpokenSummary } from '../../domain/charts/spokenSummary';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';

function TableRow({ chart, onPress }: { chart: Chart; onPress: () => void }) {
  const styles = useStyles();
  const changeText = computeChange(chart)?.arrowText;
  return (
    <Touchable aria-label={createSpokenSummary(chart)} onPress={onPress} style={styles.row}>
      <View style={styles.leadingBar} />
      <AppText variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {chart.title}
      </AppText>
      <Sparkline chart={chart} variant="inline" height={32} style={styles.sparkline} />
      <View style={styles.figures}>
        <AppText variant="button" numberOfLines={1}>
          {formatValue(chart.value, chart.format).text}
        </AppText>
        {changeText ? (
          <AppText variant="micro" color="secondaryText" numberOfLines={1}>
            {changeText}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

interface LargestTablesCardProps {
  title: string;
  charts: Chart[];
  onOpenChart: (chartId: string) => void;
}

export function LargestTablesCard({ title, charts, onOpenChart }: LargestTablesCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          rows, estimated
        </AppText>
      </View>
      {charts.map(chart => (
        <TableRow key={chart.id} chart={chart} onPress={() => onOpenChart(chart.id)} />
      ))}
      {charts.length === 0 && (
        <AppText color="secondaryText" style={styles.emptyText}>
          No tables yet. They appear here when you create them.
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  leadingBar: { width: 3, height: 20, borderRadius: 2, backgroundColor: colors.violet },
  name: { flex: 1 },
  sparkline: { width: '28%' },
  figures: { minWidth: 58, alignItems: 'flex-end' },
  emptyText: { paddingVertical: spacing.sm },
}));
