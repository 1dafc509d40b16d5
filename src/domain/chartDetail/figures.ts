import type { Chart, Series } from '../../types/chart';
import { computeChange, type ChangeTone } from '../charts/change';
import { formatValue } from '../charts/formatValue';
import { isDrawnPoint } from '../charts/points';
import type { Statistics } from '../charts/statistics';

export interface Figure {
  label: string;
  text: string;
  tone?: ChangeTone;
}

function createLastFigure(chart: Chart, series: Series): Figure {
  if (series.xKind === 'category' || chart.isValueTotal) {
    const total = series.points.filter(isDrawnPoint).reduce((sum, point) => sum + point.y, 0);
    return { label: 'Total', text: formatValue(total, chart.format).text };
  }
  const change = computeChange(chart, series);
  return {
    label: change?.comparedWith ? `vs ${change.comparedWith}` : 'Change',
    text: change?.signedText ?? formatValue(null, chart.format).text,
    tone: change?.tone,
  };
}

/** Returns the minimum, average and maximum, and the change or, where there can be none, the total. */
export function createStatisticFigures(
  chart: Chart,
  series: Series,
  { min, average, max }: Statistics,
): Figure[] {
  // A table that grew from 2,040,100 to 2,040,900 rows would read "2.04M" three times.
  const needsAllDigits =
    min !== max && formatValue(min, chart.format).text === formatValue(max, chart.format).text;
  const formatFigure = (value: number) =>
    formatValue(value, chart.format, needsAllDigits ? 'exact' : 'card').text;
  const roundedAverage = needsAllDigits && max - min >= 1 ? Math.round(average) : average;
  return [
    { label: 'Min', text: formatFigure(min) },
    { label: 'Average', text: formatFigure(roundedAverage) },
    { label: 'Max', text: formatFigure(max) },
    createLastFigure(chart, series),
  ];
}
