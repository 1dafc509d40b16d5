import { useState } from 'react';
import { Chip } from '../../components/common/Chip';
import { Button } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Sheet } from '../../components/common/Sheet';
import { ColumnPicker } from '../../components/filters/ColumnPicker';
import { withSort } from '../../domain/tables/tableViews';
import type { Column } from '../../types/catalog';
import type { SortDirection, TableView } from '../../types/tableView';

const DIRECTION_OPTIONS = [
  { value: 'asc', label: 'Ascending' },
  { value: 'desc', label: 'Descending' },
] as const;

interface SortChipProps {
  columns: Column[];
  view: TableView;
  disabled: boolean;
  onChange: (view: TableView) => void;
}

export function SortChip({ columns, view, disabled, onChange }: SortChipProps) {
  // Null while the sheet is closed.
  const [direction, setDirection] = useState<SortDirection | null>(null);
  const sortColumn = columns.find(column => column.name === view.sortColumn);
  const directionName = view.sortDir === 'asc' ? 'ascending' : 'descending';

  function changeDirection(nextDirection: SortDirection) {
    setDirection(nextDirection);
    if (sortColumn) {
      onChange(withSort(view, sortColumn.name, nextDirection));
    }
  }

  function applySort(columnName: string | null, sortDirection: SortDirection) {
    setDirection(null);
    onChange(withSort(view, columnName, sortDirection));
  }

  return (
    <>
      <Chip
        label={sortColumn?.name ?? 'Sort'}
        aria-label={sortColumn ? `Sort, ${sortColumn.name} ${directionName}` : 'Sort'}
        icon={sortColumn ? `sort-${directionName}` : 'sort'}
        disabled={disabled}
        onPress={() => setDirection(view.sortDir)}
      />
      <Sheet
        isOpen={direction !== null}
        onClose={() => setDirection(null)}
        title="Sort"
        subtitle="NULL always comes last."
      >
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={direction ?? 'asc'}
          onChange={changeDirection}
        />
        <ColumnPicker
          columns={columns}
          selectedName={sortColumn?.name}
          onSelect={column => applySort(column.name, direction ?? 'asc')}
        />
        {sortColumn && (
          <Button label="Clear sort" variant="outlined" onPress={() => applySort(null, 'asc')} />
        )}
      </Sheet>
    </>
  );
}
