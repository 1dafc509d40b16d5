import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ChartLayout } from '../../../domain/chartLayout/chartLayout';
import { getTooltipPosition } from '../../../domain/chartLayout/scrub';
import { createThemedStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import type { Chart } from '../../../types/chart';
import { useCharacterWidth } from './chartMetrics';
import { ScrubText } from './ScrubText';
import type { ScrubSelection } from './useScrub';

const TOOLTIP_HEIGHT = 54;
const DOT_GAP = 14;
const MAX_WIDTH_RATIO = 0.7;
/** The width of a character of the value, relative to one of the caption. */
const VALUE_CHARACTER_RATIO = 1.3;

interface ScrubTooltipProps {
  selection: ScrubSelection;
  layout: ChartLayout;
  kind: Chart['kind'];
  chartWidth: number;
}

/** Sized once for the longest text of the series, so that it neither jitters nor needs measuring. */
export function ScrubTooltip({ selection, layout, kind, chartWidth }: ScrubTooltipProps) {
  const styles = useStyles();
  const characterWidth = useCharacterWidth();
  const maxLength = Math.max(
    ...layout.scrubTargets.map(({ text, caption }) =>
      Math.max(text.length * VALUE_CHARACTER_RATIO, caption.length),
    ),
  );
  const width = Math.min((maxLength + 0.5) * characterWidth + 2 * spacing.md, chartWidth * MAX_WIDTH_RATIO);
  const gap = kind === 'line' ? DOT_GAP : layout.barWidth / 2 + spacing.sm;

  const position = useAnimatedStyle(() => {
    const { x, y } = selection.get() ?? { x: 0, y: 0 };
    // Beside a bar, the tooltip stays at the top, where it covers the fewest other bars.
    const anchor = { x, y: kind === 'line' ? y : 0, gap };
    const { left, top } = getTooltipPosition(anchor, { width, height: TOOLTIP_HEIGHT }, chartWidth);
    return { transform: [{ translateX: left }, { translateY: top }] };
  });

  return (
    <Animated.View testID="scrub-tooltip" style={[styles.tooltip, { width }, position]}>
      <ScrubText selection={selection} field="text" variant="button" />
      <ScrubText selection={selection} field="caption" variant="caption" color="secondaryText" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: TOOLTIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border,
    borderRadius: radius.iconBox,
    borderWidth: 1,
  },
}));
