import type { ReactNode } from 'react';
import { getChartIcon, TABLE_CHART_ICON } from '../../components/charts/chartIcon';
import type { SheetAction } from '../../components/common/ActionSheet';
import { ListRow } from '../../components/common/ListRow';
import type { DashboardCard } from '../../domain/dashboard/arrangement';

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
      icon={card.kind === 'tables' ? TABLE_CHART_ICON : getChartIcon(card.chart)}
      tone={card.kind === 'tables' ? 'violet' : card.chart.color}
      title={card.title}
      subtitle={isQueryChart ? 'Your chart' : undefined}
      onPress={onPress}
      actions={control}
    />
  );
}
