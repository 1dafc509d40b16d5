import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

interface ScreenProps {
  children: ReactNode;
  /** Drawn behind the content and the safe areas. */
  background?: ReactNode;
}

/** The root of every screen: keeps its children clear of the system bars and the keyboard. */
export function Screen({ children, background }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {background}
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen, with the screen margin and the gap between cards. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** Holds a screen's main action below its scrolling body and above the keyboard. */
export function ScreenFooter({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles();
  return <View style={[styles.footer, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
