import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/tokens';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
