import type { Column } from '../../types/catalog';
import { quoteIdentifier, quoteLiteral } from '../quoting';

/** SQL expressions for a time column. A `dayOffset` of 0 is today and -1 is yesterday. */
export interface TimeSql {
  column: string;
  /** The column as a date and time in the phone's zone. */
  localValue: string;
  /** The start of the column's hour. */
  hour: string;
  /** The current date and time in the phone's zone. */
  localNow: string;
  /** The current time, comparable with the column. */
  now: string;
  getDate(dayOffset: number): string;
  /** Comparable with the column. Converting the bound and not the column keeps an index usable. */
  getMidnight(dayOffset: number): string;
}

export function createTimeSql({ name, category }: Column, timeZone: string): TimeSql {
  const column = quoteIdentifier(name);
  const zone = quoteLiteral(timeZone);
  const localNow = `now() at time zone ${zone}`;

  function getDate(dayOffset: number): string {
    const today = `(${localNow})::date`;
    return dayOffset === 0 ? today : `${today} ${dayOffset < 0 ? '-' : '+'} ${Math.abs(dayOffset)}`;
  }

  // A date or a timestamp without a zone already names its calendar day, so it is not converted.
  if (category !== 'timestamptz') {
    return {
      column,
      localValue: column,
      hour: `date_trunc('hour', ${column})`,
      localNow,
      now: localNow,
      getDate,
      getMidnight: getDate,
    };
  }
  return {
    column,
    localValue: `${column} at time zone ${zone}`,
    // Hours stay instants, so that a day on which the clocks change has 23 or 25 of them.
    hour: `date_trunc('hour', ${column}, ${zone})`,
    localNow,
    now: 'now()',
    getDate,
    getMidnight: dayOffset => `(${getDate(dayOffset)})::timestamp at time zone ${zone}`,
  };
}
