import { StyleSheet, View } from 'react-native';
import { straightenTypedPunctuation } from '../../domain/queries/smartPunctuation';
import { isNumericColumn, listValueOptions } from '../../domain/tables/filters';
import { spacing } from '../../theme/tokens';
import type { Column } from '../../types/catalog';
import type { FilterOperator } from '../../types/filter';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { TextField } from '../common/TextField';

const TIMESTAMP_HINT = 'A date such as 2026-03-01 stands for that whole day. Add a time to be exact.';

const CATEGORY_HINTS: Partial<Record<Column['category'], string>> = {
  date: 'Such as 2026-03-01.',
  timestamp: TIMESTAMP_HINT,
  timestamptz: TIMESTAMP_HINT,
};

function getHint(column: Column, operator: FilterOperator): string | undefined {
  if (operator === 'like') {
    return 'Finds this text anywhere in the value, in upper or lower case.';
  }
  if (operator === 'neq' && column.isNullable) {
    return 'Rows where the value is NULL are left out too.';
  }
  return CATEGORY_HINTS[column.category];
}

interface FilterValueFieldProps {
  column: Column;
  operator: FilterOperator;
  value: string;
  error?: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function FilterValueField({
  column,
  operator,
  value,
  error,
  onChange,
  onSubmit,
}: FilterValueFieldProps) {
  const options = listValueOptions(column, operator);
  if (!options) {
    return (
      <TextField
        label="Value"
        value={value}
        error={error}
        hint={getHint(column, operator)}
        isMonospace
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        // The decimal pad has no minus sign on iOS.
        keyboardType={isNumericColumn(column) ? 'numbers-and-punctuation' : 'default'}
        returnKeyType="done"
        // iOS would turn a typed O'Brien into O’Brien, which matches no stored value.
        onChangeText={text => onChange(straightenTypedPunctuation(value, text)?.sql ?? text)}
        onSubmitEditing={onSubmit}
      />
    );
  }

  return (
    <View>
      <AppText variant="label" color="secondaryText">
        Value
      </AppText>
      <View role="radiogroup" aria-label="Value" style={styles.options}>
        {options.map(option => (
          <Chip key={option} label={option} isSelected={option === value} onPress={() => onChange(option)} />
        ))}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
