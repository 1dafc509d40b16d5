import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

export function ProgressBar({ percent, ...viewProps }: Omit<ViewProps, 'style'> & { percent: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track} {...viewProps}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
