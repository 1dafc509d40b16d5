import type { ChartView } from '../../../domain/chartDetail/chartView';
import { parseTableChartId } from '../../../domain/metrics/metricIds';
import type { Chart, ChartRange } from '../../../types/chart';
import { ApiRequestInsights } from './ApiRequestInsights';
import { CacheInsights } from './CacheInsights';
import { ConnectionInsights } from './ConnectionInsights';
import { SizeInsights } from './SizeInsights';
import { SlowQueryInsights } from './SlowQueryInsights';
import { TableInsights } from './TableInsights';

interface InsightsProps {
  chart: Chart;
  view: ChartView;
  range: ChartRange;
}

/** Chooses the insights that belong under a preset chart. */
export function Insights({ chart, view, range }: InsightsProps) {
  const table = parseTableChartId(chart.id);
  if (table) {
    return <TableInsights table={table} series={view.series} range={range} />;
  }
  switch (chart.id) {
    case 'activeConnections':
      return <ConnectionInsights sampledAt={chart.updatedAt} />;
    case 'slowQueries':
      // The problem already says how to enable pg_stat_statements.
      return chart.problem ? null : <SlowQueryInsights />;
    case 'dbSize':
      return <SizeInsights />;
    case 'cacheHit':
      return <CacheInsights connectionId={chart.connectionId} />;
    case 'apiRequests':
      return <ApiRequestInsights connectionId={chart.connectionId} />;
    default:
      return null;
  }
}
