import { useNavigation } from '@react-navigation/native';

import type { QueryChart } from '../../store/records/queryCharts';
import { useToast } from '../common/ToastProvider';

/** Returns a function that confirms a new chart and offers to open it. */
export function useAddedToast(): (chart: QueryChart) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return ({ id: chartId, connectionId }) =>
    showToast('Added to Home', {
      action: { label: 'View', onPress: () => navigation.navigate('ChartDetail', { connectionId, chartId }) },
    });
}
