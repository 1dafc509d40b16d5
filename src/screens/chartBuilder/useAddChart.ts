import { useNavigation } from '@react-navigation/native';

import { useAddedToast } from '../../components/queryCharts/useAddedToast';
import type { QueryRun } from '../../domain/queryCharts/chartRuns';
import { addQueryWithChart } from '../../domain/queryCharts/saveQueryChart';
import { useActiveConnection } from '../../hooks/useConnections';
import { useRuntime } from '../../hooks/useRuntime';
import type { ChartSettings } from '../../store/records/queryCharts';
import type { RootNavigation } from '../../types/routes/root';

export function useReturnHome(): () => void {
  const navigation = useNavigation<RootNavigation>();
  return () => navigation.popTo('Main', { screen: 'Home' });
}

/** Returns a function that saves a generated query with its chart and shows Home. */
export function useAddChart(): (name: string, settings: ChartSettings, run: QueryRun) => void {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const returnHome = useReturnHome();
  const showAddedToast = useAddedToast();
  return (name, settings, run) => {
    showAddedToast(addQueryWithChart(runtime, connectionId, name, settings, run));
    returnHome();
  };
}
