import type { Chart, Series } from '../../types/chart';
import { computeChange } from './change';
import { formatValue } from './formatValue';
import { computeStatistics } from './statistics';

function describeValue(chart: Chart): string {
  if (chart.value === null) {
    return `${chart.title}: no value`;
  }
  const caption = chart.valueCaption ? ` ${chart.valueCaption}` : '';
  return `${chart.title}: ${formatValue(chart.value, chart.format).text}${caption}`;
}

function describeChange(chart: Chart, series: Series): string | null {
  const change = computeChange(chart, series);
  if (!change) {
    return null;
  }
  const comparison = change.comparedWith ? ` compared with ${change.comparedWith}` : '';
  if (change.direction === 'none') {
    return `No change${comparison}`;
  }
  const magnitude = formatValue(Math.abs(change.amount), chart.format).text;
  return `${change.direction === 'up' ? 'Up' : 'Down'} ${magnitude}${comparison}`;
}

function describeExtremes(chart: Chart, series: Series): string | null {
  const statistics = computeStatistics(series);
  if (!statistics || statistics.min === statistics.max) {
    return null;
  }
  const lowest = formatValue(statistics.min, chart.format).text;
  return `Lowest ${lowest}, highest ${formatValue(statistics.max, chart.format).text}`;
}

/** Returns what a screen reader says in place of the chart. `series` is what is drawn. */
export function createSpokenSummary(chart: Chart, series: Series = chart.series): string {
  const sentences = [describeValue(chart), describeChange(chart, series), describeExtremes(chart, series)];
  const summary = `${sentences.filter(sentence => sentence !== null).join('. ')}.`;
  return chart.problem ? `${summary} ${chart.problem}` : summary;
}
