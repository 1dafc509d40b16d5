import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { brandColors, darkColors } from '../../theme/colors';
import { ThemeContext, type Theme } from '../../theme/theme';
import { Card, type CardProps } from './Card';

const leadTheme: Theme = {
  isDark: true,
  colors: { ...darkColors, secondaryText: brandColors.leadSecondaryText },
};

/** The one gradient card of a screen. It is dark in both themes, and its children get dark colours. */
export function LeadCard({ children, style, ...cardProps }: CardProps) {
  const gradientId = useId();
  return (
    <ThemeContext value={leadTheme}>
      <Card style={[styles.card, style]} {...cardProps}>
        <View aria-hidden style={styles.gradient}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
                <Stop offset="0" stopColor={brandColors.leadGradientStart} />
                <Stop offset="1" stopColor={brandColors.leadGradientEnd} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {children}
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: brandColors.leadGradientEnd, borderColor: brandColors.leadBorder },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
