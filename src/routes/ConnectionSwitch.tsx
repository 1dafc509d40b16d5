import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { activateConnection } from '../domain/connections/connections';
import { useActiveConnection, useConnections } from '../hooks/useConnections';
import { useIsFeatureLocked } from '../hooks/useEntitlement';
import { useRuntime } from '../hooks/useRuntime';

/** A widget's link can name a connection other than the active one. This switches to it before `children` render. */
export function ConnectionSwitch({ connectionId, children }: { connectionId?: string; children: ReactNode }) {
  const runtime = useRuntime();
  const activeId = useActiveConnection().id;
  const target = useConnections().find(({ id }) => id === connectionId && id !== activeId);
  const isLocked = useIsFeatureLocked('switchConnection');
  const isFocused = useIsFocused();
  const targetId = isLocked ? undefined : target?.id;

  useLayoutEffect(() => {
    if (targetId !== undefined && isFocused) {
      activateConnection(runtime, targetId);
    }
  }, [runtime, targetId, isFocused]);

  return targetId === undefined ? children : null;
}
