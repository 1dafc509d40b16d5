import { useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getTint, type Tone } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SwipeAction {
  /** Also the name of the accessibility action. */
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

type RowAccessibilityProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeableRowProps {
  actions: readonly SwipeAction[];
  /** Spread the argument on the ListRow, so that screen readers reach the actions without a swipe. */
  children: (accessibilityProps: RowAccessibilityProps) => ReactNode;
}

export function SwipeableRow({ actions, children }: SwipeableRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function renderActions() {
    return (
      <View aria-hidden={!isRevealed} style={styles.actions}>
        {actions.map(action => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
            style={[styles.action, { backgroundColor: getTint(colors[action.tone]) }]}
          >
            <Icon name={action.icon} color={action.tone} />
            <AppText variant="micro" color={action.tone} numberOfLines={1}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableWillClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.row}
    >
      {children({
        accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: event => {
          actions.find(action => action.label === event.nativeEvent.actionName)?.onPress();
        },
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: { minWidth: 72, alignItems: 'center', justifyContent: 'center', gap: 2, padding: spacing.sm },
}));
