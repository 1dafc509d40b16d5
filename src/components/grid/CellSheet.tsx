import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { GridCell, GridColumn } from '../../types/grid';
import { formatPlural } from '../../utils/formatNumber';
import type { SheetAction } from '../common/ActionSheet';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { useCopyText } from '../common/useCopyText';
import { CellValue } from './CellValue';

/** A longer value would push the buttons below it out of view. */
const MAX_SHORT_VALUE_LENGTH = 300;

export interface CellSelection {
  column: GridColumn;
  cell: GridCell;
}

interface CellSheetProps {
  /** Null closes the sheet. */
  selection: CellSelection | null;
  onClose: () => void;
  /** Offered after Copy. Each closes the sheet. */
  actions?: Pick<SheetAction, 'label' | 'icon' | 'disabled' | 'onPress'>[];
}

function CellSheetContent({
  column,
  cell,
  onClose,
  actions = [],
}: CellSelection & Omit<CellSheetProps, 'selection'>) {
  const styles = useStyles();
  const copyText = useCopyText();
  const text = cell.text ?? '';
  const lengthText = formatPlural([...text].length, 'character');

  const copyAction = {
    label: cell.isTruncated ? 'Copy this part' : 'Copy',
    icon: 'content-copy' as const,
    disabled: cell.text === null,
    onPress: () => copyText(text, cell.isTruncated ? `Copied only the first ${lengthText}` : undefined),
  };
  const buttons = (
    <View style={styles.buttons}>
      {[copyAction, ...actions].map(({ onPress, ...action }) => (
        <Button
          key={action.label}
          variant="outlined"
          isCompact
          style={styles.button}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...action}
        />
      ))}
    </View>
  );
  const isLong = cell.isTruncated || text.length > MAX_SHORT_VALUE_LENGTH;

  return (
    <>
      {cell.isTruncated && (
        <Banner
          tone="warning"
          icon="content-cut"
          title={`Showing the first ${lengthText} of a longer value`}
        />
      )}
      {isLong && buttons}
      <View style={styles.value}>
        <CellValue column={column} cell={cell} />
      </View>
      {!isLong && buttons}
    </>
  );
}

export function CellSheet({ selection, onClose, actions }: CellSheetProps) {
  return (
    <Sheet
      isOpen={selection !== null}
      onClose={onClose}
      title={selection?.column.name ?? ''}
      subtitle={selection?.column.typeName}
    >
      {selection && <CellSheetContent {...selection} onClose={onClose} actions={actions} />}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  value: {
    padding: spacing.lg,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
