import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChartRunState } from '../../hooks/useChartRun';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';

export const PLOT_HEIGHT = 104;

/** Every state of the preview has this height, so the controls below it do not move. */
const FRAME_HEIGHT = 216;
const SKELETON_BAR_HEIGHTS = [44, 56, 50, 68, 62, 42, 74, 82, 70, 90, 66, 100];

interface PreviewFrameProps {
  /** The colour behind the frame, which the frame contrasts with. */
  parentColor: 'background' | 'surface';
  children: ReactNode;
}

export function PreviewFrame({ parentColor, children }: PreviewFrameProps) {
  const styles = useStyles();
  return <Card style={[styles.frame, parentColor === 'surface' && styles.inset]}>{children}</Card>;
}

interface PreviewMessageProps {
  message: string;
  isError?: boolean;
  onRetry?: () => void;
}

export function PreviewMessage({ message, isError = false, onRetry }: PreviewMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <IconBox
        icon={isError ? 'alert-circle-outline' : 'chart-box-outline'}
        tone={isError ? 'danger' : 'secondaryText'}
      />
      <AppText role={isError ? 'alert' : undefined} color="secondaryText" style={styles.messageText}>
        {message}
      </AppText>
      {onRetry && <Button label="Try again" variant="outlined" isCompact onPress={onRetry} />}
    </View>
  );
}

/** Stands in for the preview until the query has a result. */
export function PendingPreview({ state }: { state: Exclude<ChartRunState, { status: 'succeeded' }> }) {
  const styles = useStyles();
  if (state.status === 'failed') {
    return <PreviewMessage message={state.message} isError onRetry={state.retry} />;
  }
  if (state.status === 'waiting') {
    return <PreviewMessage message={state.message} />;
  }
  return (
    <SkeletonGroup label="Loading preview" style={styles.skeleton}>
      <Skeleton width="40%" />
      <Skeleton width="22%" height={24} />
      <View style={styles.skeletonBars}>
        {SKELETON_BAR_HEIGHTS.map((height, index) => (
          <Skeleton key={index} width="6.5%" height={height} borderRadius={4} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { minHeight: FRAME_HEIGHT },
  inset: { backgroundColor: colors.background },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  messageText: { textAlign: 'center' },
  skeleton: { flexGrow: 1, gap: spacing.sm },
  skeletonBars: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
}));
