import type { Chart, Series, ValueFormat } from '../../types/chart';
import { formatValue } from '../charts/formatValue';
import { BAR_FILL_RATIO, createScale, getSlotWidth } from '../charts/geometry';
import { isDrawnPoint } from '../charts/points';
import { getWindowSlotSize, selectSlotPeaks, type PlottedPoint } from './bars';
import { createNumberTicks, getExtent, type Extent } from './numberAxis';
import { formatScrubCaption, type ScrubTarget } from './scrub';
import { createXLabels, type XLabel } from './xLabels';

/** What the interactive chart draws. */
export interface PlotData {
  kind: Chart['kind'];
  series: Series;
  format: ValueFormat;
  /** The time span of a chart with history. Null when the x axis fits the series. */
  window: Extent | null;
  nowMs: number;
}

interface ChartSize {
  width: number;
  plotHeight: number;
  /** The average width of an axis label's character at the user's text size. */
  characterWidth: number;
}

/** Positions are in points from the plot's top left corner. The value labels lie to the right of the plot. */
export interface ChartLayout {
  plotWidth: number;
  plotHeight: number;
  points: PlottedPoint[];
  xDomain: Extent;
  yDomain: Extent;
  xLabels: XLabel[];
  yLabels: { text: string; y: number }[];
  barWidth: number;
  /** The y of value 0, from which bars extend. */
  baselineY: number;
  scrubTargets: ScrubTarget[];
}

/** Keeps dots and the stroke of a flat line inside the canvas. */
export const PLOT_INSET = 8;
const MIN_BAR_WIDTH = 1;
const MAX_BAR_WIDTH = 44;

function arrangePoints({ kind, series, window }: PlotData) {
  if (window && kind === 'bar') {
    const slotSize = getWindowSlotSize(window);
    const xDomain = { min: window.min - slotSize / 2, max: window.max + slotSize / 2 };
    return { points: selectSlotPeaks(series.points, slotSize), slotSize, xDomain };
  }
  const points = series.points.map(point => ({ ...point, plottedX: point.x }));
  const xs = points.map(point => point.x);
  const slotSize = getSlotWidth(xs);
  const { min, max } = getExtent(xs);
  const hasSlots = kind === 'bar' || series.xKind === 'category' || min === max;
  const margin = hasSlots ? slotSize / 2 : 0;
  return { points, slotSize, xDomain: window ?? { min: min - margin, max: max + margin } };
}

function createInsetScale(domain: Extent, length: number): (value: number) => number {
  const scaleToFraction = createScale(domain.min, domain.max);
  return value => PLOT_INSET + scaleToFraction(value) * (length - 2 * PLOT_INSET);
}

/** `data.series` must have at least one value. */
export function createChartLayout(
  data: PlotData,
  { width, plotHeight, characterWidth }: ChartSize,
): ChartLayout {
  const { kind, series, format, window, nowMs } = data;
  const { points, slotSize, xDomain } = arrangePoints(data);
  const drawnPoints = points.filter(isDrawnPoint);

  const values = drawnPoints.map(point => point.y);
  const yTicks = createNumberTicks(kind === 'bar' ? [0, ...values] : values, format);
  const yDomain = getExtent(yTicks.map(tick => tick.value));
  const plotWidth = width - (Math.max(...yTicks.map(tick => tick.label.length)) + 1) * characterWidth;

  const scaleX = createInsetScale(xDomain, plotWidth);
  const scaleY = createInsetScale({ min: yDomain.max, max: yDomain.min }, plotHeight);
  const slotWidth = scaleX(xDomain.min + slotSize) - scaleX(xDomain.min);

  return {
    plotWidth,
    plotHeight,
    points,
    xDomain,
    yDomain,
    xLabels: createXLabels({
      series,
      domain: xDomain,
      isLiveWindow: window !== null,
      scaleX,
      characterWidth,
    }),
    yLabels: yTicks.map(tick => ({ text: tick.label, y: scaleY(tick.value) })),
    barWidth: Math.min(MAX_BAR_WIDTH, Math.max(MIN_BAR_WIDTH, slotWidth * BAR_FILL_RATIO)),
    baselineY: scaleY(0),
    scrubTargets: drawnPoints.map(point => ({
      x: scaleX(point.plottedX),
      y: scaleY(point.y),
      ...formatValue(point.y, format, 'exact'),
      caption: formatScrubCaption(point, series, nowMs),
    })),
  };
}
