import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Feature } from '../feature';
import type { Filter } from '../filter';
import type { StorageStackParams } from './storage';
import type { TablesStackParams } from './tables';

export type TabParams = {
  Home: undefined;
  Tables: NavigatorScreenParams<TablesStackParams> | undefined;
  Queries: undefined;
  Storage: NavigatorScreenParams<StorageStackParams> | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Main: NavigatorScreenParams<TabParams> | undefined;
  AddConnection: undefined;
  UpdateToken: { connectionId: string };
  ChartDetail: { connectionId: string; chartId: string };
  EditDashboard: undefined;
  ChartBuilder: { schema?: string; table?: string; filters?: Filter[] } | undefined;
  QueryEditor: { queryId?: string; shouldRun?: boolean } | undefined;
  Widgets: { connectionId?: string } | undefined;
  WidgetSetup: { widgetId?: string; chartId?: string } | undefined;
  WidgetPlacement: { widgetId: string };
  Paywall: { feature?: Feature } | undefined;
  Legal: { document: 'privacy' | 'terms' };
  Licences: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
