import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PLOT_INSET, type ChartLayout } from '../../../domain/chartLayout/chartLayout';
import { applyOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import type { Chart } from '../../../types/chart';
import { BAR_CORNER_RADIUS, MIN_BAR_HEIGHT } from './chartMetrics';
import type { ScrubSelection } from './useScrub';

const HALO_SIZE = 22;
const DOT_SIZE = 12;
const MIN_SELECTED_BAR_WIDTH = 3;

interface MarkerProps {
  selection: ScrubSelection;
  layout: ChartLayout;
  color: string;
}

function SelectedDot({ selection, color }: MarkerProps) {
  const { colors } = useTheme();
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: selection.get()?.y ?? 0 }] }));
  return (
    <Animated.View style={[styles.halo, { backgroundColor: applyOpacity(color, 0.25) }, position]}>
      <View style={[styles.dot, { backgroundColor: color, borderColor: colors.background }]} />
    </Animated.View>
  );
}

function SelectedBar({ selection, layout: { baselineY, barWidth }, color }: MarkerProps) {
  const width = Math.max(barWidth, MIN_SELECTED_BAR_WIDTH);
  const shape = useAnimatedStyle(() => {
    const y = selection.get()?.y ?? baselineY;
    const height = Math.max(Math.abs(baselineY - y), MIN_BAR_HEIGHT);
    const isNegative = y > baselineY;
    return {
      height,
      transform: [
        { translateY: isNegative ? baselineY : baselineY - height },
        { scaleY: isNegative ? -1 : 1 },
      ],
    };
  });
  return <Animated.View style={[styles.bar, { width, left: -width / 2, backgroundColor: color }, shape]} />;
}

/** The crosshair and the selected dot or bar. They are views, so a touch move does not redraw the canvas. */
export function ScrubMarker({ kind, ...markerProps }: MarkerProps & { kind: Chart['kind'] }) {
  const { selection, layout } = markerProps;
  const { colors } = useTheme();
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: selection.get()?.x ?? 0 }] }));
  return (
    <Animated.View style={[styles.marker, position]}>
      <View
        style={[
          styles.crosshair,
          { height: layout.plotHeight - PLOT_INSET, backgroundColor: colors.secondaryText },
        ]}
      />
      {kind === 'line' ? <SelectedDot {...markerProps} /> : <SelectedBar {...markerProps} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
  crosshair: { position: 'absolute', left: -0.5, width: 1 },
  halo: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    left: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
  bar: {
    position: 'absolute',
    borderTopLeftRadius: BAR_CORNER_RADIUS,
    borderTopRightRadius: BAR_CORNER_RADIUS,
  },
});
