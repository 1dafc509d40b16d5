import type { TimeBucket } from '../../types/chart';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { convertToLocalWallClock, type TimeValue } from './cellValues';

const WEEK_MS = 7 * DAY_MS;

interface TimeAxis {
  bucket: TimeBucket | undefined;
  isWallClock: boolean;
  getX(time: TimeValue): number;
}

function getInstant(time: TimeValue): number {
  return time.instant ?? time.wallClock;
}

function getWallClock(time: TimeValue): number {
  return time.wallClock;
}

function getLocalWallClock(time: TimeValue): number {
  return convertToLocalWallClock(getInstant(time));
}

function listSteps(xs: number[]): number[] {
  const sortedXs = [...new Set(xs)].sort((left, right) => left - right);
  return sortedXs.slice(1).map((x, index) => x - sortedXs[index]!);
}

/** Values can fit a bucket by chance, so it takes two neighbouring buckets or the column's name to choose it. */
function detectCalendarBucket(midnights: number[], columnName: string): TimeBucket {
  const steps = listSteps(midnights);
  const isMonthly = midnights.every(x => new Date(x).getUTCDate() === 1);
  if (isMonthly && (columnName.includes('month') || steps.some(step => step <= 31 * DAY_MS))) {
    return 'month';
  }
  const isWeekly = steps.every(step => step % WEEK_MS === 0);
  return isWeekly && (columnName.includes('week') || steps.includes(WEEK_MS)) ? 'week' : 'day';
}

function isHourly(xs: number[], columnName: string): boolean {
  const steps = listSteps(xs);
  // Zone offsets are multiples of 15 minutes, so a whole local hour need not be a whole hour in UTC.
  const isAligned = xs.every(x => x % (15 * MINUTE_MS) === 0) && steps.every(step => step % HOUR_MS === 0);
  return isAligned && (columnName.includes('hour') || steps.includes(HOUR_MS));
}

/**
 * Decides whether `times` are calendar periods or instants. Midnights are days even when they have a zone:
 * date_trunc('day', created_at) prints 1 March as "2026-03-01 00:00:00+00", an instant that is still
 * 28 February in America.
 */
export function detectTimeAxis(times: TimeValue[], columnName: string): TimeAxis {
  const name = columnName.toLowerCase();
  const isWallClock = times.every(time => time.instant === null);
  if (isHourly(times.map(getInstant), name)) {
    return { bucket: 'hour', isWallClock, getX: getInstant };
  }
  const getMidnight = (isWallClock ? [getWallClock] : [getWallClock, getLocalWallClock]).find(getX =>
    times.every(time => getX(time) % DAY_MS === 0),
  );
  if (getMidnight) {
    const bucket = detectCalendarBucket(times.map(getMidnight), name);
    return { bucket, isWallClock: true, getX: getMidnight };
  }
  return { bucket: undefined, isWallClock, getX: getInstant };
}
