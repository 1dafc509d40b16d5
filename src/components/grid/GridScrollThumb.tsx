import { useMemo } from 'react';
import { Animated } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const MIN_THUMB_WIDTH = 32;

interface GridScrollThumbProps {
  scrollX: Animated.Value;
  viewportWidth: number;
  /** Greater than `viewportWidth`. */
  totalWidth: number;
}

/** The horizontal scroll indicator. The system's own would lie below the last row, out of sight. */
export function GridScrollThumb({ scrollX, viewportWidth, totalWidth }: GridScrollThumbProps) {
  const styles = useStyles();
  const trackWidth = viewportWidth - 2 * spacing.lg;
  const width = Math.max(MIN_THUMB_WIDTH, (trackWidth * viewportWidth) / totalWidth);
  const translateX = useMemo(
    () =>
      scrollX.interpolate({
        inputRange: [0, totalWidth - viewportWidth],
        outputRange: [0, trackWidth - width],
        extrapolate: 'clamp',
      }),
    [scrollX, totalWidth, viewportWidth, trackWidth, width],
  );
  return <Animated.View style={[styles.thumb, { width, transform: [{ translateX }] }]} />;
}

const useStyles = createThemedStyles(colors => ({
  thumb: {
    position: 'absolute',
    left: spacing.lg,
    bottom: 3,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.secondaryText,
    opacity: 0.4,
    pointerEvents: 'none',
  },
}));
