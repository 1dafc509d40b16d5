import dayjs, { type Dayjs } from 'dayjs';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import type { Extent, Tick } from './numberAxis';

type TimeUnit = 'second' | 'minute' | 'hour' | 'day' | 'month' | 'year';

interface TimeStep {
  unit: TimeUnit;
  count: number;
}

interface TimeTickOptions {
  /** The width of the axis, measured in label characters. */
  characterCapacity: number;
  /** Names days "Mon" instead of "4 Jan". Only unambiguous for a window that ends now. */
  usesWeekdays: boolean;
}

const UNITS: Record<TimeUnit, { durationMs: number; counts: number[]; template: string }> = {
  second: { durationMs: SECOND_MS, counts: [1, 5, 15, 30], template: 'HH:mm:ss' },
  minute: { durationMs: MINUTE_MS, counts: [1, 2, 5, 15, 30], template: 'HH:mm' },
  hour: { durationMs: HOUR_MS, counts: [1, 3, 6, 12], template: 'HH:mm' },
  day: { durationMs: DAY_MS, counts: [1, 2, 3, 7, 14], template: 'DD MMM' },
  month: { durationMs: 30 * DAY_MS, counts: [1, 2, 3, 6], template: 'MMM' },
  year: { durationMs: 365 * DAY_MS, counts: [1, 2, 5, 10, 25, 100, 500, 5000], template: 'YYYY' },
};

const STEPS: TimeStep[] = (Object.keys(UNITS) as TimeUnit[]).flatMap(unit =>
  UNITS[unit].counts.map(count => ({ unit, count })),
);

const LABEL_GAP_CHARACTERS = 2;

/** A step below one day also labels midnights with the day. */
function getMaxLabelLength(unit: TimeUnit, usesWeekdays: boolean): number {
  const dayLength = (usesWeekdays ? 'ddd' : UNITS.day.template).length;
  if (unit === 'day') {
    return dayLength;
  }
  const { durationMs, template } = UNITS[unit];
  return durationMs < DAY_MS ? Math.max(template.length, dayLength) : template.length;
}

function chooseStep(spanMs: number, { characterCapacity, usesWeekdays }: TimeTickOptions): TimeStep {
  const fittingStep = STEPS.find(({ unit, count }) => {
    const tickCount = spanMs / (count * UNITS[unit].durationMs);
    return tickCount * (getMaxLabelLength(unit, usesWeekdays) + LABEL_GAP_CHARACTERS) <= characterCapacity;
  });
  return fittingStep ?? STEPS.at(-1)!;
}

/** A tick on a boundary of the next larger unit names that unit: the day at midnight, the year in January. */
function formatTick(time: Dayjs, unit: TimeUnit, usesWeekdays: boolean): string {
  if (unit === 'year' || (unit === 'month' && time.month() === 0)) {
    return time.format(UNITS.year.template);
  }
  if (unit !== 'month' && time.isSame(time.startOf('day'))) {
    return time.format(usesWeekdays ? 'ddd' : 'D MMM');
  }
  return time.format(UNITS[unit].template);
}

/** Returns ticks on round local times. It steps by calendar units, so a daylight saving change shifts none. */
export function createTimeTicks(extent: Extent, options: TimeTickOptions): Tick[] {
  const { unit, count } = chooseStep(extent.max - extent.min, options);
  const lastBoundary = dayjs(extent.max).startOf(unit);
  const ticks: Tick[] = [];
  let offset = 0;
  let time = lastBoundary;
  while (time.valueOf() >= extent.min) {
    // Months differ in length, so days are counted back from the last one instead of from the 1st.
    const ordinal = unit === 'day' ? offset : time.get(unit);
    if (ordinal % count === 0) {
      ticks.unshift({ value: time.valueOf(), label: formatTick(time, unit, options.usesWeekdays) });
    }
    offset += 1;
    time = lastBoundary.subtract(offset, unit);
  }
  return ticks;
}
