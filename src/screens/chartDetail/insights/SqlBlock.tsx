import { View } from 'react-native';

import { SqlText } from '../../../components/sql/SqlText';
import { createThemedStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

export function SqlBlock({ sql, numberOfLines }: { sql: string; numberOfLines?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <SqlText sql={sql} numberOfLines={numberOfLines} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    padding: spacing.md,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radius.field,
    borderWidth: 1,
  },
}));
