import type { SeriesPoint } from '../../types/chart';
import { isDrawnPoint, type DrawnPoint } from '../charts/points';
import type { Extent } from './numberAxis';

/** Divides the number of downsampling buckets in a range, so that no bucket straddles two bars. */
const WINDOW_BAR_COUNT = 48;

export interface PlottedPoint extends SeriesPoint {
  /** Where the point is drawn, in the unit of `x`. */
  plottedX: number;
}

export function getWindowSlotSize(window: Extent): number {
  return (window.max - window.min) / WINDOW_BAR_COUNT;
}

/** Samples are unevenly spaced, so each slot gets one bar: its sample that is furthest from 0. */
export function selectSlotPeaks(points: SeriesPoint[], slotSize: number): PlottedPoint[] {
  const peaksBySlot = new Map<number, DrawnPoint>();
  for (const point of points.filter(isDrawnPoint)) {
    const slotIndex = Math.floor(point.x / slotSize);
    const peak = peaksBySlot.get(slotIndex);
    if (!peak || Math.abs(point.y) >= Math.abs(peak.y)) {
      peaksBySlot.set(slotIndex, point);
    }
  }
  return [...peaksBySlot].map(([slotIndex, peak]) => ({ ...peak, plottedX: (slotIndex + 0.5) * slotSize }));
}
