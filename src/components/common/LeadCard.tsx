import { StyleSheet } from 'react-native';
import { brandColors, darkColors } from '../../theme/colors';
import { ThemeContext, type Theme } from '../../theme/theme';
import { Card, type CardProps } from './Card';
import { GradientFill } from './GradientFill';

const leadTheme: Theme = {
  isDark: true,
  colors: { ...darkColors, secondaryText: brandColors.leadSecondaryText },
};

/** The one gradient card of a screen. It is dark in both themes, and its children get dark colours. */
export function LeadCard({ children, style, ...cardProps }: CardProps) {
  return (
    <ThemeContext value={leadTheme}>
      <Card style={[styles.card, style]} {...cardProps}>
        <GradientFill colors={[brandColors.leadGradientStart, brandColors.leadGradientEnd]} endX={0.7} />
        {children}
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: brandColors.leadGradientEnd, borderColor: brandColors.leadBorder },
});
