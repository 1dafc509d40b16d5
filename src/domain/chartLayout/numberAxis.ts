import type { ValueFormat } from '../../types/chart';
import { BYTE_UNITS, COMPACT_SUFFIXES } from '../../utils/formatNumber';
import { formatValue } from '../charts/formatValue';

export interface Tick {
  value: number;
  label: string;
}

export interface Extent {
  min: number;
  max: number;
}

interface AxisUnit {
  size: number;
  suffix: string;
}

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10, 20, 50];
const BYTE_AXIS_UNITS = BYTE_UNITS.map((unit, power) => ({ size: 1024 ** power, suffix: ` ${unit}` }));
const COUNT_AXIS_UNITS = COMPACT_SUFFIXES.map((suffix, power) => ({ size: 1000 ** power, suffix }));
/** Below this, counts are written in full, which also keeps years readable. */
const MIN_ABBREVIATED_COUNT = 10_000;
/** From this magnitude, labels use an exponent and three significant digits. */
const MIN_EXPONENTIAL_COUNT = 1e15;

export function getExtent(values: number[]): Extent {
  return { min: Math.min(...values), max: Math.max(...values) };
}

function getMagnitude({ min, max }: Extent): number {
  return Math.max(Math.abs(min), Math.abs(max));
}

/** Returns the largest unit in which two decimals still tell the ticks apart. */
function chooseUnit(extent: Extent, format: ValueFormat): AxisUnit {
  const magnitude = getMagnitude(extent);
  const isAbbreviated = magnitude >= MIN_ABBREVIATED_COUNT && magnitude < MIN_EXPONENTIAL_COUNT;
  if (format.kind === 'percent' || (format.kind === 'number' && !isAbbreviated)) {
    return { size: 1, suffix: format.kind === 'percent' ? '%' : '' };
  }
  const units = format.kind === 'bytes' ? BYTE_AXIS_UNITS : COUNT_AXIS_UNITS;
  const span = extent.max - extent.min || magnitude;
  return units.filter(({ size }) => size <= magnitude && span / size >= 0.02).at(-1) ?? units[0]!;
}

/** Returns the smallest step, in `unit`, that the labels can show and that the values can differ by. */
function getMinStep(values: number[], unit: AxisUnit, format: ValueFormat): number {
  const magnitude = getMagnitude(getExtent(values)) / unit.size;
  if (unit.size === 1 && magnitude < MIN_EXPONENTIAL_COUNT && values.every(Number.isInteger)) {
    return 1;
  }
  if (format.kind === 'percent') {
    return 0.1;
  }
  const hasTwoDecimals = magnitude >= 1 && magnitude < MIN_EXPONENTIAL_COUNT;
  return hasTwoDecimals ? 0.01 : 10 ** (Math.floor(Math.log10(magnitude)) - 1);
}

/** Division leaves errors such as 0.3 / 0.1 = 2.9999999999999996, which would add a tick. */
function roundFloatError(value: number): number {
  return Number(value.toPrecision(15));
}

function getStepIndexes({ min, max }: Extent, step: number): Extent {
  return { min: Math.floor(roundFloatError(min / step)), max: Math.ceil(roundFloatError(max / step)) };
}

/** Centres a flat line, unless that would put a tick below 0 or above 100%. */
function getFlatLineIndexes(value: number, step: number, format: ValueFormat): Extent {
  const nearestIndex = Math.round(value / step);
  const maxIndex = format.kind === 'percent' && value <= 100 ? Math.round(100 / step) : Infinity;
  return {
    min: Math.max(nearestIndex - 1, value >= 0 ? 0 : -Infinity),
    max: Math.min(nearestIndex + 1, maxIndex),
  };
}

function chooseStep(extent: Extent, minStep: number): number {
  const roughStep = extent.max / MAX_INTERVAL_COUNT - extent.min / MAX_INTERVAL_COUNT;
  const powerOfTen = Math.max(minStep, 10 ** Math.floor(Math.log10(roughStep)));
  const steps = STEP_MULTIPLIERS.map(multiplier => multiplier * powerOfTen);
  return steps.find(step => {
    const indexes = getStepIndexes(extent, step);
    return indexes.max - indexes.min <= MAX_INTERVAL_COUNT;
  })!;
}

function formatTick(valueInUnit: number, unit: AxisUnit, format: ValueFormat): string {
  const precision = Math.abs(valueInUnit) < MIN_EXPONENTIAL_COUNT ? 'exact' : 'compact';
  const { value } = formatValue(valueInUnit, { kind: 'number', prefix: format.prefix }, precision);
  return valueInUnit === 0 && format.kind !== 'percent' ? value : value + unit.suffix;
}

/** Returns two to five ascending round ticks that enclose `values`, which must not be empty. */
export function createNumberTicks(values: number[], format: ValueFormat): Tick[] {
  const extent = getExtent(values);
  const unit = chooseUnit(extent, format);
  const extentInUnit = { min: extent.min / unit.size, max: extent.max / unit.size };
  const step = chooseStep(extentInUnit, getMinStep(values, unit, format));

  const enclosingIndexes = getStepIndexes(extentInUnit, step);
  const isFlat = extent.min === extent.max || enclosingIndexes.min === enclosingIndexes.max;
  const indexes = isFlat ? getFlatLineIndexes(extentInUnit.min, step, format) : enclosingIndexes;
  return Array.from({ length: indexes.max - indexes.min + 1 }, (_, index) => {
    const valueInUnit = roundFloatError((indexes.min + index) * step);
    return { value: valueInUnit * unit.size, label: formatTick(valueInUnit, unit, format) };
  });
}
