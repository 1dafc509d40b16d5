import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { TabBar } from '../components/common/TabBar';
import { useActiveConnection } from '../hooks/useConnections';
import { HomeScreen } from '../screens/home/HomeScreen';
import { QueriesScreen } from '../screens/queries/QueriesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from '../types/routes/root';
import { StorageNavigator } from './StorageNavigator';
import { TablesNavigator } from './TablesNavigator';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  const connection = useActiveConnection();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {/* A new navigationKey discards these screens and their stacks, so nothing of the previous project stays. */}
      <Tabs.Group navigationKey={connection.id}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Tables" component={TablesNavigator} />
        <Tabs.Screen name="Queries" component={QueriesScreen} />
        <Tabs.Screen name="Storage" component={StorageNavigator} />
      </Tabs.Group>
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
