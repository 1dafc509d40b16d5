import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LockedState } from '../../components/connections/LockedState';
import { useChart } from '../../hooks/useCharts';
import { useConnections } from '../../hooks/useConnections';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import type { RootNavigation, RootScreenProps } from '../../types/routes/root';
import { ChartDetail } from './ChartDetail';

function UnavailableChart({
  title = 'Chart',
  subtitle,
  children,
}: {
  title?: string;
  subtitle?: string;
  children: ReactNode;
}) {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

/** A widget's link opens this screen directly, so it trusts neither the ids nor the entitlement. */
export function ChartDetailScreen({ route }: RootScreenProps<'ChartDetail'>) {
  const { connectionId, chartId } = route.params;
  const navigation = useNavigation<RootNavigation>();
  const connection = useConnections().find(({ id }) => id === connectionId);
  const chart = useChart(connectionId, chartId);
  const isLocked = useIsFeatureLocked('charts');
  const homeAction = { label: 'Go to Home', onPress: () => navigation.popTo('Main', { screen: 'Home' }) };

  if (!connection) {
    return (
      <UnavailableChart>
        <EmptyState
          icon="link-variant-off"
          tone="secondaryText"
          title="Project not on this phone"
          message="This chart belongs to a project that was removed from Rowlight."
          action={homeAction}
        />
      </UnavailableChart>
    );
  }
  if (isLocked) {
    return (
      <UnavailableChart title={chart?.title} subtitle={connection.label}>
        <LockedState feature="charts" />
      </UnavailableChart>
    );
  }
  if (!chart) {
    return (
      <UnavailableChart subtitle={connection.label}>
        <EmptyState
          icon="chart-line-variant"
          tone="secondaryText"
          title="Chart not found"
          message="It was removed, or this project has no data for it."
          action={homeAction}
        />
      </UnavailableChart>
    );
  }
  return <ChartDetail chart={chart} connectionLabel={connection.label} />;
}
