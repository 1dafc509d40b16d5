import { StyleSheet, type DimensionValue } from 'react-native';
import { Card } from '../../components/common/Card';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import type { FileKind } from '../../domain/buckets/fileTypes';
import { radius, spacing } from '../../theme/tokens';

const LABEL = 'Loading preview';
const LINE_WIDTHS: DimensionValue[] = ['45%', '85%', '70%', '90%', '55%', '75%', '35%', '65%'];

export function PreviewSkeleton({ fileKind }: { fileKind: FileKind }) {
  if (fileKind === 'csv') {
    return <GridSkeleton label={LABEL} />;
  }
  return (
    <SkeletonGroup label={LABEL} style={styles.group}>
      <Card style={[styles.card, fileKind === 'image' && styles.centered]}>
        {fileKind === 'image' ? (
          <Skeleton height={200} borderRadius={radius.iconBox} />
        ) : (
          LINE_WIDTHS.map((width, index) => <Skeleton key={index} width={width} />)
        )}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  card: { flex: 1, gap: spacing.md },
  centered: { justifyContent: 'center' },
});
