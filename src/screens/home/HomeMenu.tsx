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

export function HomeMenu({ connectionId, isOpen, onClose }: HomeMenuProps) {
  const { openEditDashboard, openWidgets } = useHomeNavigation(connectionId);
  const [isAutoRefreshEnabled, setAutoRefreshEnabled] = usePreference('isAutoRefreshEnabled');
  const areWidgetsLocked = useIsFeatureLocked('widgets');

  function closeAndOpen(openScreen: () => void) {
    onClose();
    openScreen();
  }

  return (
    <Sheet title="Dashboard" isOpen={isOpen} onClose={onClose}>
      <ListGroup>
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
          trailing={areWidgetsLocked && <Badge label="Pro" icon="lock-outline" />}
          hasChevron
          onPress={() => closeAndOpen(openWidgets)}
        />
        <SwitchRow
          icon="autorenew"
          title="Auto-refresh"
          subtitle="Every 30 s while Home or a chart is open"
          value={isAutoRefreshEnabled}
          onChange={setAutoRefreshEnabled}
        />
      </ListGroup>
    </Sheet>
  );
}
