import type { ValueFormat } from '../../types/chart';

/**
 * - exact: tooltips and statistics, "2,041,337"
 * - card: cards and widgets, "8,412" but "2.04M"
 * - compact: axes and badges, "8.41K"
 */
export type ValuePrecision = 'exact' | 'card' | 'compact';

export interface FormattedValue {
  /** The number with its sign and prefix, such as "−$1,204". */
  value: string;
  /** Such as "GB" or "%". Empty when there is none. */
  unit: string;
  /** `value` and `unit` together. */
  text: string;
}

const NO_VALUE: FormattedValue = { value: '—', unit: '', text: '—' };
const COUNT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
const ABBREVIATION_THRESHOLDS: Record<ValuePrecision, number> = { exact: 1e21, card: 1e5, compact: 1e3 };

function roundToSignificantDigits(magnitude: number, digitCount: number): number {
  return Number(magnitude.toPrecision(digitCount));
}

function formatDecimal(magnitude: number, maxDecimalCount: number): string {
  // Below 1, fixed decimals would show a small value as 0.
  const rounded =
    magnitude < 1 ? roundToSignificantDigits(magnitude, 3) : Number(magnitude.toFixed(maxDecimalCount));
  return String(rounded).replace(/^\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Divides by `base` until the rounded quotient has at most three integer digits. */
function scaleToUnit(magnitude: number, base: number, units: string[], digitCount: number) {
  let quotient = magnitude;
  let unitIndex = 0;
  while (roundToSignificantDigits(quotient, digitCount) >= 1000 && unitIndex < units.length - 1) {
    quotient /= base;
    unitIndex += 1;
  }
  return {
    digits: formatDecimal(roundToSignificantDigits(quotient, digitCount), digitCount),
    unit: units[unitIndex]!,
  };
}

function formatPlainNumber(magnitude: number, precision: ValuePrecision): string {
  if (magnitude < ABBREVIATION_THRESHOLDS[precision]) {
    const dropsDecimals = precision !== 'exact' && magnitude >= 1000;
    return formatDecimal(magnitude, dropsDecimals ? 0 : 2);
  }
  if (magnitude >= 1000 ** COUNT_SUFFIXES.length) {
    return magnitude.toExponential(2);
  }
  const { digits, unit } = scaleToUnit(magnitude, 1000, COUNT_SUFFIXES, 3);
  return digits + unit;
}

function formatMagnitude(magnitude: number, format: ValueFormat, precision: ValuePrecision) {
  switch (format.kind) {
    case 'bytes':
      return scaleToUnit(magnitude, 1024, BYTE_UNITS, precision === 'exact' ? 5 : 3);
    case 'percent':
      return { digits: String(Number(magnitude.toFixed(1))), unit: '%' };
    case 'number': {
      const digits = formatPlainNumber(magnitude, precision);
      // An amount with a prefix is usually money, where 12.5 is written 12.50.
      return {
        digits: format.prefix && /\.\d$/.test(digits) ? `${digits}0` : digits,
        unit: format.suffix ?? '',
      };
    }
  }
}

/** The one formatter for chart values. Null, NaN and Infinity give a dash. */
export function formatValue(
  value: number | null,
  format: ValueFormat,
  precision: ValuePrecision = 'card',
): FormattedValue {
  if (value === null || !Number.isFinite(value)) {
    return NO_VALUE;
  }
  const { digits, unit } = formatMagnitude(Math.abs(value), format, precision);
  const sign = value < 0 && digits !== '0' ? '−' : '';
  const signedValue = `${sign}${format.prefix ?? ''}${digits}`;
  const separator = unit === '' || unit === '%' ? '' : ' ';
  return { value: signedValue, unit, text: `${signedValue}${separator}${unit}` };
}
