import type { SampleStore } from '../../store/sampleStore';
import type { Chart, ChartRange, Series } from '../../types/chart';
import type { Extent } from '../chartLayout/numberAxis';
import { splitIntoSegments } from '../charts/points';
import { CHART_RANGES, loadRangeSeries } from '../charts/ranges';
import { computeStatistics, type Statistics } from '../charts/statistics';

/** A range whose line covers less of it than this is explained to the user. */
const MIN_COVERAGE_RATIO = 0.25;

/** The data that Chart Detail shows for one chart and range. */
export interface ChartView {
  series: Series;
  /** The time span of the range. Null for a chart without history. */
  window: Extent | null;
  /** Null when there is no value to draw. */
  statistics: Statistics | null;
  isSparse: boolean;
  nowMs: number;
}

function getCoveredDurationMs(series: Series): number {
  return splitIntoSegments(series.points).reduce(
    (sum, segment) => sum + segment.at(-1)!.x - segment[0]!.x,
    0,
  );
}

export function loadChartView(
  sampleStore: SampleStore,
  chart: Chart,
  range: ChartRange,
  nowMs: number,
): ChartView {
  if (!chart.hasHistory) {
    return {
      series: chart.series,
      window: null,
      statistics: computeStatistics(chart.series),
      isSparse: false,
      nowMs,
    };
  }
  const { series, statistics, startMs, endMs } = loadRangeSeries(sampleStore, chart, range, nowMs);
  const isSparse = getCoveredDurationMs(series) < MIN_COVERAGE_RATIO * (endMs - startMs);
  return { series, window: { min: startMs, max: endMs }, statistics, isSparse, nowMs };
}

/** Opens on 24h, unless all of its samples fit into 1h or it has none while 7d does. */
export function chooseInitialRange(sampleStore: SampleStore, chart: Chart, nowMs: number): ChartRange {
  const [firstPoint] = loadRangeSeries(sampleStore, chart, '24h', nowMs).series.points;
  if (!firstPoint) {
    return chart.series.points.length > 0 ? '7d' : '1h';
  }
  return nowMs - firstPoint.x <= CHART_RANGES['1h'].durationMs ? '1h' : '24h';
}
