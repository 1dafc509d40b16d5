import dayjs from 'dayjs';

import type { ChartData } from '../../store/records/chartResults';
import type { ChartSettings } from '../../store/records/queryCharts';
import type { Chart, Series } from '../../types/chart';
import { formatX } from '../charts/formatX';
import { isDrawnPoint, type DrawnPoint } from '../charts/points';
import { convertToLocalInstant } from './cellValues';

const EMPTY_SERIES: Series = { xKind: 'time', points: [] };

type ChartContent = Omit<Chart, 'id' | 'connectionId' | 'source' | 'updatedAt' | 'problem'>;

/** Wall-clock times are converted here, not when stored, so a date keeps its day when the phone changes zone. */
function createSeries({ xKind, bucket, isWallClock, points }: ChartData, divisor: number): Series {
  const convertedPoints = points.map(point => ({
    ...point,
    x: isWallClock ? convertToLocalInstant(point.x) : point.x,
    y: point.y === null ? null : point.y / divisor,
  }));
  // A time that daylight saving skips moves forward by an hour, past its neighbours.
  return { xKind, bucket, points: convertedPoints.sort((left, right) => left.x - right.x) };
}

/** Categories have no latest point, and their sum is meaningless for averages, so the highest one leads. */
function findHeadlinePoint({ xKind, points }: Series): DrawnPoint | undefined {
  const drawnPoints = points.filter(isDrawnPoint);
  return xKind === 'category' ? drawnPoints.sort((left, right) => right.y - left.y)[0] : drawnPoints.at(-1);
}

/** Names the headline's point, unless it is the period that is still running. */
function describeHeadlinePoint(point: DrawnPoint, series: Series, nowMs: number): string | null {
  const isCurrentBucket =
    series.bucket && point.x <= nowMs && dayjs(point.x).add(1, series.bucket).isAfter(nowMs);
  if (isCurrentBucket) {
    return null;
  }
  return series.xKind === 'number' ? `at ${formatX(point, series)}` : formatX(point, series);
}

/** Applies `settings` to `data`. For a number chart, the caller supplies the history. */
export function presentChart(
  settings: ChartSettings,
  queryName: string,
  data: ChartData | null,
  nowMs: number,
): ChartContent {
  const hasHistory = settings.kind === 'number';
  const series = data ? createSeries(data, settings.divisor) : EMPTY_SERIES;
  const headlinePoint = findHeadlinePoint(series);
  return {
    title: settings.title || queryName,
    kind: settings.kind === 'bar' ? 'bar' : 'line',
    color: settings.color,
    format: { kind: 'number', prefix: settings.prefix, suffix: settings.suffix },
    hasHistory,
    series: hasHistory ? EMPTY_SERIES : series,
    value: headlinePoint?.y ?? null,
    valueCaption: headlinePoint && !hasHistory ? describeHeadlinePoint(headlinePoint, series, nowMs) : null,
    notes: data?.notes ?? [],
    isTruncated: data?.isTruncated ?? false,
  };
}
