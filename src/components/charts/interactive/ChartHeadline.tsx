import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FormattedValue } from '../../../domain/charts/formatValue';
import { createThemedStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { HEADLINE_HEIGHT, MAX_CHART_FONT_SCALE } from './chartMetrics';
import { ScrubText } from './ScrubText';
import type { ScrubSelection } from './useScrub';

interface ChartHeadlineProps {
  value: FormattedValue;
  caption: string | null;
  action: ReactNode;
}

/** The current value, above the chart. */
export function ChartHeadline({ value, caption, action }: ChartHeadlineProps) {
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHART_FONT_SCALE };
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="display" {...textProps}>
          {value.value}
        </AppText>
        <AppText variant="heading" color="secondaryText" {...textProps}>
          {value.unit}
        </AppText>
        <AppText color="secondaryText" style={styles.caption} {...textProps}>
          {caption}
        </AppText>
      </View>
      {action}
    </View>
  );
}

/** Covers ChartHeadline with the selected value during a scrub. */
export function ScrubHeadline({ selection }: { selection: ScrubSelection }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <ScrubText selection={selection} field="value" variant="display" />
        <ScrubText selection={selection} field="unit" variant="heading" color="secondaryText" />
        <ScrubText
          selection={selection}
          field="caption"
          variant="body"
          color="secondaryText"
          style={styles.caption}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADLINE_HEIGHT,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, overflow: 'hidden' },
  caption: { flex: 1, marginLeft: spacing.xs },
}));
