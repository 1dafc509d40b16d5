import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/common/ToastProvider';
import { recordLastRun } from '../../domain/queries/savedQueries';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useQueryForm } from '../../hooks/useQueryForm';
import { useQueryRun } from '../../hooks/useQueryRun';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootStackParams } from '../../types/routes/root';
import { useConfirmWrite } from './useConfirmWrite';

export type QueryEditor = ReturnType<typeof useQueryEditor>;

export function useQueryEditor(params: RootStackParams['QueryEditor']) {
  const runtime = useRuntime();
  const showToast = useToast();
  const confirmWrite = useConfirmWrite();
  const isConnectionReady = useCanRunQueries();
  const form = useQueryForm(params?.queryId);
  const { pendingRun, outcome, runSql, abandonRun } = useQueryRun({
    connectionId: form.connectionId,
    confirmWrite,
    onFinish(finishedOutcome) {
      const queryId = form.getQueryId();
      if (queryId !== undefined) {
        recordLastRun(runtime, queryId, finishedOutcome);
      }
    },
  });

  // Run in the list means the saved SQL, even when the editor opens with a draft.
  const runOnOpen = useEffectEvent(() => params?.shouldRun && form.savedQuery && runSql(form.savedQuery.sql));
  useEffect(() => {
    void runOnOpen();
  }, []);

  async function runQuery(): Promise<void> {
    if (await form.validateSql()) {
      await runSql(form.values.sql);
    }
  }

  /** Resolves with the id of the saved query, or with null when it was not saved. */
  async function saveQuery(): Promise<string | null> {
    try {
      const queryId = await form.saveQuery();
      if (queryId !== null && outcome) {
        recordLastRun(runtime, queryId, outcome);
      }
      return queryId;
    } catch {
      showToast('The query could not be saved. Try again.', { isError: true });
      return null;
    }
  }

  // A second run would abandon a write without saying that its outcome is unknown.
  const canRun = isConnectionReady && !pendingRun?.isWrite;
  return { form, pendingRun, outcome, canRun, runQuery, abandonRun, saveQuery };
}
