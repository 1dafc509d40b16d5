import type { WidgetConfig, WidgetData } from '../../store/records/widgets';
import type { Chart } from '../../types/chart';
import { MINUTE_MS } from '../../utils/duration';
import { computeChange } from '../charts/change';
import { formatValue } from '../charts/formatValue';
import { createChartGeometry } from '../charts/geometry';
import { createSpokenSummary } from '../charts/spokenSummary';
import type { Runtime } from '../runtime';

const MIN_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

function getSourceSettingsJson({ stores }: Runtime, chart: Chart): string {
  const queryChart = stores.queryCharts.getRecord(chart.id);
  return queryChart ? JSON.stringify(queryChart) : '';
}

function getQueryEditedAt({ stores }: Runtime, chart: Chart): number {
  const queryChart = stores.queryCharts.getRecord(chart.id);
  return (queryChart && stores.savedQueries.getRecord(queryChart.savedQueryId)?.updatedAt) ?? 0;
}

/** Returns null when the chart's last refresh gave no data. */
export function captureWidgetData(runtime: Runtime, chart: Chart): WidgetData | null {
  if (chart.updatedAt === null || (chart.problem !== null && chart.value === null)) {
    return null;
  }
  const { value, unit } = formatValue(chart.value, chart.format);
  const change = computeChange(chart);
  return {
    value,
    unit: [unit, chart.valueCaption].filter(Boolean).join(' '),
    change: change?.arrowText ?? '',
    changeTone: change?.tone ?? 'neutral',
    chart: { kind: chart.kind, color: chart.color, ...createChartGeometry(chart) },
    // A problem can quote the query, which must stay out of the shared document.
    spokenSummary: createSpokenSummary({ ...chart, problem: null }),
    snapshotAt: chart.updatedAt,
    sourceSettingsJson: getSourceSettingsJson(runtime, chart),
  };
}

/** Returns the data that `widget` should hold now. It is `widget.data` itself when nothing is due. */
export function selectWidgetData(runtime: Runtime, widget: WidgetConfig, chart: Chart): WidgetData | null {
  const { data } = widget;
  if (data === null || data.sourceSettingsJson !== getSourceSettingsJson(runtime, chart)) {
    return captureWidgetData(runtime, chart);
  }
  if (chart.updatedAt === null || chart.updatedAt === data.snapshotAt) {
    return data;
  }
  const hasIntervalElapsed = chart.updatedAt - data.snapshotAt >= MIN_REFRESH_INTERVAL_MS;
  const wasClockSetBack = data.snapshotAt > Date.now();
  const wasQueryEdited = getQueryEditedAt(runtime, chart) > data.snapshotAt;
  const isDue = hasIntervalElapsed || wasClockSetBack || wasQueryEdited;
  return (isDue ? captureWidgetData(runtime, chart) : null) ?? data;
}
