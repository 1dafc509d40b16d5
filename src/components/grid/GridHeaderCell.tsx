import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import type { GridColumn } from '../../types/grid';
import type { SortDirection } from '../../types/tableView';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CELL_PADDING, ICON_GAP, ICON_SIZE, isRightAligned, TYPE_FONT_SIZE } from './gridLayout';

interface GridHeaderCellProps {
  column: GridColumn;
  sortDirection: SortDirection | null;
  left: number;
  width: number;
  onPress?: () => void;
}

function getHeaderLabel(column: GridColumn, sortDirection: SortDirection | null): string {
  const parts = [
    column.name,
    column.typeName,
    column.isPrimaryKey && 'primary key',
    column.isForeignKey && 'foreign key',
    sortDirection && `sorted ${sortDirection === 'asc' ? 'ascending' : 'descending'}`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function GridHeaderCell({ column, sortDirection, left, width, onPress }: GridHeaderCellProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={onPress ? 'button' : 'heading'}
      aria-label={getHeaderLabel(column, sortDirection)}
      accessibilityHint={onPress && 'Sorts by this column'}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        isRightAligned(column) && styles.rightAligned,
        pressed && onPress && styles.pressed,
        { left, width },
      ]}
    >
      <View style={styles.nameRow}>
        {column.isPrimaryKey && <Icon name="key" size={ICON_SIZE} color="warning" />}
        {column.isForeignKey && <Icon name="link-variant" size={ICON_SIZE} color="accent" />}
        <AppText
          variant="label"
          color={sortDirection ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {column.name}
        </AppText>
        {sortDirection && (
          <Icon name={sortDirection === 'asc' ? 'arrow-up' : 'arrow-down'} size={ICON_SIZE} color="accent" />
        )}
      </View>
      {column.typeName ? (
        <AppText variant="monoSmall" color="secondaryText" numberOfLines={1} style={styles.typeName}>
          {column.typeName}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
  },
  rightAligned: { alignItems: 'flex-end' },
  pressed: { backgroundColor: colors.border },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP, maxWidth: '100%' },
  name: { flexShrink: 1 },
  typeName: { fontSize: TYPE_FONT_SIZE, maxWidth: '100%' },
}));
