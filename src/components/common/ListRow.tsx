import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';
import type { ColorRole, Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps, Pick<ViewProps, 'onAccessibilityAction'> {
  title: string;
  titleColor?: ColorRole;
  /** Text, or text elements such as RelativeTime. */
  subtitle?: ReactNode;
  subtitleColor?: ColorRole;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon box. */
  leading?: ReactNode;
  /** Part of the row's touch target, such as a Badge. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's touch target. */
  actions?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  subtitleLineCount = 2,
  icon,
  tone,
  leading,
  trailing,
  actions,
  hasChevron = false,
  isSelected,
  disabled,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps) {
  const isRadio = isSelected !== undefined;
  const contentStyle = [styles.content, actions ? styles.contentBeforeActions : null];
  const content = (
    <>
      {leading ?? (icon && <IconBox icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isRadio && <RadioMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isSelected}
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="check-circle" size={22} color="accent" />
  ) : (
    <Icon name="circle-outline" size={22} color="secondaryText" />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeActions: { paddingRight: 0 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
