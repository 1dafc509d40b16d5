import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChartHeadline } from '../../components/charts/interactive/ChartHeadline';
import { PLOT_HEIGHT, X_AXIS_HEIGHT } from '../../components/charts/interactive/chartMetrics';
import { InteractiveChart } from '../../components/charts/interactive/InteractiveChart';
import { EmptyState } from '../../components/common/EmptyState';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import type { ChartView } from '../../domain/chartDetail/chartView';
import { formatValue } from '../../domain/charts/formatValue';
import { CHART_RANGES } from '../../domain/charts/ranges';
import { createSpokenSummary } from '../../domain/charts/spokenSummary';
import { radius, spacing } from '../../theme/tokens';
import type { Chart, ChartRange } from '../../types/chart';

const CHART_HEIGHT = PLOT_HEIGHT + X_AXIS_HEIGHT;

interface ChartSectionProps {
  chart: Chart;
  view: ChartView;
  range: ChartRange;
  kind: Chart['kind'];
  isLoading: boolean;
  /** Shown beside the current value. */
  action: ReactNode;
}

function EmptyChart({ chart, range }: Pick<ChartSectionProps, 'chart' | 'range'>) {
  if (chart.problem) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="No data"
        message={chart.problem}
        style={styles.empty}
      />
    );
  }
  const noResultMessage =
    chart.updatedAt === null
      ? 'It appears after the next refresh.'
      : 'The last refresh returned no values to draw.';
  return (
    <EmptyState
      icon="chart-line-variant"
      tone="secondaryText"
      title={
        chart.hasHistory ? `No samples in the ${CHART_RANGES[range].description}` : 'Nothing to chart yet'
      }
      message={chart.hasHistory ? 'Refresh to take one now.' : noResultMessage}
      style={styles.empty}
    />
  );
}

/** The current value and the chart, or what stands in for it at the same height. */
export function ChartSection({ chart, view, range, kind, isLoading, action }: ChartSectionProps) {
  const { format } = chart;
  const data = useMemo(
    () => ({ kind, format, series: view.series, window: view.window, nowMs: view.nowMs }),
    [kind, format, view],
  );
  const headline = (
    <ChartHeadline value={formatValue(chart.value, format)} caption={chart.valueCaption} action={action} />
  );
  const placeholder = isLoading ? (
    <SkeletonGroup label="Loading chart">
      <Skeleton height={CHART_HEIGHT} borderRadius={radius.card} />
    </SkeletonGroup>
  ) : (
    <EmptyChart chart={chart} range={range} />
  );
  const rangeText = chart.hasHistory ? `, ${CHART_RANGES[range].description}` : '';
  const summary = `${kind === 'line' ? 'Line' : 'Bar'} chart${rangeText}. ${createSpokenSummary(
    chart,
    view.series,
  )}`;

  return (
    <InteractiveChart
      data={data}
      color={chart.color}
      summary={summary}
      headline={headline}
      placeholder={placeholder}
    />
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: CHART_HEIGHT, paddingVertical: spacing.lg },
});
