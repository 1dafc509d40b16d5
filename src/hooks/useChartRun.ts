import { useEffect, useState } from 'react';

import { describeQueryError } from '../domain/queries/queryError';
import { runChartQuery, type QueryRun } from '../domain/queryCharts/chartRuns';
import { useConnectionProblem, type ConnectionProblem } from './useConnectionProblem';
import { useActiveConnection } from './useConnections';
import { useIsFeatureLocked } from './useEntitlement';
import { useRuntime } from './useRuntime';

/** Lets a quick series of taps settle into one request. */
const RUN_DELAY_MS = 250;
const LOCKED_MESSAGE = 'Running a chart’s query needs Rowlight Pro.';
const WAITING_MESSAGES: Record<Exclude<ConnectionProblem, 'unreachable'>, string> = {
  offline: 'The query runs when you are back online.',
  unauthorized: 'The query runs when the token is updated.',
  paused: 'The query runs when the project resumes.',
  starting: 'The query runs when the project is ready.',
  removed: 'There is no project to run the query on.',
  rateLimited: 'The query runs when Supabase accepts requests again.',
};

export type ChartRunState =
  | { status: 'running' }
  | { status: 'succeeded'; run: QueryRun }
  | { status: 'failed'; message: string; retry: () => void }
  /** The query is sent without further action once the obstacle is gone. */
  | { status: 'waiting'; message: string };

/** Runs the read `sql` on the active connection, again whenever it changes. A result of earlier SQL is dropped. */
export function useChartRun(sql: string): ChartRunState {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const problem = useConnectionProblem();
  const isLocked = useIsFeatureLocked('charts');
  const [outcome, setOutcome] = useState<{ sql: string; state: ChartRunState } | null>(null);

  // Only a request can show that an unreachable project is back.
  const problemMessage = problem && problem !== 'unreachable' ? WAITING_MESSAGES[problem] : null;
  const waitingMessage = isLocked ? LOCKED_MESSAGE : problemMessage;
  const state = outcome?.sql === sql ? outcome.state : null;
  const shouldRun = state === null && waitingMessage === null;
  if (state?.status === 'failed' && waitingMessage !== null) {
    setOutcome(null);
  }

  useEffect(() => {
    if (!shouldRun) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const nextState = await runChartQuery(runtime, connectionId, sql, controller.signal).then(
        (run): ChartRunState => ({ status: 'succeeded', run }),
        (error): ChartRunState => ({
          status: 'failed',
          message: describeQueryError(error).message,
          retry: () => setOutcome(null),
        }),
      );
      if (!controller.signal.aborted) {
        setOutcome({ sql, state: nextState });
      }
    }, RUN_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [runtime, connectionId, sql, shouldRun]);

  return (
    state ??
    (waitingMessage === null ? { status: 'running' } : { status: 'waiting', message: waitingMessage })
  );
}
