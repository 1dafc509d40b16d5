import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SqlText } from '../../../components/sql/SqlText';
import { createThemedStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

/** Highlighting makes one text element per token, and a generated statement can have tens of thousands. */
const MAX_HIGHLIGHTED_LENGTH = 5000;

export function SqlBlock({ sql, numberOfLines }: { sql: string; numberOfLines?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {sql.length <= MAX_HIGHLIGHTED_LENGTH ? (
        <SqlText sql={sql} numberOfLines={numberOfLines} />
      ) : (
        <AppText variant="mono" numberOfLines={numberOfLines}>
          {sql}
        </AppText>
      )}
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
