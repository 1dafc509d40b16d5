import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Text, or text elements such as RelativeTime. */
  subtitle?: ReactNode;
  /** IconButtons. */
  actions?: ReactNode;
  /** Defaults to going back one screen. */
  onBack?: () => void;
}

/** The row at the top of a screen, for headers that bring their own content. */
export function HeaderRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderRow>
      <IconButton icon="chevron-left" label="Back" onPress={onBack ?? navigation.goBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
});
