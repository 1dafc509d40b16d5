import { memo } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { fontFamily } from '../../theme/tokens';
import type { GridCell, GridColumn } from '../../types/grid';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getCellDisplay, getCellLabel } from './cellText';
import { CELL_PADDING, ICON_GAP, ICON_SIZE, isRightAligned } from './gridLayout';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

export interface CellHandlers {
  onCellPress?: (rowIndex: number, columnIndex: number) => void;
  onCellLongPress?: (rowIndex: number, columnIndex: number) => void;
}

interface GridCellViewProps extends CellHandlers {
  cell: GridCell;
  column: GridColumn;
  rowIndex: number;
  columnIndex: number;
  left: number;
  width: number;
  isLink: boolean;
}

function GridCellViewContent({
  cell,
  column,
  rowIndex,
  columnIndex,
  left,
  width,
  isLink,
  onCellPress,
  onCellLongPress,
}: GridCellViewProps) {
  const styles = useStyles();
  const { text, isPlaceholder } = getCellDisplay(cell);
  const handleLongPress = onCellLongPress && (() => onCellLongPress(rowIndex, columnIndex));
  return (
    <Pressable
      role={isLink ? 'link' : 'button'}
      aria-label={getCellLabel(cell, column, rowIndex)}
      accessibilityActions={handleLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={handleLongPress}
      onPress={() => onCellPress?.(rowIndex, columnIndex)}
      onLongPress={handleLongPress}
      style={({ pressed }) => [
        styles.cell,
        isRightAligned(column) && styles.rightAligned,
        pressed && styles.pressed,
        { left, width },
      ]}
    >
      <AppText
        variant="mono"
        numberOfLines={1}
        style={[styles.text, isPlaceholder && styles.placeholder, isLink && styles.link]}
      >
        {text}
      </AppText>
      {cell.isTruncated && <Icon name="content-cut" size={ICON_SIZE} color="warning" />}
    </Pressable>
  );
}

export const GridCellView = memo(GridCellViewContent);

const useStyles = createThemedStyles(colors => ({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ICON_GAP,
    paddingHorizontal: CELL_PADDING,
  },
  rightAligned: { justifyContent: 'flex-end' },
  pressed: { backgroundColor: colors.raisedSurface },
  text: { flexShrink: 1 },
  placeholder: { fontFamily: fontFamily.monoItalic, color: colors.secondaryText },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
