import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Chip } from '../../components/common/Chip';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { getCellDisplay, getSpokenValue } from '../../components/grid/cellText';
import { JsonText } from '../../components/json/JsonText';
import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import { fontFamily, spacing } from '../../theme/tokens';
import type { GridCell, GridColumn } from '../../types/grid';
import type { RecordReference } from '../../types/tableView';

const MAX_PREVIEW_LENGTH = 400;

interface FieldValueProps {
  cell: GridCell;
  isJson: boolean;
  isLink: boolean;
}

function FieldValue({ cell, isJson, isLink }: FieldValueProps) {
  const display = getCellDisplay(cell);
  if (cell.text === null || display.isPlaceholder) {
    return (
      <AppText variant="mono" color="secondaryText" style={styles.placeholder}>
        {display.text}
      </AppText>
    );
  }
  const preview = cell.text.slice(0, MAX_PREVIEW_LENGTH);
  const isShortened = cell.isTruncated || cell.text.length > MAX_PREVIEW_LENGTH;
  return (
    <>
      {isJson ? (
        <JsonText text={preview} />
      ) : (
        <AppText variant="mono" color={isLink ? 'accent' : 'text'} style={isLink && styles.link}>
          {isShortened ? `${preview}…` : preview}
        </AppText>
      )}
      {isShortened && (
        <AppText variant="label" color="accent">
          Show more
        </AppText>
      )}
    </>
  );
}

interface RecordFieldProps {
  column: GridColumn;
  cell: GridCell;
  isJson: boolean;
  /** A tap follows the first; the others are offered as chips. */
  links: RecordReference[];
  onShowValue: () => void;
}

export function RecordField({ column, cell, isJson, links, onShowValue }: RecordFieldProps) {
  const pushScreen = usePushTablesScreen();
  const [link, ...otherLinks] = links;
  return (
    <>
      <Touchable
        role={link ? 'link' : 'button'}
        aria-label={`${column.name}: ${getSpokenValue(cell)}`}
        accessibilityHint={
          link ? `Opens the record in ${link.relationName.name}` : 'Shows the value, with Copy and Share'
        }
        accessibilityActions={[{ name: 'longpress', label: 'Copy or share' }]}
        onAccessibilityAction={onShowValue}
        onPress={link ? () => pushScreen('RecordDetail', link) : onShowValue}
        onLongPress={onShowValue}
        style={styles.field}
      >
        <View style={styles.captions}>
          <AppText variant="captionMedium" color="secondaryText" style={styles.name}>
            {column.name}
          </AppText>
          {link && <Icon name="arrow-right" size={12} color="secondaryText" />}
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.type}>
            {link ? link.relationName.name : column.typeName}
          </AppText>
        </View>
        <FieldValue cell={cell} isJson={isJson} isLink={link !== undefined} />
      </Touchable>
      {otherLinks.length > 0 && (
        <View style={styles.otherLinks}>
          {otherLinks.map((otherLink, index) => (
            <Chip
              key={index}
              icon="arrow-right"
              label={otherLink.relationName.name}
              onPress={() => pushScreen('RecordDetail', otherLink)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  captions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  type: { maxWidth: '50%' },
  placeholder: { fontFamily: fontFamily.monoItalic },
  link: { textDecorationLine: 'underline' },
  otherLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
