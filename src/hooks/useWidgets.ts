import { useQuery } from '@tanstack/react-query';
import { getWidgetSnapshot, listWidgets } from '../domain/widgets/widgets';
import type { WidgetConfig } from '../store/records/widgets';
import type { WidgetSnapshot } from '../types/widgetDocument';
import { useCharts } from './useCharts';
import { useIsFeatureLocked } from './useEntitlement';
import { useIsForeground } from './useIsForeground';
import { useRuntime, useRuntimeSelector } from './useRuntime';

export interface WidgetEntry {
  config: WidgetConfig;
  snapshot: WidgetSnapshot;
}

/** Returns the widgets of a connection, each with the snapshot that the home screen shows. */
export function useWidgets(connectionId: string): WidgetEntry[] {
  const runtime = useRuntime();
  const configs = useRuntimeSelector(() => listWidgets(runtime, connectionId));
  // A snapshot also depends on these, so the component must render again when they change.
  useCharts(connectionId);
  useIsFeatureLocked('widgets');
  return configs.map(config => ({ config, snapshot: getWidgetSnapshot(runtime, config) }));
}

export function useIsPinSupported(): boolean | undefined {
  const { widgetStore } = useRuntime().services;
  return useQuery({ queryKey: ['widgetPinSupport'], queryFn: () => widgetStore.isPinSupported() }).data;
}

/** Read again on each return to the app, since the user changes it in the system's settings. */
export function useIsBackgroundRefreshOff(): boolean {
  const { backgroundScheduler } = useRuntime().services;
  const { data: isAvailable } = useQuery({
    queryKey: ['backgroundRefreshAvailability'],
    queryFn: () => backgroundScheduler.isAvailable(),
    enabled: useIsForeground(),
    staleTime: 0,
  });
  return isAvailable === false;
}
