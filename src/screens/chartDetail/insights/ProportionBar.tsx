import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { StatusDot } from '../../../components/common/StatusDot';
import type { Tone } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

export interface Segment {
  value: number;
  tone: Tone;
}

interface ProportionBarProps {
  segments: Segment[];
  /** The value that fills the whole width. */
  total: number;
}

/** Decorative: always show the values as text too. */
export function ProportionBar({ segments, total }: ProportionBarProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.raisedSurface }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, tone }) => (
          <View
            key={tone}
            style={[styles.segment, { width: `${(100 * value) / total}%`, backgroundColor: colors[tone] }]}
          />
        ))}
    </View>
  );
}

export function LegendItem({ tone, label }: { tone: Tone; label: string }) {
  return (
    <View style={styles.legendItem}>
      <StatusDot tone={tone} />
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flexShrink: 1, minWidth: 2 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
