import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { getTint } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TAB_ICONS: Record<string, IconName> = {
  Home: 'view-dashboard',
  Tables: 'table',
  Queries: 'code-braces',
  Storage: 'folder',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;
        const color = isFocused ? 'accent' : 'secondaryText';

        function selectTab() {
          // A nested stack pops to its first screen on this event.
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
              <Icon name={TAB_ICONS[route.name] ?? 'circle'} size={22} color={color} />
            </View>
            <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  focusedIndicator: { backgroundColor: getTint(colors.accent) },
}));
