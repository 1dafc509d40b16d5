import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { useActiveConnection } from '../../hooks/useConnections';
import { useIsFeatureLocked, useRequireEntitlement } from '../../hooks/useEntitlement';
import { useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { formatPlural } from '../../utils/formatNumber';

export function WidgetsRow() {
  const navigation = useNavigation();
  const requireEntitlement = useRequireEntitlement();
  const isLocked = useIsFeatureLocked('widgets');
  const widgetCount = useRecords(useRuntime().stores.widgets, useActiveConnection().id).length;

  async function openWidgets() {
    // After a subscription ends, the list stays reachable so that its widgets can be removed.
    if (widgetCount > 0 || (await requireEntitlement('widgets'))) {
      navigation.navigate('Widgets');
    }
  }

  return (
    <ListRow
      icon="widgets-outline"
      tone="pink"
      title="Widgets"
      subtitle={widgetCount === 0 ? 'For your home screen' : formatPlural(widgetCount, 'widget')}
      trailing={isLocked && <Badge label="Pro" icon="lock" />}
      hasChevron
      onPress={openWidgets}
    />
  );
}
