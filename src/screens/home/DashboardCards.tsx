import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import type { DashboardCard } from '../../domain/dashboard/arrangement';
import { useDashboardLayout } from '../../hooks/useDashboardLayout';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { groupIntoRows } from './cardRows';
import { LargestTablesCard } from './LargestTablesCard';
import { LeadChartCard } from './LeadChartCard';
import { LockedChartCard } from './LockedChartCard';
import { SmallChartCard } from './SmallChartCard';
import { useHomeNavigation } from './useHomeNavigation';
import { WideChartCard } from './WideChartCard';

/** In points at 100% text. On a narrower screen or with larger text, two values do not fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 290;

interface DashboardCardsProps {
  connectionId: string;
  /** Shown in the corner of the lead card. */
  leadControl: ReactNode;
}

export function DashboardCards({ connectionId, leadControl }: DashboardCardsProps) {
  const { leadCard, cards, hiddenCards } = useDashboardLayout(connectionId).arrangement;
  const { openChart, openChartBuilder, openEditDashboard } = useHomeNavigation(connectionId);
  const areChartsLocked = useIsFeatureLocked('charts');
  const { width, fontScale } = useWindowDimensions();
  const rows = groupIntoRows(cards, width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2);
  const isLocked = (chart: Chart) => areChartsLocked && chart.source === 'query';
  const hasQueryChart = [leadCard, ...cards, ...hiddenCards].some(
    card => card?.kind === 'chart' && card.chart.source === 'query',
  );

  function renderCard(card: DashboardCard, isSmall: boolean) {
    if (card.kind === 'tables') {
      return <LargestTablesCard title={card.title} charts={card.charts} onOpenChart={openChart} />;
    }
    const props = { chart: card.chart, onPress: () => openChart(card.id) };
    if (isLocked(card.chart)) {
      return <LockedChartCard {...props} />;
    }
    if (card === leadCard) {
      return <LeadChartCard {...props} control={leadControl} />;
    }
    return isSmall ? <SmallChartCard {...props} /> : <WideChartCard {...props} />;
  }

  if (!leadCard && cards.length === 0) {
    return (
      <EmptyState
        icon="view-dashboard-outline"
        title="Every card is hidden"
        message="Choose which cards to show on Home."
        action={{ label: 'Edit dashboard', onPress: openEditDashboard }}
      />
    );
  }
  return (
    <View style={styles.column}>
      {(leadCard ? [[leadCard], ...rows] : rows).map(row => (
        <View key={row[0]!.id} style={styles.row}>
          {row.map(card => (
            <View key={card.id} style={styles.cell}>
              {renderCard(card, row.length > 1)}
            </View>
          ))}
        </View>
      ))}
      {!hasQueryChart && (
        <ListGroup>
          <ListRow
            icon="chart-line"
            title="Chart your own data"
            subtitle="Signups, revenue or anything in a table. No SQL needed."
            hasChevron
            onPress={openChartBuilder}
          />
        </ListGroup>
      )}
      <Button
        variant="text"
        isCompact
        icon="tune-variant"
        label="Arrange cards"
        onPress={openEditDashboard}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  editButton: { alignSelf: 'center' },
});
