import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { ListGroup } from './ListGroup';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

const TITLE_WIDTHS: DimensionValue[] = ['55%', '40%', '65%', '48%'];

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A block that stands where content will appear. Put blocks inside a SkeletonGroup. */
export function Skeleton({ width = '100%', height = 12, borderRadius = 6, style }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}

interface SkeletonGroupProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its children and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ label = 'Loading', style, children }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

/** The skeleton of a ListGroup of ListRows. */
export function ListSkeleton({ rowCount = 6, label }: { rowCount?: number; label?: string }) {
  return (
    <SkeletonGroup label={label}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.iconBox} />
            <View style={styles.texts}>
              <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
});
