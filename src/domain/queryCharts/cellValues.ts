import type { CellText } from '../../types/grid';
import { MINUTE_MS } from '../../utils/duration';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** How `money` prints under the platform's lc_monetary. */
const MONEY_PATTERN = /^-?\$\d{1,3}(,\d{3})*\.\d\d$/;
const TIME_PATTERN =
  /^(\d{4}-\d\d)(?:-(\d\d)(?:[ T](\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(Z|[+-]\d\d(?::\d\d){0,2})?)?)?$/;

export interface TimeValue {
  /** The date and time as printed, encoded as if they were UTC. */
  wallClock: number;
  /** Epoch milliseconds. Null when the text has no zone. */
  instant: number | null;
}

/** Returns NaN for text that is not a number, and for 'NaN'; ±Infinity for 'Infinity' and on overflow. */
export function parseNumber(text: string): number {
  if (MONEY_PATTERN.test(text)) {
    return Number(text.replace(/[$,]/g, ''));
  }
  return DECIMAL_PATTERN.test(text) || /^-?Infinity$/.test(text) ? Number(text) : NaN;
}

export function parseFiniteNumber(text: CellText): number | null {
  const value = text === null ? NaN : parseNumber(text);
  return Number.isFinite(value) ? value : null;
}

function parseOffsetMs(zone: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = zone.slice(1).split(':').map(Number);
  return (zone.startsWith('-') ? -1000 : 1000) * (hours * 3600 + minutes * 60 + seconds);
}

/** Reads an ISO month, date or timestamp. Returns null for anything else, such as 'infinity' or a BC date. */
export function parseTime(text: CellText): TimeValue | null {
  const match = TIME_PATTERN.exec(text ?? '');
  if (!match) {
    return null;
  }
  const [, month, day = '01', time = '00:00', seconds = '00', fraction = '', zone] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const wallClock = Date.parse(`${month}-${day}T${time}:${seconds}.${milliseconds}Z`);
  if (Number.isNaN(wallClock)) {
    return null;
  }
  return { wallClock, instant: zone ? wallClock - parseOffsetMs(zone) : null };
}

/** Returns the instant at which the phone's clock shows `wallClock`. */
export function convertToLocalInstant(wallClock: number): number {
  // An ISO date and time without its "Z" is read as local time.
  return Date.parse(new Date(wallClock).toISOString().slice(0, -1));
}

/** Returns what the phone's clock shows at `instant`, encoded as if it were UTC. */
export function convertToLocalWallClock(instant: number): number {
  return instant - new Date(instant).getTimezoneOffset() * MINUTE_MS;
}
