import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { RefreshButton } from '../../components/charts/RefreshButton';
import { IconButton } from '../../components/common/IconButton';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { RefreshErrorBanner } from '../../components/connections/RefreshErrorBanner';
import { HomeHeader } from '../../components/connections/HomeHeader';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { DashboardCards } from './DashboardCards';
import { DashboardSkeleton } from './DashboardSkeleton';
import { HomeMenu } from './HomeMenu';
import { LiveToggle } from './LiveToggle';
import { useHome } from './useHome';
import { useHomeNavigation } from './useHomeNavigation';

/** On a narrower screen a third button would truncate the project's label. The menu also has Add chart. */
const MIN_WIDTH_FOR_ADD_BUTTON = 360;

export function HomeScreen() {
  const { connectionId, updatedAt, problem, error, refresh, pollIntervalMs, isPolling, isExpectingData } =
    useHome();
  const { openChartBuilder } = useHomeNavigation(connectionId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasAddButton = useWindowDimensions().width >= MIN_WIDTH_FOR_ADD_BUTTON;
  const isOffline = problem === 'offline';

  function renderContent() {
    if (updatedAt === null) {
      return isExpectingData ? (
        <DashboardSkeleton />
      ) : (
        <LoadErrorState subject="metrics" error={error} onRetry={refresh} />
      );
    }
    return (
      <>
        <RefreshErrorBanner error={error} onRetry={refresh} />
        <DashboardCards
          key={connectionId}
          connectionId={connectionId}
          leadControl={<LiveToggle problem={problem} pollIntervalMs={pollIntervalMs} />}
        />
      </>
    );
  }

  return (
    <Screen>
      <HomeHeader
        updatedAt={updatedAt}
        actions={
          <>
            <RefreshButton key={connectionId} disabled={isOffline} onRefresh={refresh} />
            {hasAddButton && <IconButton icon="plus" label="Add chart" onPress={openChartBuilder} />}
            <IconButton
              icon="dots-horizontal"
              label="Dashboard options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ScreenScrollView refreshControl={<PullToRefresh disabled={isOffline} onRefresh={refresh} />}>
        <ConnectionBanner isScreenPolling={isPolling} />
        {renderContent()}
      </ScreenScrollView>
      <HomeMenu connectionId={connectionId} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
