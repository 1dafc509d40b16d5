import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ListGroup } from '../common/ListGroup';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';

/** The skeleton of a card with a name above a value in each row. */
export function FieldsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width="25%" height={10} />
            <Skeleton width={index % 2 === 0 ? '45%' : '70%'} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
