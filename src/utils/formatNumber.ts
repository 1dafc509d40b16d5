export const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
export const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
const DEFAULT_DIGIT_COUNT = 3;

interface ScaledValue {
  amount: string;
  unit: string;
}

/** Formats `value` with thousands separators and no trailing zeros: 1234.5 gives "1,234.5". */
export function formatDecimal(value: number, maxFractionDigits: number): string {
  const [integerPart = '', fractionPart] = String(Number(value.toFixed(maxFractionDigits))).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart === undefined ? groupedPart : `${groupedPart}.${fractionPart}`;
}

/** 4210 gives "4,210". */
export function formatCount(count: number): string {
  return formatDecimal(count, 0);
}

/** Divides `value` by `base` until it is below 1,000, and keeps `digitCount` significant digits. */
function scaleToUnit(value: number, base: number, units: string[], digitCount: number): ScaledValue {
  let scaledValue = value;
  let unitIndex = 0;
  while (Math.abs(scaledValue) >= 999.5 && unitIndex < units.length - 1) {
    scaledValue /= base;
    unitIndex += 1;
  }
  return {
    amount: formatDecimal(Number(scaledValue.toPrecision(digitCount)), digitCount - 1),
    unit: units[unitIndex] ?? '',
  };
}

/** 2040000 gives "2.04M"; 481200 gives "481K". */
export function formatCompactCount(count: number): string {
  const { amount, unit } = scaleToUnit(count, 1000, COMPACT_SUFFIXES, DEFAULT_DIGIT_COUNT);
  return amount + unit;
}

/** Returns the two parts of `formatBytes`, for layouts that style the unit separately. 1 KB is 1,024 bytes. */
export function splitBytes(byteCount: number, digitCount = DEFAULT_DIGIT_COUNT): ScaledValue {
  return scaleToUnit(byteCount, 1024, BYTE_UNITS, digitCount);
}

/** 862208 gives "842 KB". */
export function formatBytes(byteCount: number): string {
  const { amount, unit } = splitBytes(byteCount);
  return `${amount} ${unit}`;
}

/** (1, 'row') gives "1 row"; (1200, 'query', 'queries') gives "1,200 queries". */
export function formatPlural(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
