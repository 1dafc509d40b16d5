import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { spacing } from '../../theme/tokens';

const TABLE_NAME_WIDTHS = [88, 120, 72, 104, 96];

function SmallCardSkeleton() {
  return (
    <Card style={styles.smallCard}>
      <Skeleton width="70%" />
      <Skeleton width="45%" height={24} />
      <Skeleton height={24} style={styles.plot} />
    </Card>
  );
}

export function DashboardSkeleton() {
  return (
    <SkeletonGroup label="Loading metrics" style={styles.column}>
      <Card style={styles.leadCard}>
        <Skeleton width="42%" />
        <Skeleton width="30%" height={38} />
        <Skeleton height={48} style={styles.plot} />
      </Card>
      {[0, 1].map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          <SmallCardSkeleton />
          <SmallCardSkeleton />
        </View>
      ))}
      <Card>
        <Skeleton width="40%" height={16} />
        {TABLE_NAME_WIDTHS.map(width => (
          <View key={width} style={styles.tableRow}>
            <Skeleton width={width} />
            <Skeleton width={48} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  leadCard: { height: 182, gap: spacing.lg, paddingTop: spacing.xl },
  smallCard: { flex: 1, height: 128, gap: spacing.md },
  plot: { marginTop: 'auto' },
  tableRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', height: 48 },
});
