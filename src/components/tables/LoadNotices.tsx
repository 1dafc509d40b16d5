import { StyleSheet } from 'react-native';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { describeError } from '../../networking/describeError';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { ConnectionBanner } from '../connections/ConnectionBanner';

interface LoadNoticesProps {
  /** The error of a request whose earlier content is still on screen. */
  refreshError?: Error | null;
  onRetry: () => void;
}

/** The banner below a screen's header: the connection's problem, or else why the content could not be refreshed. */
export function LoadNotices({ refreshError, onRetry }: LoadNoticesProps) {
  const hasConnectionProblem = useConnectionProblem() !== null;
  return (
    <>
      <ConnectionBanner style={styles.banner} />
      {refreshError && !hasConnectionProblem && (
        <Banner
          tone="danger"
          title="Could not refresh"
          message={describeError(refreshError)}
          action={{ label: 'Try again', onPress: onRetry }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
