import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTextTint, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice or error. */
export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  style,
}: BannerProps) {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: getTextTint(colors[tone], isDark) }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 11 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
