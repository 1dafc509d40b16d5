import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radius, spacing } from '../../theme/tokens';

const GRADIENT_COLORS = ['#1E5F4B', '#22506A', '#26336B'];

/** Suggests a home screen behind a widget. */
export function WidgetBackdrop({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  const gradientId = useId();
  return (
    <View style={[styles.backdrop, style]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {GRADIENT_COLORS.map((color, index) => (
              <Stop key={color} offset={index / (GRADIENT_COLORS.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: radius.card, overflow: 'hidden' },
  content: { alignItems: 'center', paddingHorizontal: 10, paddingVertical: spacing.xl },
});
