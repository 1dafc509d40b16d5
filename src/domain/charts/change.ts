import type { Chart, Series } from '../../types/chart';
import { formatValue } from './formatValue';
import { formatX } from './formatX';
import { isDrawnPoint } from './points';

export type ChangeTone = 'positive' | 'warning' | 'neutral';

interface Change {
  amount: number;
  /** 'none' also when the amount rounds to 0. */
  direction: 'up' | 'down' | 'none';
  tone: ChangeTone;
  /** Such as "▲ 46". Empty when `direction` is 'none'. */
  arrowText: string;
  /** Such as "+46", "−1.2 MB" or "0". */
  signedText: string;
  /** The bucket that the last one is compared with, such as "9 Jan". Null when the series has no buckets. */
  comparedWith: string | null;
}

type Tones = Record<'up' | 'down', ChangeTone>;

const NEUTRAL_TONES: Tones = { up: 'neutral', down: 'neutral' };
const QUERY_CHART_TONES: Tones = { up: 'positive', down: 'neutral' };
/** Only these metrics have a direction that is known to be bad. */
const METRIC_TONES: Partial<Record<string, Tones>> = {
  slowQueries: { up: 'warning', down: 'positive' },
  cacheHit: { up: 'positive', down: 'warning' },
};

function getComparedPoints(series: Series) {
  const points = series.bucket ? series.points.slice(-2) : series.points;
  const drawnPoints = points.filter(isDrawnPoint);
  return drawnPoints.length < 2 ? null : { earlier: drawnPoints[0]!, latest: drawnPoints.at(-1)! };
}

/**
 * Returns last minus first of `series`, or the last bucket minus the one before it. Returns null when there is
 * nothing to compare: fewer than two values, categories, or a total.
 */
export function computeChange(chart: Chart, series: Series = chart.series): Change | null {
  const compared = series.xKind === 'category' || chart.isValueTotal ? null : getComparedPoints(series);
  if (!compared) {
    return null;
  }
  const amount = compared.latest.y - compared.earlier.y;
  const comparedWith = series.bucket ? formatX(compared.earlier, series) : null;
  const magnitude = formatValue(Math.abs(amount), chart.format).text;
  const zeroText = formatValue(0, chart.format).text;
  if (magnitude === zeroText) {
    return { amount, direction: 'none', tone: 'neutral', arrowText: '', signedText: zeroText, comparedWith };
  }
  const direction = amount > 0 ? 'up' : 'down';
  const tones = chart.source === 'query' ? QUERY_CHART_TONES : METRIC_TONES[chart.id] ?? NEUTRAL_TONES;
  return {
    amount,
    direction,
    tone: tones[direction],
    arrowText: `${direction === 'up' ? '▲' : '▼'} ${magnitude}`,
    signedText: `${direction === 'up' ? '+' : '−'}${magnitude}`,
    comparedWith,
  };
}
