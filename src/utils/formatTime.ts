import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';
import { formatDecimal } from './formatNumber';

const JUST_NOW_MS = 5 * SECOND_MS;

function joinUnits(majorCount: number, majorUnit: string, minorCount: number, minorUnit: string): string {
  const majorText = `${majorCount} ${majorUnit}`;
  return minorCount === 0 ? majorText : `${majorText} ${minorCount} ${minorUnit}`;
}

/** Gives "84 ms", "1.2 s", "58 s", "2 min 5 s", "3 h 20 min" or "2 d 4 h". */
export function formatDuration(durationMs: number): string {
  if (Math.round(durationMs) < SECOND_MS) {
    return `${Math.round(durationMs)} ms`;
  }
  if (durationMs < 10 * SECOND_MS) {
    return `${formatDecimal(durationMs / SECOND_MS, 1)} s`;
  }
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const days = Math.floor(durationMs / DAY_MS);
  if (days > 0) {
    return joinUnits(days, 'd', hours, 'h');
  }
  if (hours > 0) {
    return joinUnits(hours, 'h', minutes, 'min');
  }
  return minutes > 0 ? joinUnits(minutes, 'min', seconds, 's') : `${seconds} s`;
}

/** Gives "9 Jan", or "9 Jan 2025" outside the year of `nowMs`. */
export function formatDate(timeMs: number, nowMs = Date.now()): string {
  const time = dayjs(timeMs);
  return time.format(time.isSame(nowMs, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Gives "9 Jan, 14:02". */
export function formatDateTime(timeMs: number, nowMs = Date.now()): string {
  return `${formatDate(timeMs, nowMs)}, ${dayjs(timeMs).format('HH:mm')}`;
}

/** Gives "just now", "12 s ago", "14 min ago", "3 h ago", "yesterday" or a date. */
export function formatRelativeTime(timeMs: number, nowMs = Date.now()): string {
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs < JUST_NOW_MS) {
    return 'just now';
  }
  if (elapsedMs < MINUTE_MS) {
    return `${Math.floor(elapsedMs / SECOND_MS)} s ago`;
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  return dayjs(nowMs).subtract(1, 'day').isSame(timeMs, 'day') ? 'yesterday' : formatDate(timeMs, nowMs);
}
