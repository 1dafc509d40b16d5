import { useId, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { ChartGeometry } from '../../domain/charts/geometry';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { createAreaPath, createLinePath, getBarRects, getLineSegments } from './sparklinePaths';

const STROKE_WIDTH = 2;
const DOT_RADIUS = 3;
const HALO_RADIUS = 6;
const MAX_BAR_RADIUS = 5;
const EARLIER_BAR_OPACITY = 0.55;

/** 'card' runs to the card's left and bottom edges and fills the area below the line; 'inline' is a bare line. */
export type PlotVariant = 'card' | 'inline';

const LINE_INSETS = {
  card: { left: 0, right: spacing.lg, top: HALO_RADIUS, bottom: spacing.md },
  inline: { left: HALO_RADIUS, right: HALO_RADIUS, top: HALO_RADIUS, bottom: HALO_RADIUS },
};

interface DrawingProps {
  geometry: ChartGeometry;
  color: string;
  width: number;
  height: number;
  variant: PlotVariant;
}

function LineDrawing({ geometry, color, width, height, variant }: DrawingProps) {
  const gradientId = useId();
  const { left, right, top, bottom } = LINE_INSETS[variant];
  const area = { left, top, width: width - left - right, height: height - top - bottom };
  const segments = getLineSegments(geometry, area);
  const lines = segments.filter(segment => segment.length > 1);
  const isolatedPoints = segments.slice(0, -1).filter(segment => segment.length === 1);
  const latestPoint = segments.at(-1)?.at(-1);
  // With at most one point, a dotted rule marks where the line will be.
  const ruleY = latestPoint?.y ?? top + area.height / 2;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {geometry.points.length <= 1 && (
        <Line
          x1={variant === 'card' ? spacing.lg : left}
          x2={width - right}
          y1={ruleY}
          y2={ruleY}
          stroke={color}
          strokeOpacity={0.5}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray="0.1 6"
          strokeLinecap="round"
        />
      )}
      {/* iOS does not clip a gradient to an empty path, and would fill the whole plot. */}
      {variant === 'card' && lines.length > 0 && (
        <Path d={lines.map(line => createAreaPath(line, height)).join('')} fill={`url(#${gradientId})`} />
      )}
      <Path
        d={lines.map(createLinePath).join('')}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isolatedPoints.flat().map((point, index) => (
        <Circle key={index} cx={point.x} cy={point.y} r={STROKE_WIDTH} fill={color} />
      ))}
      {latestPoint && (
        <>
          <Circle cx={latestPoint.x} cy={latestPoint.y} r={HALO_RADIUS} fill={color} fillOpacity={0.2} />
          <Circle cx={latestPoint.x} cy={latestPoint.y} r={DOT_RADIUS} fill={color} />
        </>
      )}
    </Svg>
  );
}

function BarDrawing({ geometry, color, width, height, variant }: DrawingProps) {
  const inset = variant === 'card' ? spacing.lg - 1 : 0;
  const area = { left: inset, top: 2, width: width - 2 * inset, height: height - inset - 2 };
  return (
    <Svg width={width} height={height}>
      {getBarRects(geometry, area).map((rect, index) => (
        <Rect
          key={index}
          {...rect}
          rx={Math.min(MAX_BAR_RADIUS, rect.width / 3, rect.height / 2)}
          fill={color}
          fillOpacity={index === geometry.highlightedIndex ? 1 : EARLIER_BAR_OPACITY}
        />
      ))}
    </Svg>
  );
}

interface GeometryPlotProps {
  geometry: ChartGeometry;
  kind: Chart['kind'];
  color: ColorRole;
  variant?: PlotVariant;
  /** Must give the plot a height. */
  style?: StyleProp<ViewStyle>;
}

/** Draws `geometry` at the size of its own layout. It is decorative: its parent carries the spoken summary. */
export function GeometryPlot({ geometry, kind, color, variant = 'card', style }: GeometryPlotProps) {
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const drawingProps = { geometry, color: colors[color], width, height, variant };
  const drawing =
    kind === 'bar' && geometry.points.length > 0 ? (
      <BarDrawing {...drawingProps} />
    ) : (
      <LineDrawing {...drawingProps} />
    );

  return (
    <View aria-hidden style={style} onLayout={event => setLayout(event.nativeEvent.layout)}>
      {/* Out of the flow, so that the drawing's size cannot affect the layout that it is measured from. */}
      <View style={StyleSheet.absoluteFill}>{width > 0 && height > 0 && drawing}</View>
    </View>
  );
}
