import { StyleSheet, View, type ViewProps } from 'react-native';
import { getTextTint, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon, style, ...viewProps }: BadgeProps) {
  const { colors, isDark } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: getTextTint(colors[tone], isDark) }, style]}
      {...viewProps}
    >
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="captionMedium" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
