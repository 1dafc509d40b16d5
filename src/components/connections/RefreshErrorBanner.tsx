import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { describeError } from '../../networking/describeError';
import { getFailure, hasFailureKind } from '../../networking/errors';
import { Banner } from '../common/Banner';

interface RefreshErrorBannerProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** While the connection works, these errors describe a state that has ended. */
function isOutdated(error: unknown): boolean {
  const failure = getFailure(error);
  const hasWaitEnded = failure?.kind === 'rateLimited' && failure.retryAt <= Date.now();
  return hasWaitEnded || hasFailureKind(error, 'offline', 'unauthorized', 'projectUnavailable');
}

/** Reports a failed request beside content that stays on screen, unless ConnectionBanner already explains it. */
export function RefreshErrorBanner({
  title = 'Could not refresh',
  error,
  onRetry,
  style,
}: RefreshErrorBannerProps) {
  const hasConnectionProblem = useConnectionProblem() !== null;
  if (!error || hasConnectionProblem || isOutdated(error)) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={title}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
      style={style}
    />
  );
}
