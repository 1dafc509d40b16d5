import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createChartLayout, type PlotData } from '../../../domain/chartLayout/chartLayout';
import { isDrawnPoint } from '../../../domain/charts/points';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import type { SeriesColor } from '../../../types/chart';
import { AxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import { ScrubHeadline } from './ChartHeadline';
import { PLOT_HEIGHT, X_AXIS_HEIGHT, useCharacterWidth } from './chartMetrics';
import { ScrubMarker } from './ScrubMarker';
import { ScrubTooltip } from './ScrubTooltip';
import { useScrub } from './useScrub';

const UNSELECTED_BAR_OPACITY = 0.4;

interface InteractiveChartProps {
  data: PlotData;
  color: SeriesColor;
  /** What a screen reader says in place of the plot. */
  summary: string;
  /** A ChartHeadline. */
  headline: ReactNode;
  /** Replaces the plot while `data` has no value. The headline stays mounted, and so does a press on it. */
  placeholder?: ReactNode;
}

export function InteractiveChart({ data, color, summary, headline, placeholder }: InteractiveChartProps) {
  const { colors } = useTheme();
  const characterWidth = useCharacterWidth();
  const [width, setWidth] = useState(0);
  const hasValue = data.series.points.some(isDrawnPoint);
  const layout = useMemo(
    () =>
      hasValue && width > 0
        ? createChartLayout(data, { width, plotHeight: PLOT_HEIGHT, characterWidth })
        : null,
    [data, hasValue, width, characterWidth],
  );

  const { kind } = data;
  const { gesture, selection } = useScrub(layout?.scrubTargets ?? []);
  const scrubVisibility = useAnimatedStyle(() => ({ opacity: selection.get() ? 1 : 0 }));
  const canvasVisibility = useAnimatedStyle(() => ({
    opacity: kind === 'bar' && selection.get() ? UNSELECTED_BAR_OPACITY : 1,
  }));

  return (
    <View style={styles.chart}>
      <View>
        {headline}
        <Animated.View aria-hidden style={[styles.overlay, scrubVisibility]}>
          <ScrubHeadline selection={selection} />
        </Animated.View>
      </View>
      {hasValue ? (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={summary}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {layout && (
              <>
                <Animated.View style={[styles.overlay, canvasVisibility]}>
                  <ChartCanvas layout={layout} kind={kind} color={colors[color]} gridColor={colors.border} />
                </Animated.View>
                <AxisLabels layout={layout} />
                <Animated.View testID="scrub-overlay" style={[styles.overlay, scrubVisibility]}>
                  <ScrubMarker selection={selection} layout={layout} kind={kind} color={colors[color]} />
                  <ScrubTooltip selection={selection} layout={layout} kind={kind} chartWidth={width} />
                </Animated.View>
              </>
            )}
          </View>
        </GestureDetector>
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: { height: PLOT_HEIGHT + X_AXIS_HEIGHT },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
