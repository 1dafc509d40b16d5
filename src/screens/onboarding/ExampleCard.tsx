import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../components/charts/Sparkline';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';

const EXAMPLE_VALUES = [
  14, 17, 12, 10, 12, 15, 10, 10, 15, 15, 12, 14, 18, 16, 20, 14, 17, 20, 23, 19, 16, 18, 22, 23,
];

const EXAMPLE_CHART: Chart = {
  id: 'example',
  connectionId: 'example',
  source: 'metric',
  title: 'Active connections',
  kind: 'line',
  color: 'accent',
  format: { kind: 'number' },
  hasHistory: false,
  series: { xKind: 'number', points: EXAMPLE_VALUES.map((y, x) => ({ x, y })) },
  value: 23,
  valueCaption: null,
  updatedAt: null,
  problem: null,
  notes: [],
  isTruncated: false,
};

/** An illustration of a Home card. */
export function ExampleCard() {
  return (
    <Card accessible role="img" aria-label="An example chart of active connections" isPadded={false}>
      <View style={styles.header}>
        <View style={styles.figure}>
          <AppText variant="captionMedium" color="secondaryText">
            {EXAMPLE_CHART.title}
          </AppText>
          <AppText variant="value">{EXAMPLE_CHART.value}</AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          Example
        </AppText>
      </View>
      <Sparkline chart={EXAMPLE_CHART} height={66} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  figure: { flex: 1 },
});
