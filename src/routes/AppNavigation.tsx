import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider } from '../components/common/OverlayProvider';
import { useConnectionRecovery } from '../hooks/useConnectionRecovery';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useWidgetPublishing } from '../hooks/useWidgetPublishing';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { UnreadableDataNotice } from '../screens/launch/UnreadableDataNotice';
import { useNavigationTheme } from '../theme/navigationTheme';
import type { AppLinking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ linking }: { linking: AppLinking }) {
  const navigationTheme = useNavigationTheme();
  useEntitlementRefresh();
  useConnectionRecovery();
  useWidgetPublishing();

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} fallback={<LaunchScreen />}>
      <OverlayProvider>
        <RootNavigator />
        <UnreadableDataNotice />
      </OverlayProvider>
    </NavigationContainer>
  );
}
