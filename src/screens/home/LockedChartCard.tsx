import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';

/** Stands in for a query chart while there is no subscription. It shows none of the chart's data. */
export function LockedChartCard({ chart, onPress }: { chart: Chart; onPress: () => void }) {
  return (
    <Card
      aria-label={`${chart.title}: locked. Unlock with Rowlight Pro.`}
      onPress={onPress}
      style={styles.card}
    >
      <AppText variant="label" color="secondaryText" numberOfLines={1}>
        {chart.title}
      </AppText>
      <View style={styles.row}>
        <IconBox icon="lock-outline" tone={chart.color} size={36} />
        <AppText variant="label" style={styles.text}>
          Unlock with Pro
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingTop: 14 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
