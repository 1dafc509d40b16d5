import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { formatValue } from '../../domain/charts/formatValue';
import { spacing, typography } from '../../theme/tokens';
import type { Chart } from '../../types/chart';

const SLIDE_IN_ANIMATION = {
  animationName: {
    from: { opacity: 0.2, transform: [{ translateY: 6 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 350,
  animationTimingFunction: 'ease-out',
} as const;

interface CardValueProps {
  chart: Chart;
  variant: 'display' | 'value';
  hasCaption?: boolean;
}

/** Returns whether `text` has differed from its first value at any time. */
function useHasChanged(text: string): boolean {
  const [initialText, setInitialText] = useState<string | null>(text);
  if (initialText !== null && text !== initialText) {
    setInitialText(null);
  }
  return initialText === null;
}

/** A card's figure with its unit. A new figure slides in, and the row's height stays the same. */
export function CardValue({ chart, variant, hasCaption = true }: CardValueProps) {
  const { value, unit } = formatValue(chart.value, chart.format);
  const trailingText = [unit, hasCaption && chart.valueCaption].filter(Boolean).join(' ');
  const isMotionReduced = useReducedMotion();
  const isAnimated = useHasChanged(value) && !isMotionReduced;

  if (chart.value === null && chart.problem) {
    return (
      <AppText variant="heading" numberOfLines={1} style={{ lineHeight: typography[variant].lineHeight }}>
        Unavailable
      </AppText>
    );
  }
  return (
    <Animated.View key={value} style={[styles.row, isAnimated && SLIDE_IN_ANIMATION]}>
      <AppText
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.5}
        maxFontSizeMultiplier={1.5}
        style={styles.value}
      >
        {value}
      </AppText>
      {trailingText !== '' && (
        <AppText color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.unit}>
          {trailingText}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  value: { maxWidth: '100%' },
  unit: { flexShrink: 1 },
});
