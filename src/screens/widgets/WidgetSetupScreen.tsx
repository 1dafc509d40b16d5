import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LockedState } from '../../components/connections/LockedState';
import { useActiveConnection } from '../../hooks/useConnections';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import type { RootScreenProps } from '../../types/routes/root';
import { WidgetSetupForm } from './WidgetSetupForm';

export function WidgetSetupScreen({ navigation, route }: RootScreenProps<'WidgetSetup'>) {
  const { widgetId, chartId } = route.params ?? {};
  const connection = useActiveConnection();
  const isLocked = useIsFeatureLocked('widgets');
  const isEditing = widgetId !== undefined;

  function handleSaved(savedWidgetId: string) {
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.replace('WidgetPlacement', { widgetId: savedWidgetId });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={isEditing ? 'Edit widget' : 'New widget'} subtitle={connection.label} />
      {isLocked ? (
        <LockedState feature="widgets" />
      ) : (
        <WidgetSetupForm widgetId={widgetId} chartId={chartId} onSaved={handleSaved} />
      )}
    </Screen>
  );
}
