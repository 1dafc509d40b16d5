import { useEffect, useRef, useState } from 'react';
import { runUserSql, type RunOutcome, type RunRequest } from '../domain/queries/runQuery';
import { useRequireEntitlement } from './useEntitlement';
import { useRuntime } from './useRuntime';

interface PendingRun {
  isWrite: boolean;
  startedAt: number;
}

interface QueryRunOptions extends Pick<RunRequest, 'connectionId' | 'confirmWrite'> {
  /** Also called for a write that ends after its screen has closed. */
  onFinish(outcome: RunOutcome): void;
}

/** Runs the user's SQL, one run at a time: a new run abandons the previous one. */
export function useQueryRun({ connectionId, confirmWrite, onFinish }: QueryRunOptions) {
  const runtime = useRuntime();
  const requireEntitlement = useRequireEntitlement();
  const [pendingRun, setPendingRun] = useState<PendingRun | null>(null);
  const [outcome, setOutcome] = useState<RunOutcome | null>(null);
  const latestRunRef = useRef<{ controller: AbortController; isWriteSent: boolean }>(null);

  // Aborting would not stop a write, and would only lose its outcome.
  useEffect(
    () => () => {
      if (!latestRunRef.current?.isWriteSent) {
        latestRunRef.current?.controller.abort();
      }
    },
    [],
  );

  async function runSql(sql: string): Promise<void> {
    if (!(await requireEntitlement('runQuery'))) {
      return;
    }
    const run = { controller: new AbortController(), isWriteSent: false };
    latestRunRef.current?.controller.abort();
    latestRunRef.current = run;
    const nextOutcome = await runUserSql(runtime, {
      connectionId,
      sql,
      signal: run.controller.signal,
      async confirmWrite(confirmation) {
        setPendingRun(null);
        return (await confirmWrite(confirmation)) && !run.controller.signal.aborted;
      },
      onSend(isWrite) {
        run.isWriteSent = isWrite;
        setPendingRun({ isWrite, startedAt: Date.now() });
      },
    });
    if (latestRunRef.current !== run) {
      return;
    }
    setPendingRun(null);
    if (nextOutcome) {
      setOutcome(nextOutcome);
      onFinish(nextOutcome);
    }
  }

  return { pendingRun, outcome, runSql, abandonRun: () => latestRunRef.current?.controller.abort() };
}
