import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Runtime } from '../domain/runtime';
import { useActiveConnection } from './useConnections';
import { useRuntime } from './useRuntime';

interface ProjectQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn'> {
  fetch(runtime: Runtime, connectionId: string, signal: AbortSignal): Promise<Data>;
}

/** `useQuery` for the active connection, whose id is put in front of `queryKey`. */
export function useProjectQuery<Data>({
  queryKey,
  fetch,
  ...options
}: ProjectQueryOptions<Data>): UseQueryResult<Data> {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  return useQuery<Data>({
    ...options,
    queryKey: [connectionId, ...queryKey],
    queryFn: ({ signal }) => fetch(runtime, connectionId, signal),
  });
}
