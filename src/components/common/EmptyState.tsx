import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  style?: StyleProp<ViewStyle>;
}

/** Fills the space of missing content: says what happened and what to do next. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction, style }: EmptyStateProps) {
  return (
    <View style={[styles.container, style]}>
      <IconBox icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: 6, width: '100%', maxWidth: 320 },
  centered: { textAlign: 'center' },
  actions: { gap: spacing.xs, minWidth: 180, maxWidth: '100%', marginTop: spacing.xs },
});
