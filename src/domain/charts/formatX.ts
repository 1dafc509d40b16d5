import dayjs from 'dayjs';

import type { Series, SeriesPoint, TimeBucket } from '../../types/chart';
import { formatValue } from './formatValue';

const BUCKET_TEMPLATES: Record<TimeBucket, string> = {
  hour: 'HH:mm',
  day: 'D MMM',
  week: '[week of] D MMM',
  month: 'MMM YYYY',
};

/** Returns the short name of a point's position, such as "9 Jan" or its category. */
export function formatX(point: SeriesPoint, series: Series): string {
  switch (series.xKind) {
    case 'category':
      return point.label ?? '';
    case 'number':
      return formatValue(point.x, { kind: 'number' }, 'exact').text;
    case 'time':
      return dayjs(point.x).format(series.bucket ? BUCKET_TEMPLATES[series.bucket] : 'D MMM, HH:mm');
  }
}
