import dayjs from 'dayjs';
import type { Series, SeriesPoint, TimeBucket } from '../../types/chart';
import { formatDate, formatDateTime } from '../../utils/formatTime';
import { formatValue } from './formatValue';

function formatTime(timeMs: number, bucket: TimeBucket | undefined, nowMs: number): string {
  const time = dayjs(timeMs);
  switch (bucket) {
    case 'hour':
      return time.isSame(nowMs, 'day') ? time.format('HH:mm') : formatDateTime(timeMs, nowMs);
    case 'day':
      return formatDate(timeMs, nowMs);
    case 'week':
      return `week of ${formatDate(timeMs, nowMs)}`;
    case 'month':
      return time.format('MMM YYYY');
    case undefined:
      return formatDateTime(timeMs, nowMs);
  }
}

/** Returns the shortest name of a point's position that is unambiguous at `nowMs`, such as "9 Jan". */
export function formatX(point: SeriesPoint, series: Series, nowMs = Date.now()): string {
  switch (series.xKind) {
    case 'category':
      return point.label ?? '';
    case 'number':
      return formatValue(point.x, { kind: 'number' }, 'exact').text;
    case 'time':
      return formatTime(point.x, series.bucket, nowMs);
  }
}
