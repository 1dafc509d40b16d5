import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { Figure } from '../../domain/chartDetail/figures';
import type { ChangeTone } from '../../domain/charts/change';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

const TONE_COLORS: Record<ChangeTone, ColorRole> = {
  positive: 'accent',
  warning: 'warning',
  neutral: 'text',
};
const TEXT_CHARACTER_WIDTH = 9;
const LABEL_CHARACTER_WIDTH = 6.5;
/** The screen margins and the card's padding. */
const HORIZONTAL_SPACE = 4 * spacing.lg;

function estimateWidth({ label, text }: Figure): number {
  return Math.max(label.length * LABEL_CHARACTER_WIDTH, text.length * TEXT_CHARACTER_WIDTH) + spacing.sm;
}

/** Labelled figures in one row, or in two columns when they are a pair or do not fit. */
export function FigureCard({ figures }: { figures: Figure[] }) {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = fontScale * figures.reduce((sum, figure) => sum + estimateWidth(figure), 0);
  const usesColumns = figures.length === 2 || rowWidth > width - HORIZONTAL_SPACE;
  return (
    <Card style={styles.card}>
      {figures.map(({ label, text, tone = 'neutral' }) => (
        <View key={label} accessible aria-label={`${label}: ${text}`} style={usesColumns && styles.column}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="heading" color={TONE_COLORS[tone]}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    paddingVertical: spacing.md,
  },
  column: { width: '48%' },
});
