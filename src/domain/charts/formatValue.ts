import type { ValueFormat } from '../../types/chart';
import { formatCompactCount, formatDecimal, splitBytes } from '../../utils/formatNumber';

/**
 * - exact: tooltips and statistics, "2,041,337"
 * - card: cards and widgets, "8,412" but "2.04M"
 * - compact: axes and badges, "8.41K"
 */
type ValuePrecision = 'exact' | 'card' | 'compact';

export interface FormattedValue {
  /** The number with its sign and prefix, such as "−$1,204". */
  value: string;
  /** Such as "GB" or "%". Empty when there is none. */
  unit: string;
  /** `value` and `unit` together. */
  text: string;
}

const NO_VALUE: FormattedValue = { value: '—', unit: '', text: '—' };
const ABBREVIATION_THRESHOLDS: Record<ValuePrecision, number> = { exact: 1e21, card: 1e5, compact: 1e3 };
/** There is no abbreviation above trillions. */
const EXPONENT_THRESHOLD = 1e15;

function formatPlainNumber(magnitude: number, precision: ValuePrecision): string {
  // Fixed decimals would show a small value as 0.
  if (magnitude < 1) {
    return String(Number(magnitude.toPrecision(3)));
  }
  if (magnitude < ABBREVIATION_THRESHOLDS[precision]) {
    const dropsDecimals = precision !== 'exact' && magnitude >= 1000;
    return formatDecimal(magnitude, dropsDecimals ? 0 : 2);
  }
  return magnitude < EXPONENT_THRESHOLD ? formatCompactCount(magnitude) : magnitude.toExponential(2);
}

function formatMagnitude(magnitude: number, format: ValueFormat, precision: ValuePrecision) {
  switch (format.kind) {
    case 'bytes':
      return splitBytes(magnitude, precision === 'exact' ? 5 : 3);
    case 'percent':
      return { amount: formatDecimal(magnitude, 1), unit: '%' };
    case 'number': {
      const amount = formatPlainNumber(magnitude, precision);
      // An amount with a prefix is usually money, where 12.5 is written 12.50.
      const needsPadding = Boolean(format.prefix) && /\.\d$/.test(amount);
      return { amount: needsPadding ? `${amount}0` : amount, unit: format.suffix ?? '' };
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
  const { amount, unit } = formatMagnitude(Math.abs(value), format, precision);
  const sign = value < 0 && amount !== '0' ? '−' : '';
  const signedValue = `${sign}${format.prefix ?? ''}${amount}`;
  const separator = unit === '' || unit === '%' ? '' : ' ';
  return { value: signedValue, unit, text: `${signedValue}${separator}${unit}` };
}
