import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

/** Decorative: always show the status as text too. */
export function StatusDot({ tone }: { tone: Tone }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[tone] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
