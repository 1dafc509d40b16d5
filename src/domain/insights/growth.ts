import type { Series } from '../../types/chart';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { isDrawnPoint } from '../charts/points';

const RATE_UNITS = [
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
] as const;

/** The samples of a 24h range span slightly less than a day, and still deserve a daily rate. */
const MIN_UNIT_COVERAGE = 0.9;

export interface Growth {
  startMs: number;
  amount: number;
  /** Null when the first value is 0. */
  percent: number | null;
  rate: number;
  /** The longest unit that the samples span, so that the rate is never extrapolated far. */
  rateUnit: (typeof RATE_UNITS)[number]['name'];
}

/** Compares the last value of `series` with the first. Returns null when there are fewer than two. */
export function computeGrowth(series: Series): Growth | null {
  const points = series.points.filter(isDrawnPoint);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first.x === last.x) {
    return null;
  }
  const amount = last.y - first.y;
  const elapsedMs = last.x - first.x;
  const unit =
    RATE_UNITS.find(({ durationMs }) => durationMs * MIN_UNIT_COVERAGE <= elapsedMs) ?? RATE_UNITS[2];
  return {
    startMs: first.x,
    amount,
    percent: first.y === 0 ? null : (100 * amount) / first.y,
    rate: (amount * unit.durationMs) / elapsedMs,
    rateUnit: unit.name,
  };
}
