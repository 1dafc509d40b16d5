import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Column } from '../../types/catalog';
import { formatPlural } from '../../utils/formatNumber';
import { searchByName } from '../../utils/search';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';

const MIN_SEARCHABLE_COLUMN_COUNT = 12;
/** A sheet mounts all of its rows, and a table can have 1,600 columns. */
const MAX_LISTED_COLUMN_COUNT = 80;

interface ColumnPickerProps {
  columns: Column[];
  selectedName?: string | null;
  onSelect: (column: Column) => void;
}

/** The columns of a relation, as the content of a sheet. */
export function ColumnPicker({ columns, selectedName, onSelect }: ColumnPickerProps) {
  const [searchText, setSearchText] = useState('');
  const matches = searchByName(columns, searchText);
  const unlistedCount = matches.length - MAX_LISTED_COLUMN_COUNT;

  return (
    <>
      {columns.length >= MIN_SEARCHABLE_COLUMN_COUNT && (
        <SearchField label="Search columns" value={searchText} onChangeText={setSearchText} />
      )}
      <ListGroup>
        {matches.slice(0, MAX_LISTED_COLUMN_COUNT).map(column => (
          <ListRow
            key={column.name}
            aria-label={column.name}
            aria-selected={column.name === selectedName}
            title={column.name}
            titleColor={column.name === selectedName ? 'accent' : 'text'}
            trailing={
              <>
                <AppText variant="monoSmall" color="secondaryText" numberOfLines={1} style={styles.typeName}>
                  {column.typeName}
                </AppText>
                {column.name === selectedName && <Icon name="check" color="accent" />}
              </>
            }
            onPress={() => onSelect(column)}
          />
        ))}
      </ListGroup>
      {matches.length === 0 && <AppText color="secondaryText">No columns match.</AppText>}
      {unlistedCount > 0 && (
        <AppText color="secondaryText">Search to find {formatPlural(unlistedCount, 'more column')}.</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ typeName: { maxWidth: '45%' } });
