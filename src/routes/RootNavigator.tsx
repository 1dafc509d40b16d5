import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { useOptionalActiveConnection } from '../hooks/useConnections';
import { ChartBuilderScreen } from '../screens/chartBuilder/ChartBuilderScreen';
import { ChartDetailScreen } from '../screens/chartDetail/ChartDetailScreen';
import { EditDashboardScreen } from '../screens/editDashboard/EditDashboardScreen';
import { AddConnectionScreen } from '../screens/onboarding/AddConnectionScreen';
import { UpdateTokenScreen } from '../screens/onboarding/UpdateTokenScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { QueryEditorScreen } from '../screens/queryEditor/QueryEditorScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { WidgetPlacementScreen } from '../screens/widgets/WidgetPlacementScreen';
import { WidgetSetupScreen } from '../screens/widgets/WidgetSetupScreen';
import { WidgetsScreen } from '../screens/widgets/WidgetsScreen';
import type { RootScreenProps, RootStackParams } from '../types/routes/root';
import { ConnectionSwitch } from './ConnectionSwitch';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

function ChartDetailRoute(props: RootScreenProps<'ChartDetail'>) {
  return (
    <ConnectionSwitch connectionId={props.route.params.connectionId}>
      <ChartDetailScreen {...props} />
    </ConnectionSwitch>
  );
}

function WidgetsRoute({ route }: RootScreenProps<'Widgets'>) {
  return (
    <ConnectionSwitch connectionId={route.params?.connectionId}>
      <WidgetsScreen />
    </ConnectionSwitch>
  );
}

export function RootNavigator() {
  const connectionId = useOptionalActiveConnection()?.id;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {connectionId === undefined ? (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      ) : (
        <>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen
            name="ChartDetail"
            component={ChartDetailRoute}
            getId={({ params }) => `${params.connectionId}/${params.chartId}`}
            // A swipe back from anywhere on the screen would take the chart's scrub gesture.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Widgets" component={WidgetsRoute} />
          {/* A new navigationKey closes these screens when the active connection changes. */}
          <Stack.Group navigationKey={connectionId}>
            <Stack.Screen name="UpdateToken" component={UpdateTokenScreen} />
            <Stack.Screen name="EditDashboard" component={EditDashboardScreen} />
            <Stack.Screen name="ChartBuilder" component={ChartBuilderScreen} />
            <Stack.Screen name="QueryEditor" component={QueryEditorScreen} />
            <Stack.Screen name="WidgetSetup" component={WidgetSetupScreen} />
            <Stack.Screen name="WidgetPlacement" component={WidgetPlacementScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="AddConnection"
        component={AddConnectionScreen}
        navigationKey={connectionId ?? 'none'}
      />
      {/* Not a native modal, which on iOS would cover the dialogs and toasts. */}
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
