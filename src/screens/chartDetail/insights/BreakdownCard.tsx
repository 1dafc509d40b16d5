import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { StatusDot } from '../../../components/common/StatusDot';
import { formatValue } from '../../../domain/charts/formatValue';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/formatNumber';
import { ProportionBar, type Segment } from './ProportionBar';

export interface BreakdownPart extends Segment {
  label: string;
}

/** A whole split into counted parts: one bar, then each part with its count and share. */
export function BreakdownCard({ parts }: { parts: BreakdownPart[] }) {
  const total = parts.reduce((sum, part) => sum + part.value, 0);
  return (
    <Card style={styles.card}>
      <ProportionBar segments={parts} total={total} />
      {parts.map(({ label, value, tone }) => {
        const share = formatValue(total === 0 ? 0 : (100 * value) / total, { kind: 'percent' }).text;
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatCount(value)}, ${share}`}
            style={styles.row}
          >
            <StatusDot tone={tone} />
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="bodyMedium">{formatCount(value)}</AppText>
            <AppText variant="caption" color="secondaryText" style={styles.share}>
              {share}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  share: { minWidth: 44, textAlign: 'right' },
});
