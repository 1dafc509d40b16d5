import type { StyleProp, ViewStyle } from 'react-native';
import { createChartGeometry } from '../../domain/charts/geometry';
import type { Chart } from '../../types/chart';
import { GeometryPlot, type PlotVariant } from './GeometryPlot';

interface SparklineProps {
  chart: Pick<Chart, 'kind' | 'color' | 'series' | 'hasHistory'>;
  height: number;
  variant?: PlotVariant;
  style?: StyleProp<ViewStyle>;
}

/** A chart's line or bars without axes. */
export function Sparkline({ chart, height, variant, style }: SparklineProps) {
  const geometry = createChartGeometry(chart);
  const ys = geometry.points.map(point => point.y);
  // The headline value of categories is the highest one, not the last.
  const highlightedIndex = chart.series.xKind === 'category' ? ys.indexOf(Math.max(...ys)) : undefined;
  return (
    <GeometryPlot
      geometry={geometry}
      kind={chart.kind}
      color={chart.color}
      variant={variant}
      highlightedIndex={highlightedIndex}
      style={[{ height }, style]}
    />
  );
}
