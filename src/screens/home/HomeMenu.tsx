import { Badge } from '../../components/common/Badge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import { usePreference } from '../../hooks/usePreferences';
import { useHomeNavigation } from './useHomeNavigation';

interface HomeMenuProps {
  connectionId: string;
  isOpen: boolean;
  onClose: () => void;
}

function ProBadge() {
  return <Badge label="Pro" icon="lock-outline" />;
}

export function HomeMenu({ connectionId, isOpen, onClose }: HomeMenuProps) {
  const { openChartBuilder, openEditDashboard, openWidgets } = useHomeNavigation(connectionId);
  const [isAutoRefreshEnabled, setAutoRefreshEnabled] = usePreference('isAutoRefreshEnabled');
  const areChartsLocked = useIsFeatureLocked('charts');
  const areWidgetsLocked = useIsFeatureLocked('widgets');

  function closeAndOpen(openScreen: () => void) {
    onClose();
    openScreen();
  }

  return (
    <Sheet title="Dashboard" isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        <ListRow
          aria-label="Add chart"
          icon="plus"
          tone="pink"
          title="Add chart"
          subtitle="From any table, without SQL"
          trailing={areChartsLocked && <ProBadge />}
          hasChevron
          onPress={() => closeAndOpen(openChartBuilder)}
        />
        <ListRow
          aria-label="Edit dashboard"
          icon="view-dashboard-edit-outline"
          tone="blue"
          title="Edit dashboard"
          subtitle="Reorder, hide and choose the lead card"
          hasChevron
          onPress={() => closeAndOpen(openEditDashboard)}
        />
        <ListRow
          aria-label="Widgets"
          icon="widgets-outline"
          tone="violet"
          title="Widgets"
          subtitle="Put a chart on your home screen"
          trailing={areWidgetsLocked && <ProBadge />}
          hasChevron
          onPress={() => closeAndOpen(openWidgets)}
        />
        <SwitchRow
          icon="autorenew"
          title="Auto-refresh"
          subtitle="Every 30 s while on screen"
          value={isAutoRefreshEnabled}
          onChange={setAutoRefreshEnabled}
        />
      </ListGroup>
    </Sheet>
  );
}
