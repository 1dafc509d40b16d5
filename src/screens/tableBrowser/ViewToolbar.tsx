import { ScrollView, StyleSheet } from 'react-native';
import { FilterChips } from '../../components/filters/FilterChips';
import { withFilters } from '../../domain/tables/tableViews';
import { spacing } from '../../theme/tokens';
import type { Column } from '../../types/catalog';
import type { TableView } from '../../types/tableView';
import { SortChip } from './SortChip';

interface ViewToolbarProps {
  columns: Column[];
  view: TableView;
  disabled: boolean;
  onChange: (view: TableView) => void;
}

export function ViewToolbar({ columns, view, disabled, onChange }: ViewToolbarProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      <SortChip columns={columns} view={view} disabled={disabled} onChange={onChange} />
      <FilterChips
        columns={columns}
        filters={view.filters}
        disabled={disabled}
        onChange={filters => onChange(withFilters(view, filters))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
