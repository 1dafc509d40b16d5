import { memo } from 'react';
import { DashPathEffect, Line, vec } from 'react-native-skia';
import { Bar, CartesianChart } from 'victory-native';

import { PLOT_INSET, type ChartLayout } from '../../../domain/chartLayout/chartLayout';
import type { Chart } from '../../../types/chart';
import { BAR_CORNER_RADIUS, MIN_BAR_HEIGHT } from './chartMetrics';
import { LineMarks } from './LineMarks';

interface ChartCanvasProps {
  layout: ChartLayout;
  kind: Chart['kind'];
  /** Colours are props, because React context does not reach into a Skia canvas. */
  color: string;
  gridColor: string;
}

/** Draws the grid and the marks. Its domains and padding come from `layout`, so that the overlays line up. */
export const ChartCanvas = memo(function ChartCanvasMarks({
  layout,
  kind,
  color,
  gridColor,
}: ChartCanvasProps) {
  const { plotWidth, plotHeight, xDomain, yDomain } = layout;
  return (
    <CartesianChart
      data={layout.points.map(({ plottedX, y }) => ({ x: plottedX, y }))}
      xKey="x"
      yKeys={['y']}
      explicitSize={{ width: plotWidth, height: plotHeight }}
      domain={{ x: [xDomain.min, xDomain.max], y: [yDomain.min, yDomain.max] }}
      domainPadding={PLOT_INSET}
      xAxis={{ tickCount: 0, lineWidth: 0, labelOffset: 0 }}
      yAxis={[{ tickCount: 0, lineWidth: 0, labelOffset: 0 }]}
    >
      {({ points, chartBounds }) => (
        <>
          {layout.yLabels.map(({ y }) => (
            <Line key={y} p1={vec(0, y)} p2={vec(plotWidth, y)} color={gridColor} strokeWidth={1}>
              <DashPathEffect intervals={[4, 4]} />
            </Line>
          ))}
          {kind === 'line' ? (
            <LineMarks points={points.y} color={color} bottomY={plotHeight - PLOT_INSET} />
          ) : (
            <Bar
              points={points.y}
              chartBounds={chartBounds}
              color={color}
              barWidth={layout.barWidth}
              minBarLength={MIN_BAR_HEIGHT}
              roundedCorners={{ topLeft: BAR_CORNER_RADIUS, topRight: BAR_CORNER_RADIUS }}
            />
          )}
        </>
      )}
    </CartesianChart>
  );
});
