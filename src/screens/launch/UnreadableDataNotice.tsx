import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../../components/common/Banner';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { formatPlural } from '../../utils/formatNumber';

/** Reports quarantined records above whichever screen is open, until the user acknowledges them. */
export function UnreadableDataNotice() {
  const { quarantine } = useRuntime();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unreportedCount = useStore(quarantine.state, state => state.unreportedCount);

  if (unreportedCount === 0) {
    return null;
  }
  return (
    <View style={[styles.notice, { top: insets.top + spacing.sm }]}>
      <Banner
        title={`${formatPlural(unreportedCount, 'saved item')} could not be opened`}
        message="A copy is kept, and everything else is here. An app update may bring it back."
        action={{ label: 'OK', onPress: quarantine.markReported }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radius.field,
    boxShadow: '0 6px 20px #00000040',
  },
}));
