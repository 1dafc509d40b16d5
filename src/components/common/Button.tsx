import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing, typography } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'filled' | 'outlined' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorRole; background?: ColorRole; border?: ColorRole }
> = {
  filled: { label: 'onFill', background: 'fill', border: 'fill' },
  outlined: { label: 'text', background: 'surface', border: 'border' },
  danger: { label: 'danger', background: 'surface', border: 'border' },
  text: { label: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, background, border } = VARIANT_COLORS[variant];
  const containerColors = {
    backgroundColor: background ? colors[background] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
  };
  const glyph = isLoading ? (
    <Spinner color={labelColor} />
  ) : (
    icon && <Icon name={icon} size={isCompact ? 16 : 20} color={labelColor} />
  );

  return (
    <View style={[disabled && styles.disabled, style]}>
      <PaperButton
        mode="outlined"
        accessibilityLabel={accessibilityLabel}
        disabled={disabled || isLoading}
        onPress={() => onPress()}
        icon={glyph ? () => glyph : undefined}
        textColor={colors[labelColor]}
        maxFontSizeMultiplier={1.5}
        style={[styles.container, containerColors]}
        contentStyle={isCompact ? styles.compactContent : styles.content}
        labelStyle={[
          isCompact ? styles.compactLabel : styles.label,
          glyph && styles.labelAfterGlyph,
          { color: colors[labelColor] },
        ]}
      >
        {label}
      </PaperButton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.pill },
  content: { minHeight: 50 },
  compactContent: { minHeight: MIN_TOUCH_SIZE },
  label: { ...typography.button, flexShrink: 1, marginHorizontal: spacing.lg },
  compactLabel: { ...typography.label, flexShrink: 1, marginHorizontal: spacing.lg },
  // Paper gives the icon a right margin of -16.
  labelAfterGlyph: { marginLeft: 22 },
  disabled: { opacity: DISABLED_OPACITY },
});
