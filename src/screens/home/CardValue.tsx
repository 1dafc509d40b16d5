import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { formatValue } from '../../domain/charts/formatValue';
import { typography } from '../../theme/tokens';
import type { Chart } from '../../types/chart';

const VALUE_ENTERING = FadeInDown.duration(350).withInitialValues({ translateY: 8 });

interface CardValueProps {
  chart: Chart;
  variant: 'display' | 'value';
  hasCaption?: boolean;
}

/** A card's figure with its unit. A new figure slides in, and the row's height stays the same. */
export function CardValue({ chart, variant, hasCaption = true }: CardValueProps) {
  const { value, unit } = formatValue(chart.value, chart.format);
  const trailingText = [unit, hasCaption && chart.valueCaption].filter(Boolean).join(' ');

  if (chart.value === null && chart.problem) {
    return (
      <AppText variant="heading" numberOfLines={1} style={{ lineHeight: typography[variant].lineHeight }}>
        Unavailable
      </AppText>
    );
  }
  return (
    <View style={styles.container}>
      <Animated.View key={value} entering={VALUE_ENTERING}>
        <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.5}>
          {value}
          {trailingText !== '' && (
            <AppText
              color="secondaryText"
              maxFontSizeMultiplier={1.5}
              style={[styles.unit, { lineHeight: typography[variant].lineHeight }]}
            >
              {` ${trailingText}`}
            </AppText>
          )}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 }, unit: { letterSpacing: 0 } });
