import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { GradientFill } from '../common/GradientFill';

const GRADIENT_COLORS = ['#1E5F4B', '#22506A', '#26336B'];

/** Suggests a home screen behind a widget. */
export function WidgetBackdrop({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  return (
    <View style={[styles.backdrop, style]}>
      <GradientFill colors={GRADIENT_COLORS} endX={1} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: radius.card, overflow: 'hidden' },
  content: { alignItems: 'center', paddingHorizontal: 10, paddingVertical: spacing.xl },
});
