import { useState } from 'react';
import { getActiveConnection, listConnections } from '../domain/connections/connections';
import type { Connection } from '../store/records/connections';
import { useRuntimeSelector } from './useRuntime';

export function useConnections(): Connection[] {
  return useRuntimeSelector(listConnections);
}

export function useOptionalActiveConnection(): Connection | null {
  return useRuntimeSelector(getActiveConnection);
}

/** For screens that exist only while a connection does. */
export function useActiveConnection(): Connection {
  const connection = useOptionalActiveConnection();
  // After the last connection is deleted, the screen renders once more before the navigator removes it.
  const [initialConnection] = useState(connection);
  const result = connection ?? initialConnection;
  if (!result) {
    throw new Error('useActiveConnection was called while no connection exists');
  }
  return result;
}
