import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { RefreshErrorBanner } from '../connections/RefreshErrorBanner';

interface LoadNoticesProps {
  /** The error of a request whose earlier content is still on screen. */
  refreshError?: Error | null;
  onRetry: () => void;
}

/** The banner below a screen's header: the connection's problem, or else why the content could not be refreshed. */
export function LoadNotices({ refreshError, onRetry }: LoadNoticesProps) {
  return (
    <>
      <ConnectionBanner style={styles.banner} />
      <RefreshErrorBanner error={refreshError} onRetry={onRetry} style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
