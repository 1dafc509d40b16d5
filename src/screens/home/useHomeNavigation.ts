import { useNavigation } from '@react-navigation/native';
import { useRequireEntitlement } from '../../hooks/useEntitlement';

/** A locked destination opens the Paywall first, and follows it after a purchase. */
export function useHomeNavigation(connectionId: string) {
  const navigation = useNavigation();
  const requireEntitlement = useRequireEntitlement();
  return {
    async openChart(chartId: string) {
      if (await requireEntitlement('charts')) {
        navigation.navigate('ChartDetail', { connectionId, chartId });
      }
    },
    async openChartBuilder() {
      if (await requireEntitlement('charts')) {
        navigation.navigate('ChartBuilder');
      }
    },
    async openWidgets() {
      if (await requireEntitlement('widgets')) {
        navigation.navigate('Widgets');
      }
    },
    openEditDashboard: () => navigation.navigate('EditDashboard'),
  };
}
