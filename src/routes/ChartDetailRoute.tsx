import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { activateConnection } from '../domain/connections/connections';
import { useActiveConnection, useConnections } from '../hooks/useConnections';
import { useIsFeatureLocked } from '../hooks/useEntitlement';
import { useRuntime } from '../hooks/useRuntime';
import { ChartDetailScreen } from '../screens/chartDetail/ChartDetailScreen';
import type { RootScreenProps } from '../types/routes/root';

/** A widget's link can name a connection other than the active one. This route switches to it first. */
export function ChartDetailRoute(props: RootScreenProps<'ChartDetail'>) {
  const { connectionId } = props.route.params;
  const runtime = useRuntime();
  const isActive = useActiveConnection().id === connectionId;
  const isKnown = useConnections().some(connection => connection.id === connectionId);
  const isLocked = useIsFeatureLocked('switchConnection');
  const isFocused = useIsFocused();
  const needsSwitch = isKnown && !isActive && !isLocked;

  useLayoutEffect(() => {
    if (needsSwitch && isFocused) {
      activateConnection(runtime, connectionId);
    }
  }, [runtime, connectionId, needsSwitch, isFocused]);

  return needsSwitch ? null : <ChartDetailScreen {...props} />;
}
