import { useState } from 'react';
import { addFilter, formatFilter } from '../../domain/tables/filters';
import type { Column } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { FilterForm } from './FilterForm';

interface FilterChipsProps {
  columns: Column[];
  filters: Filter[];
  onChange: (filters: Filter[]) => void;
  disabled?: boolean;
}

/** A removable chip per filter and one that adds a filter. The parent lays the chips out in a row. */
export function FilterChips({ columns, filters, onChange, disabled = false }: FilterChipsProps) {
  const [editor, setEditor] = useState<{ index: number } | null>(null);
  const editedFilter = editor ? filters[editor.index] : undefined;

  function applyFilter(filter: Filter) {
    setEditor(null);
    onChange(
      editedFilter
        ? filters.map(other => (other === editedFilter ? filter : other))
        : addFilter(filters, filter),
    );
  }

  return (
    <>
      {filters.map((filter, index) => (
        <Chip
          key={index}
          label={formatFilter(filter)}
          variant="accent"
          disabled={disabled}
          onPress={() => setEditor({ index })}
          onRemove={disabled ? undefined : () => onChange(filters.filter(other => other !== filter))}
        />
      ))}
      <Chip
        label="Filter"
        aria-label="Add filter"
        icon="plus"
        disabled={disabled}
        onPress={() => setEditor({ index: filters.length })}
      />
      <Sheet
        isOpen={editor !== null}
        onClose={() => setEditor(null)}
        title={editedFilter ? 'Edit filter' : 'Add filter'}
        subtitle="Rows must match every filter."
      >
        <FilterForm columns={columns} initialFilter={editedFilter} onSubmit={applyFilter} />
      </Sheet>
    </>
  );
}
