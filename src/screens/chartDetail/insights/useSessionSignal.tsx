import { useConfirm } from '../../../components/common/ConfirmProvider';
import { useToast } from '../../../components/common/ToastProvider';
import {
  describeSignalError,
  type SessionSignal,
  type SignalOutcome,
} from '../../../domain/insights/sessions';
import { useSignalSession } from '../../../hooks/useInsights';
import type { Session } from '../../../types/insights';
import { SqlBlock } from './SqlBlock';

const DIALOG_SQL_LINE_COUNT = 5;

const SIGNAL_TEXTS = {
  cancel: {
    title: 'Cancel this query?',
    effect: 'gets an error and its changes are not saved. It stays connected.',
    confirmLabel: 'Cancel query',
    cancelLabel: 'Keep running',
    success: 'Query cancelled',
    failure: 'Could not cancel the query',
  },
  terminate: {
    title: 'End this session?',
    effect: 'is disconnected and its open transaction is rolled back.',
    confirmLabel: 'End session',
    cancelLabel: 'Keep session',
    success: 'Session ended',
    failure: 'Could not end the session',
  },
} satisfies Record<SessionSignal, object>;

const NO_SIGNAL_MESSAGES: Record<Exclude<SignalOutcome, 'signalled'>, string> = {
  queryFinished: 'That query had already finished. Nothing was cancelled.',
  sessionGone: 'That session had already ended.',
};

/** Asks for confirmation, signals the session and reports the outcome. */
export function useSessionSignal() {
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate, isPending, error, variables, reset } = useSignalSession();

  async function requestSignal(session: Session, signal: SessionSignal) {
    const { title, effect, confirmLabel, cancelLabel, success, failure } = SIGNAL_TEXTS[signal];
    const isConfirmed = await confirm({
      title,
      message: `“${session.name}” (process ${session.pid}) ${effect}`,
      detail: <SqlBlock sql={session.query} numberOfLines={DIALOG_SQL_LINE_COUNT} />,
      confirmLabel,
      cancelLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(
        { session, signal },
        {
          onSuccess: outcome => showToast(outcome === 'signalled' ? success : NO_SIGNAL_MESSAGES[outcome]),
          // The banner with the reason may be scrolled out of view.
          onError: () => showToast(failure, { isError: true }),
        },
      );
    }
  }

  const failureNotice =
    error && variables
      ? { title: SIGNAL_TEXTS[variables.signal].failure, message: describeSignalError(error) }
      : null;
  return { requestSignal, isPending, failureNotice, dismissFailure: reset };
}
