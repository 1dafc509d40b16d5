import { parseTableChartId } from '../../domain/metrics/metricIds';
import type { Chart } from '../../types/chart';
import type { IconName } from '../common/Icon';

export const TABLE_CHART_ICON: IconName = 'table-large';

const METRIC_ICONS: Partial<Record<string, IconName>> = {
  activeConnections: 'lan-connect',
  dbSize: 'database-outline',
  cacheHit: 'lightning-bolt-outline',
  slowQueries: 'timer-sand',
  apiRequests: 'swap-vertical',
};

export function getChartIcon({ id, kind }: Pick<Chart, 'id' | 'kind'>): IconName {
  if (parseTableChartId(id)) {
    return TABLE_CHART_ICON;
  }
  return METRIC_ICONS[id] ?? (kind === 'bar' ? 'chart-bar' : 'chart-line');
}
