import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps a rendering error in one screen from closing the app. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <ReactErrorBoundary FallbackComponent={ErrorFallback}>{children}</ReactErrorBoundary>;
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This screen stopped working"
        message="Your projects and saved queries are safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
