import type { Series } from '../../types/chart';
import { DAY_MS } from '../../utils/duration';
import { formatX } from '../charts/formatX';
import { createNumberTicks, type Extent, type Tick } from './numberAxis';
import { createTimeTicks } from './timeAxis';

export interface XLabel {
  text: string;
  centerX: number;
  width: number;
}

interface XLabelOptions {
  series: Series;
  domain: Extent;
  isLiveWindow: boolean;
  scaleX: (value: number) => number;
  characterWidth: number;
}

const MIN_CATEGORY_LENGTH = 5;
const MAX_CATEGORY_LENGTH = 10;
/** Over a longer span, "4 Jan" could be in either of two years. */
const MAX_BUCKET_LABEL_SPAN_MS = 365 * DAY_MS;
/** How far a label may extend past the chart's left edge, into the screen margin. */
const LEFT_OVERFLOW = 14;

/** Labels the points themselves, from the last one backwards, at least `minDistance` apart. */
function createPointTicks({ series, scaleX }: XLabelOptions, minDistance: number): Tick[] {
  const ticks: Tick[] = [];
  let previousX = Infinity;
  for (const point of [...series.points].reverse()) {
    if (previousX - scaleX(point.x) >= minDistance) {
      previousX = scaleX(point.x);
      ticks.unshift({ value: point.x, label: formatX(point, series, point.x).replace('week of ', '') });
    }
  }
  return ticks;
}

/** Every category is labelled while five characters fit each; otherwise every nth, at greater length. */
function createCategoryLabels({ series, scaleX, characterWidth }: XLabelOptions): XLabel[] {
  const slotWidth = scaleX(1) - scaleX(0);
  const longestLength = Math.max(...series.points.map(point => formatX(point, series).length));
  const minLength = slotWidth >= MIN_CATEGORY_LENGTH * characterWidth ? 0 : longestLength + 1;
  const stride = Math.ceil((Math.min(minLength, MAX_CATEGORY_LENGTH) * characterWidth) / slotWidth) || 1;
  // A label is centred on its category, so the first one needs half a stride to its left.
  const firstIndex = Math.floor(stride / 2);
  return series.points
    .filter((_, index) => index % stride === firstIndex)
    .map(point => ({
      text: formatX(point, series),
      centerX: scaleX(point.x),
      width: stride * slotWidth - 4,
    }));
}

function createTicks(options: XLabelOptions): Tick[] {
  const { series, domain, isLiveWindow, scaleX, characterWidth } = options;
  const hasOneX = !isLiveWindow && series.points[0]?.x === series.points.at(-1)?.x;
  const hasDateBuckets = series.bucket !== undefined && series.bucket !== 'hour';
  if (hasOneX || (hasDateBuckets && domain.max - domain.min <= MAX_BUCKET_LABEL_SPAN_MS)) {
    const labelLength = series.bucket === 'month' ? 'MMM YYYY'.length : 'DD MMM'.length;
    return createPointTicks(options, (labelLength + 2) * characterWidth);
  }
  if (series.xKind === 'number') {
    const xs = series.points.map(point => point.x);
    const ticks = createNumberTicks(xs, { kind: 'number' });
    return ticks.filter(({ value }) => value >= domain.min && value <= domain.max);
  }
  const characterCapacity = (scaleX(domain.max) - scaleX(domain.min)) / characterWidth;
  return createTimeTicks(domain, { characterCapacity, usesWeekdays: isLiveWindow });
}

export function createXLabels(options: XLabelOptions): XLabel[] {
  if (options.series.xKind === 'category') {
    return createCategoryLabels(options);
  }
  return createTicks(options)
    .map(({ value, label }) => ({
      text: label,
      centerX: options.scaleX(value),
      width: (label.length + 2) * options.characterWidth,
    }))
    .filter(({ text, centerX }) => centerX - (text.length * options.characterWidth) / 2 >= -LEFT_OVERFLOW);
}
