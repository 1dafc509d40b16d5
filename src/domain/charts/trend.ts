import type { Chart, Series } from '../../types/chart';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { computeChange, type ChangeTone } from './change';
import { isDrawnPoint } from './points';

/** The line of a card that says how its value has moved. */
export interface Trend {
  /** Such as "▲ 46". Empty when there is no change to show. */
  changeText: string;
  tone: ChangeTone;
  /** What the change refers to, such as "in 12 min" or "vs 9 Jan"; without a change, why there is none. */
  context: string;
}

function formatSpan({ points }: Series): string {
  const spanMs = points.at(-1)!.x - points[0]!.x;
  if (spanMs >= 2 * DAY_MS) {
    return `${Math.round(spanMs / DAY_MS)} days`;
  }
  if (spanMs >= 2 * HOUR_MS) {
    return `${Math.round(spanMs / HOUR_MS)} h`;
  }
  return spanMs >= MINUTE_MS ? `${Math.round(spanMs / MINUTE_MS)} min` : `${Math.ceil(spanMs / SECOND_MS)} s`;
}

function explainMissingChange(chart: Chart): string {
  if (chart.problem) {
    return '';
  }
  if (chart.updatedAt === null) {
    return 'Waiting for data';
  }
  const pointCount = chart.series.points.filter(isDrawnPoint).length;
  if (chart.value === null && pointCount === 0) {
    return 'No data yet';
  }
  return chart.hasHistory && pointCount === 1 ? 'First sample' : '';
}

export function describeTrend(chart: Chart): Trend {
  const change = computeChange(chart);
  if (!change) {
    return { changeText: '', tone: 'neutral', context: explainMissingChange(chart) };
  }
  if (change.direction === 'none') {
    return { changeText: '', tone: 'neutral', context: 'No change' };
  }
  const sampleContext = chart.hasHistory ? `in ${formatSpan(chart.series)}` : '';
  const context = change.comparedWith ? `vs ${change.comparedWith}` : sampleContext;
  return { changeText: change.arrowText, tone: change.tone, context };
}
