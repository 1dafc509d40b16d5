import { memo, useCallback, useMemo, useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { CellSheet, type CellSelection } from '../../components/grid/CellSheet';
import { DataGrid } from '../../components/grid/DataGrid';
import { isNumericTypeName } from '../../sql/typeNames';
import type { QueryResult } from '../../types/grid';

// Memoised so that typing in the editor does not render the grid.
export const ResultGrid = memo(function QueryResultGrid({ result }: { result: QueryResult }) {
  const [selection, setSelection] = useState<CellSelection | null>(null);
  const columns = useMemo(
    () => result.columns.map(column => ({ ...column, isNumeric: isNumericTypeName(column.typeName) })),
    [result],
  );
  const selectCell = useCallback(
    (rowIndex: number, columnIndex: number) => {
      const column = columns[columnIndex];
      const cell = result.rows[rowIndex]?.[columnIndex];
      setSelection(column && cell ? { column, cell } : null);
    },
    [columns, result],
  );

  return (
    <>
      <DataGrid
        columns={columns}
        rows={result.rows}
        onCellPress={selectCell}
        emptyContent={
          <EmptyState
            icon="table-off"
            tone="secondaryText"
            title="No rows"
            message="The query ran and matched nothing."
          />
        }
      />
      <CellSheet selection={selection} onClose={() => setSelection(null)} />
    </>
  );
});
