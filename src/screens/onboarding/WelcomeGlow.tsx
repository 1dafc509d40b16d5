import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

const GLOW_RADIUS = 380;

/** The green light in the top left corner of Welcome. */
export function WelcomeGlow() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height={GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={0} r={GLOW_RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.fill} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
