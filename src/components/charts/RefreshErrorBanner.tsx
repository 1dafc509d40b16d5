import { Banner } from '../common/Banner';
import { describeError } from '../../networking/describeError';
import { hasFailureKind } from '../../networking/errors';

interface RefreshErrorBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Reports a failed refresh above the cached cards. ConnectionBanner reports the connection's own problems. */
export function RefreshErrorBanner({ error, onRetry }: RefreshErrorBannerProps) {
  if (
    error === null ||
    hasFailureKind(error, 'offline', 'unauthorized', 'projectUnavailable', 'rateLimited')
  ) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title="Could not refresh"
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
