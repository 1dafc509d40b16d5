import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { StatusDot } from '../../components/common/StatusDot';
import { Touchable } from '../../components/common/Touchable';
import { POLL_INTERVAL_MS } from '../../domain/dashboard/polling';
import type { ConnectionProblem } from '../../hooks/useConnectionProblem';
import { usePreference } from '../../hooks/usePreferences';
import { applyOpacity, type Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatTime';

const PROBLEM_LABELS: Record<ConnectionProblem, string> = {
  offline: 'Offline',
  unreachable: 'Retrying',
  unauthorized: 'Stopped',
  removed: 'Stopped',
  paused: 'Paused',
  starting: 'Waiting',
  rateLimited: 'Waiting',
};

interface LiveToggleProps {
  problem: ConnectionProblem | null;
  pollIntervalMs: number;
}

function describePolling({ problem, pollIntervalMs }: LiveToggleProps): { label: string; tone: Tone } {
  if (problem) {
    return { label: PROBLEM_LABELS[problem], tone: 'warning' };
  }
  return pollIntervalMs > POLL_INTERVAL_MS
    ? { label: `Retry · ${formatDuration(pollIntervalMs)}`, tone: 'warning' }
    : { label: `Live · ${formatDuration(pollIntervalMs)}`, tone: 'accent' };
}

/** The auto-refresh switch of the lead card. Its label says what polling is doing. */
export function LiveToggle(props: LiveToggleProps) {
  const styles = useStyles();
  const [isEnabled, setEnabled] = usePreference('isAutoRefreshEnabled');
  const { label, tone } = isEnabled ? describePolling(props) : { label: 'Live off', tone: null };
  return (
    <Touchable
      role="switch"
      aria-label={`Live updates: ${label}`}
      aria-checked={isEnabled}
      onPress={() => setEnabled(!isEnabled)}
      style={styles.target}
    >
      <View style={styles.pill}>
        {tone ? <StatusDot tone={tone} /> : <View style={styles.emptyDot} />}
        <AppText variant="captionMedium" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.16),
    backgroundColor: applyOpacity(colors.text, 0.08),
  },
  emptyDot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5, borderColor: colors.secondaryText },
}));
