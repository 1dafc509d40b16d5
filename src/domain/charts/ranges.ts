import type { SampleStore } from '../../store/sampleStore';
import type { ChartRange, ChartReference, Series } from '../../types/chart';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { downsampleSeries } from './downsample';
import { computeAverage, computeStatistics, type Statistics } from './statistics';

const SPARKLINE_SAMPLE_COUNT = 24;

/** Two points per bucket roughly fill a phone's width. A multiple of Chart Detail's 48 bar slots. */
const RANGE_BUCKET_COUNT = 144;

/** Every `maxGapMs` exceeds 15 minutes, so that background samples join into a line. */
export const CHART_RANGES: Record<ChartRange, { durationMs: number; maxGapMs: number; description: string }> =
  {
    '1h': { durationMs: HOUR_MS, maxGapMs: 20 * MINUTE_MS, description: 'last hour' },
    '24h': { durationMs: DAY_MS, maxGapMs: HOUR_MS, description: 'last 24 hours' },
    '7d': { durationMs: 7 * DAY_MS, maxGapMs: 6 * HOUR_MS, description: 'last 7 days' },
  };

interface RangeSeries {
  /** Downsampled, with a null point in each gap. */
  series: Series;
  /** Of all samples in the range, not only the drawn ones. Null when there are none. */
  statistics: Statistics | null;
  sampleCount: number;
  startMs: number;
  endMs: number;
}

export function loadRangeSeries(
  sampleStore: SampleStore,
  chart: ChartReference,
  range: ChartRange,
  nowMs: number,
): RangeSeries {
  const { durationMs, maxGapMs } = CHART_RANGES[range];
  const { timestamps, values } = sampleStore.readSamples(chart.connectionId, chart.id, durationMs, nowMs);
  const points = downsampleSeries(timestamps, values, {
    bucketWidth: durationMs / RANGE_BUCKET_COUNT,
    maxGap: maxGapMs,
  });
  const series: Series = { xKind: 'time', points };
  const drawnStatistics = computeStatistics(series);
  return {
    series,
    // Downsampling keeps the extremes but not the average.
    statistics: drawnStatistics && { ...drawnStatistics, average: computeAverage(values) },
    sampleCount: values.length,
    startMs: nowMs - durationMs,
    endMs: nowMs,
  };
}

/** Returns `Chart.series` for a chart with history: its last 24 samples. */
export function loadLatestSeries(sampleStore: SampleStore, chart: ChartReference, nowMs: number): Series {
  const { timestamps, values } = sampleStore.readLatestSamples(
    chart.connectionId,
    chart.id,
    SPARKLINE_SAMPLE_COUNT,
    nowMs,
  );
  return { xKind: 'time', points: timestamps.map((x, index) => ({ x, y: values[index]! })) };
}
