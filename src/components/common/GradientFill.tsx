import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  /** Evenly spaced from the top left corner. */
  colors: readonly string[];
  /** Where the gradient ends on the bottom edge, from 0 (left) to 1 (right). */
  endX: number;
}

/** Fills its parent with a diagonal gradient. */
export function GradientFill({ colors, endX }: GradientFillProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      {/* A viewBox follows a resize. iOS keeps a Rect with percentage sizes at the size of its first drawing. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={endX} y2={1}>
            {colors.map((color, index) => (
              <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
