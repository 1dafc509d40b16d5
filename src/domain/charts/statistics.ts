import type { Series } from '../../types/chart';
import { isDrawnPoint } from './points';

export interface Statistics {
  min: number;
  average: number;
  max: number;
}

export function computeAverage(values: number[]): number {
  const valueCount = values.length;
  let sum = 0;
  // An indexed loop: without a JIT, a callback per sample dominates the load time of a 7-day series.
  for (let index = 0; index < valueCount; index += 1) {
    sum += values[index]!;
  }
  return sum / valueCount;
}

/** Ignores gaps. Returns null when `series` has no value. */
export function computeStatistics(series: Series): Statistics | null {
  const values = series.points.filter(isDrawnPoint).map(point => point.y);
  if (values.length === 0) {
    return null;
  }
  return { min: Math.min(...values), average: computeAverage(values), max: Math.max(...values) };
}
