import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchDiskReads, fetchRelationSizes } from '../domain/insights/relations';
import { fetchSessions, signalSession, type SessionSignal } from '../domain/insights/sessions';
import { fetchStatementStatistics } from '../domain/insights/statementStatistics';
import type { Session } from '../types/insights';
import { useActiveConnection } from './useConnections';
import { useProjectQuery } from './useProjectQuery';
import { useRuntime } from './useRuntime';

const INSIGHTS_KEY = 'insights';

/** The list is dropped when its screen closes: an old one would show sessions that have long ended. */
export function useSessions() {
  return useProjectQuery({
    queryKey: [INSIGHTS_KEY, 'sessions'],
    fetch: fetchSessions,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useStatementStatistics() {
  return useProjectQuery({ queryKey: [INSIGHTS_KEY, 'statements'], fetch: fetchStatementStatistics });
}

export function useRelationSizes() {
  return useProjectQuery({ queryKey: [INSIGHTS_KEY, 'relationSizes'], fetch: fetchRelationSizes });
}

export function useDiskReads() {
  return useProjectQuery({ queryKey: [INSIGHTS_KEY, 'diskReads'], fetch: fetchDiskReads });
}

/** Returns a function that loads the visible insights again. */
export function useRefreshInsights(): () => Promise<void> {
  const queryClient = useQueryClient();
  const connectionId = useActiveConnection().id;
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [connectionId, INSIGHTS_KEY] }),
    [queryClient, connectionId],
  );
}

export function useSignalSession() {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const refreshInsights = useRefreshInsights();
  return useMutation({
    mutationFn: ({ session, signal }: { session: Session; signal: SessionSignal }) =>
      signalSession(runtime, connectionId, session, signal),
    onSettled: () => {
      void refreshInsights();
    },
  });
}
