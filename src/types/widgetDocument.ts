import type { SeriesColor } from './chart';

export type WidgetSize = 'small' | 'medium';

interface WidgetPoint {
  /** 0 is the left edge of the chart and 1 the right edge. For a bar, its centre. */
  x: number;
  /** 0 is the bottom edge of the chart and 1 the top edge. */
  y: number;
  /** True for the first point and for each point after a gap. A segment of one point is a dot. */
  startsSegment: boolean;
}

export interface WidgetChart {
  kind: 'line' | 'bar';
  color: SeriesColor;
  points: WidgetPoint[];
  /** The y of value 0, from which bars extend. */
  baseline: number;
  /** The width of a bar as a fraction of the chart's width. */
  barWidth: number;
  /** The index in `points` of the bar that the value stands for. It has the full colour. */
  highlightedIndex: number;
}

export interface WidgetContent {
  value: string;
  /** Empty when the value has no unit. */
  unit: string;
  /** Such as "▲ 46". Empty when there is no change to show. */
  change: string;
  changeTone: 'positive' | 'warning' | 'neutral';
  chart: WidgetChart;
  /** Epoch milliseconds of the data. */
  snapshotAt: number;
  /** Epoch milliseconds from which the widget shows `staleFooter` and a grey chart. May be in the past. */
  staleAt: number;
  /** Such as "Acme Store · 9:30". */
  footer: string;
  /** Such as "As of 8 Jan, 18:05" or, on two lines, a cause and that date. */
  staleFooter: string;
}

export interface WidgetMessage {
  icon: 'waiting' | 'locked' | 'alert' | 'unlinked';
  headline: string;
  detail: string;
}

/** Exactly one of `content` and `message` is set. */
export interface WidgetSnapshot {
  id: string;
  title: string;
  project: string;
  /** The deep link that a tap opens. */
  url: string;
  accessibilityLabel: string;
  content: WidgetContent | null;
  message: WidgetMessage | null;
}

/** Everything that the native widgets know. It holds finished strings, and no secret or SQL. */
export interface WidgetDocument {
  version: 1;
  /** The configurations that a placed widget can choose from. */
  widgets: WidgetSnapshot[];
  /** What a placed widget shows when its id is not in `widgets`. */
  fallback: WidgetSnapshot;
}
