import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Spinner } from '../../components/common/Spinner';
import type { PagePosition } from '../../domain/tables/pagePosition';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

interface PageFooterProps {
  pageIndex: number;
  /** Null when the page has no rows to describe. */
  position: PagePosition | null;
  isLoading: boolean;
  disabled: boolean;
  onChange: (pageIndex: number) => void;
}

export function PageFooter({ pageIndex, position, isLoading, disabled, onChange }: PageFooterProps) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={disabled || pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <View style={styles.position}>
        {isLoading && <Spinner color="secondaryText" />}
        <AppText
          variant="bodyMedium"
          color="secondaryText"
          aria-live="polite"
          numberOfLines={2}
          style={styles.text}
        >
          <AppText variant="bodyMedium">{position ? position.range : `Page ${pageIndex + 1}`}</AppText>
          {position?.total ? ` of ${position.total}` : null}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={disabled || !position?.hasNextPage}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  position: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, textAlign: 'center' },
}));
