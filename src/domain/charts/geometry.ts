import type { Chart, SeriesPoint } from '../../types/chart';
import type { WidgetChart } from '../../types/widgetDocument';
import { downsampleSeries } from './downsample';
import { isDrawnPoint, splitIntoSegments, type DrawnPoint } from './points';

/** Coordinates from 0 to 1, with y upwards. Cards and widgets scale the same geometry to their own size. */
export type ChartGeometry = Pick<WidgetChart, 'points' | 'baseline' | 'barWidth' | 'highlightedIndex'>;

const MAX_POINT_COUNT = 120;
/** The share of its slot that a bar fills. */
export const BAR_FILL_RATIO = 0.78;
const MIN_BAR_WIDTH = 0.005;
const MAX_BAR_WIDTH = 0.12;

type Scale = (value: number) => number;

export function createScale(min: number, max: number): Scale {
  return value => (value - min) / (max - min);
}

function createLineScales(xs: number[], ys: number[]) {
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const flatLineY = minY === 0 ? 0 : 0.5;
  return {
    // A single point goes where the latest point of a longer series would be.
    scaleX: minX === maxX ? () => 1 : createScale(minX, maxX),
    scaleY: minY === maxY ? () => flatLineY : createScale(minY, maxY),
    baseline: 0,
    barWidth: 0,
  };
}

/** Returns the x distance that one bar may occupy: the smallest step between the ascending `xs`. */
export function getSlotWidth(xs: number[]): number {
  const steps = xs.slice(1).map((x, index) => x - xs[index]!);
  const positiveSteps = steps.filter(step => step > 0);
  return positiveSteps.length > 0 ? Math.min(...positiveSteps) : 1;
}

function createBarScales(xs: number[], ys: number[]) {
  const slotWidth = getSlotWidth(xs);
  const [minX, maxX] = [Math.min(...xs) - slotWidth / 2, Math.max(...xs) + slotWidth / 2];
  const [minY, maxY] = [Math.min(0, ...ys), Math.max(0, ...ys)];
  const scaleY: Scale = minY === maxY ? () => 0 : createScale(minY, maxY);
  const barWidth = (BAR_FILL_RATIO * slotWidth) / (maxX - minX);
  return {
    scaleX: createScale(minX, maxX),
    scaleY,
    baseline: scaleY(0),
    barWidth: Math.min(MAX_BAR_WIDTH, Math.max(MIN_BAR_WIDTH, barWidth)),
  };
}

function getDrawnSegments(points: SeriesPoint[]): DrawnPoint[][] {
  const segments = splitIntoSegments(points);
  const xSpan = points.at(-1)!.x - points[0]!.x;
  if (points.length <= MAX_POINT_COUNT || xSpan === 0) {
    return segments;
  }
  const options = { bucketWidth: xSpan / (MAX_POINT_COUNT / 2), maxGap: Infinity };
  return segments.map(segment =>
    downsampleSeries(
      segment.map(point => point.x),
      segment.map(point => point.y),
      options,
    ).filter(isDrawnPoint),
  );
}

export function createChartGeometry(chart: Pick<Chart, 'kind' | 'series' | 'hasHistory'>): ChartGeometry {
  // Samples are spaced evenly: by time, the last 24 would collapse into one cluster per session of use.
  const points = chart.hasHistory
    ? chart.series.points.map((point, index) => ({ x: index, y: point.y }))
    : chart.series.points;
  const ys = points.filter(isDrawnPoint).map(point => point.y);
  if (ys.length === 0) {
    return { points: [], baseline: 0, barWidth: 0, highlightedIndex: -1 };
  }
  const xs = points.map(point => point.x);
  const { scaleX, scaleY, baseline, barWidth } =
    chart.kind === 'bar' ? createBarScales(xs, ys) : createLineScales(xs, ys);
  const scaledPoints = getDrawnSegments(points).flatMap(segment =>
    segment.map((point, index) => ({ x: scaleX(point.x), y: scaleY(point.y), startsSegment: index === 0 })),
  );
  const scaledYs = scaledPoints.map(point => point.y);
  // The headline value of categories is the highest one, not the last.
  const highlightedIndex =
    chart.series.xKind === 'category' ? scaledYs.indexOf(Math.max(...scaledYs)) : scaledYs.length - 1;
  return { points: scaledPoints, baseline, barWidth, highlightedIndex };
}
