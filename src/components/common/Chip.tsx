import { View, type AccessibilityProps } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipVariant = 'outlined' | 'accent' | 'danger' | 'filled';

const LABEL_COLORS: Record<ChipVariant, ColorRole> = {
  outlined: 'text',
  accent: 'accent',
  danger: 'danger',
  filled: 'onFill',
};

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  variant?: ChipVariant;
  icon?: IconName;
  /** Makes the chip a radio button, filled while selected. */
  isSelected?: boolean;
  /** Adds a button labelled "Remove <label>". */
  onRemove?: () => void;
  disabled?: boolean;
}

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  isSelected,
  variant = isSelected ? 'filled' : 'outlined',
  icon,
  onRemove,
  disabled,
  ...accessibilityProps
}: ChipProps) {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <View style={styles.chip}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.target}
        {...accessibilityProps}
      >
        <View style={[styles.pill, styles[variant], onRemove && styles.removablePill]}>
          {icon && <Icon name={icon} size={15} color={labelColor} />}
          <AppText variant="label" color={labelColor} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        </View>
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.removeTarget}>
          <Icon name="close" size={15} color={labelColor} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: { maxWidth: 280 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  removablePill: { paddingRight: spacing.xxl + spacing.xs },
  outlined: { borderColor: colors.border },
  danger: { borderColor: colors.border },
  accent: { borderColor: colors.accent },
  filled: { borderColor: colors.fill, backgroundColor: colors.fill },
  label: { flexShrink: 1 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
