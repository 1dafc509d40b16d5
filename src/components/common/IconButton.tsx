import { IconButton as PaperIconButton } from 'react-native-paper';
import type { ColorRole } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'raised' | 'plain';
  color?: ColorRole;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  isLoading = false,
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PaperIconButton
      accessibilityLabel={label}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      hitSlop={0}
      icon={() => (isLoading ? <Spinner color="secondaryText" /> : <Icon name={icon} color={color} />)}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radius.pill },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  raised: { backgroundColor: colors.raisedSurface },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: DISABLED_OPACITY },
}));
