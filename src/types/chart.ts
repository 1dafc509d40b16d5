export type SeriesColor = 'accent' | 'blue' | 'violet' | 'pink' | 'warning';

export type TimeBucket = 'hour' | 'day' | 'week' | 'month';

export type ChartRange = '1h' | '24h' | '7d';

export interface SeriesPoint {
  /** Epoch milliseconds, a number or a category index, as `Series.xKind` says. */
  x: number;
  /** Null is a gap in the line. It is never drawn as 0. */
  y: number | null;
  /** The category's name, when `Series.xKind` is 'category'. */
  label?: string;
}

/** What cards, Chart Detail and widgets draw. */
export interface Series {
  xKind: 'time' | 'number' | 'category';
  /** Ascending by x. */
  points: SeriesPoint[];
  /** Set when each point stands for a calendar period, not for an instant. */
  bucket?: TimeBucket;
}

export interface ValueFormat {
  kind: 'number' | 'bytes' | 'percent';
  prefix?: string;
  suffix?: string;
}

/** A preset metric or a query chart, with its latest data. */
export interface Chart {
  id: string;
  connectionId: string;
  source: 'metric' | 'query';
  title: string;
  kind: 'line' | 'bar';
  color: SeriesColor;
  format: ValueFormat;
  /** Whether the chart records samples, and so has the 1h, 24h and 7d ranges. */
  hasHistory: boolean;
  /** The last 24 samples when `hasHistory`; otherwise the whole result. */
  series: Series;
  /** The headline figure. Null is shown as a dash. */
  value: number | null;
  /** True when `value` is the sum of the series, not its last point. A total has no change to show. */
  isValueTotal?: boolean;
  /** User text that follows the value, such as "of 60". */
  valueCaption: string | null;
  /** Epoch milliseconds of the data. Null before the first successful refresh. */
  updatedAt: number | null;
  /** User text that says why the last refresh gave no data and what to fix. */
  problem: string | null;
  /** User text about the data, such as rows that were left out. */
  notes: string[];
  isTruncated: boolean;
}

export type ChartReference = Pick<Chart, 'connectionId' | 'id'>;
