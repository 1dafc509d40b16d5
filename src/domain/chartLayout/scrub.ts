import dayjs from 'dayjs';

import type { Series, SeriesPoint } from '../../types/chart';
import { formatX } from '../charts/formatX';

/** A drawn point, with its text prepared so that the UI thread formats nothing. */
export interface ScrubTarget {
  x: number;
  y: number;
  value: string;
  unit: string;
  /** `value` and `unit` together. */
  text: string;
  caption: string;
}

/** Names a point more fully than the axis does, such as "Today 01:12" or "Sat 9 Jan". */
export function formatScrubCaption(point: SeriesPoint, series: Series, nowMs: number): string {
  if (series.xKind !== 'time' || series.bucket === 'week' || series.bucket === 'month') {
    return formatX(point, series, nowMs);
  }
  const time = dayjs(point.x);
  const now = dayjs(nowMs);
  const isThisYear = time.year() === now.year();
  const isToday = isThisYear && time.month() === now.month() && time.date() === now.date();
  const day = isToday ? 'Today' : time.format(isThisYear ? 'ddd D MMM' : 'D MMM YYYY');
  return series.bucket === 'day' ? day : `${day} ${time.format('HH:mm')}`;
}

/** In points. A finger cannot choose between targets that are closer together than this. */
const SNAP_DISTANCE = 3;
/** In points: how far a target must stand out from both of its neighbours to count as a spike. */
const MIN_SPIKE_HEIGHT = 40;

function getSpikeHeight(targets: ScrubTarget[], index: number): number {
  'worklet';
  const { y } = targets[index]!;
  const previousOffset = (targets[index - 1]?.y ?? y) - y;
  const nextOffset = (targets[index + 1]?.y ?? y) - y;
  return previousOffset * nextOffset > 0 ? Math.min(Math.abs(previousOffset), Math.abs(nextOffset)) : 0;
}

/** Returns the tallest spike under `touchX`, else the nearest target. `targets` is ascending by x. */
export function findScrubTarget(targets: ScrubTarget[], touchX: number): ScrubTarget | null {
  'worklet';
  let nearest: ScrubTarget | null = null;
  let nearestDistance = Infinity;
  let spike: ScrubTarget | null = null;
  let spikeHeight = MIN_SPIKE_HEIGHT;
  for (let index = 0; index < targets.length; index += 1) {
    const target = targets[index]!;
    const distance = Math.abs(target.x - touchX);
    if (distance <= nearestDistance) {
      nearest = target;
      nearestDistance = distance;
    }
    if (distance <= SNAP_DISTANCE && getSpikeHeight(targets, index) > spikeHeight) {
      spike = target;
      spikeHeight = getSpikeHeight(targets, index);
    }
  }
  return spike ?? nearest;
}

/** Puts the tooltip above `anchor` and to its left, where the finger does not cover it; else to its right. */
export function getTooltipPosition(
  anchor: { x: number; y: number; gap: number },
  size: { width: number; height: number },
  chartWidth: number,
): { left: number; top: number } {
  'worklet';
  const leftOfAnchor = anchor.x - anchor.gap - size.width;
  const left = leftOfAnchor >= 0 ? leftOfAnchor : Math.min(anchor.x + anchor.gap, chartWidth - size.width);
  return { left, top: Math.max(0, anchor.y - size.height) };
}
