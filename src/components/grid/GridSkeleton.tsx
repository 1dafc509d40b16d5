import { View, type DimensionValue } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { CELL_PADDING, HEADER_HEIGHT, ROW_HEIGHT } from './gridLayout';
import { listIndexes } from './gridWindow';

/** Enough to fill a tall phone. */
const ROW_INDEXES = listIndexes({ start: 0, end: 18 });
const COLUMN_FLEXES = [2, 4, 3, 3];
const BLOCK_WIDTHS: DimensionValue[] = ['90%', '60%', '75%', '50%', '85%'];

function SkeletonCells({ rowIndex }: { rowIndex: number }) {
  const styles = useStyles();
  return COLUMN_FLEXES.map((flex, columnIndex) => (
    <View key={columnIndex} style={[styles.cell, { flex }]}>
      <Skeleton height={10} width={BLOCK_WIDTHS[(rowIndex * columnIndex) % BLOCK_WIDTHS.length]} />
    </View>
  ));
}

export function GridSkeleton({ label = 'Loading rows' }: { label?: string }) {
  const styles = useStyles();
  return (
    <SkeletonGroup label={label} style={styles.grid}>
      {ROW_INDEXES.map(rowIndex => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.header]}>
          <SkeletonCells rowIndex={rowIndex} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flex: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { height: HEADER_HEIGHT, backgroundColor: colors.raisedSurface },
  cell: { paddingHorizontal: CELL_PADDING },
}));
