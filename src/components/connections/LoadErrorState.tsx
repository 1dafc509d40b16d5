import { useConnectionProblem, type ConnectionProblem } from '../../hooks/useConnectionProblem';
import { describeError } from '../../networking/describeError';
import { hasFailureKind } from '../../networking/errors';
import { EmptyState } from '../common/EmptyState';

/** ConnectionBanner names the problem and offers the remedy, so these say only what happens next. */
const WAITING_MESSAGES: Partial<Record<ConnectionProblem, string>> = {
  offline: 'This loads when you are back online.',
  unauthorized: 'This loads when the token is updated.',
  paused: 'This loads when the project resumes.',
  starting: 'This loads when the project is ready.',
  removed: 'There is no project to load this from.',
  rateLimited: 'This loads when the wait is over.',
};

interface LoadErrorStateProps {
  /** What failed to load, such as "tables". */
  subject: string;
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that failed to load, on a screen that also shows ConnectionBanner. */
export function LoadErrorState({ subject, error, onRetry }: LoadErrorStateProps) {
  const problem = useConnectionProblem();
  const waitingMessage = problem && WAITING_MESSAGES[problem];
  const title = `Could not load ${subject}`;

  if (waitingMessage) {
    return (
      <EmptyState icon="cloud-off-outline" tone="secondaryText" title={title} message={waitingMessage} />
    );
  }
  return (
    <EmptyState
      icon={hasFailureKind(error, 'forbidden') ? 'lock-outline' : 'alert-circle-outline'}
      tone="danger"
      title={title}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
