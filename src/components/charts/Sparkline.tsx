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
  return (
    <GeometryPlot
      geometry={createChartGeometry(chart)}
      kind={chart.kind}
      color={chart.color}
      variant={variant}
      style={[{ height }, style]}
    />
  );
}
