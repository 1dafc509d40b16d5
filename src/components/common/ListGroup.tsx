import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

interface ListGroupItemProps {
  /** The row's index within its group. */
  index: number;
  /** The number of rows in the group. */
  count: number;
  children: ReactNode;
}

/** One row's slice of a card, for virtualised lists where no view can wrap the whole group. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
