import { useState } from 'react';
import { createFilter, validateFilterValue } from '../../domain/tables/filters';
import type { Column } from '../../types/catalog';
import type { Filter, FilterOperator } from '../../types/filter';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ColumnPicker } from './ColumnPicker';
import { FilterValueField } from './FilterValueField';
import { OperatorPicker } from './OperatorPicker';

interface FilterFormProps {
  columns: Column[];
  initialFilter?: Filter;
  onSubmit: (filter: Filter) => void;
}

/** Asks for the column first, then for the operator and the value. */
export function FilterForm({ columns, initialFilter, onSubmit }: FilterFormProps) {
  const [column, setColumn] = useState(columns.find(({ name }) => name === initialFilter?.column));
  const [operator, setOperator] = useState<FilterOperator>(initialFilter?.op ?? 'eq');
  const [value, setValue] = useState(initialFilter?.value ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!column) {
    return <ColumnPicker columns={columns} onSelect={setColumn} />;
  }

  const filter = createFilter(column, operator, value);
  const error = validateFilterValue(filter, column);

  function submitFilter() {
    setIsSubmitted(true);
    if (error === null) {
      onSubmit(filter);
    }
  }

  function changeColumn() {
    setColumn(undefined);
    setIsSubmitted(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          aria-label={`Change column, ${column.name}`}
          icon="table-column"
          title={column.name}
          subtitle={column.typeName}
          trailing={
            <AppText variant="label" color="accent">
              Change
            </AppText>
          }
          onPress={changeColumn}
        />
      </ListGroup>
      <OperatorPicker value={operator} onChange={setOperator} />
      {operator !== 'isnull' && (
        <FilterValueField
          column={column}
          operator={operator}
          value={value}
          error={isSubmitted && error !== null ? error : undefined}
          onChange={setValue}
          onSubmit={submitFilter}
        />
      )}
      <Button label="Apply filter" onPress={submitFilter} />
    </>
  );
}
