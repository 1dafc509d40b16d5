import type { ReactNode } from 'react';
import type { SheetAction } from '../../components/common/ActionSheet';
import type { IconName } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import type { DashboardCard } from '../../domain/dashboard/arrangement';

const METRIC_ICONS: Partial<Record<string, IconName>> = {
  activeConnections: 'lan-connect',
  dbSize: 'database-outline',
  cacheHit: 'lightning-bolt-outline',
  slowQueries: 'timer-sand',
  apiRequests: 'swap-vertical',
};

function getCardIcon(card: DashboardCard): IconName {
  if (card.kind === 'tables') {
    return 'table-large';
  }
  return METRIC_ICONS[card.id] ?? (card.chart.kind === 'bar' ? 'chart-bar' : 'chart-line');
}

interface CardRowProps {
  card: DashboardCard;
  /** Offered as accessibility actions, so that a screen reader needs neither the menu nor a drag. */
  actions?: SheetAction[];
  onPress?: () => void;
  control?: ReactNode;
}

export function CardRow({ card, actions = [], onPress, control }: CardRowProps) {
  const isQueryChart = card.kind === 'chart' && card.chart.source === 'query';
  return (
    <ListRow
      aria-label={card.title}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={event =>
        actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
      }
      icon={getCardIcon(card)}
      tone={card.kind === 'tables' ? 'violet' : card.chart.color}
      title={card.title}
      subtitle={isQueryChart ? 'Your chart' : 'Built in'}
      onPress={onPress}
      actions={control}
    />
  );
}
