import { EmptyState } from '../../components/common/EmptyState';
import { withFilters } from '../../domain/tables/tableViews';
import type { TablePage, TableView } from '../../types/tableView';

interface EmptyPageProps {
  page: TablePage;
  disabled: boolean;
  onChange: (view: TableView) => void;
}

export function EmptyPage({ page: { relation, view }, disabled, onChange }: EmptyPageProps) {
  if (view.page > 0) {
    return (
      <EmptyState
        icon="page-last"
        title="No more rows"
        message="The rows end before this page."
        action={{ label: 'Go to first page', disabled, onPress: () => onChange({ ...view, page: 0 }) }}
      />
    );
  }
  if (view.filters.length > 0) {
    return (
      <EmptyState
        icon="filter-remove-outline"
        title="No rows match — clear filters"
        action={{ label: 'Clear filters', disabled, onPress: () => onChange(withFilters(view, [])) }}
      />
    );
  }
  return (
    <EmptyState
      icon="table"
      title="No rows yet"
      message={`Rows appear here once ${relation.name} has some.`}
    />
  );
}
