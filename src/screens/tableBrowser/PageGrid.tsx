import { useMemo, useState } from 'react';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { CellSheet } from '../../components/grid/CellSheet';
import { DataGrid } from '../../components/grid/DataGrid';
import { createGridColumns } from '../../components/tables/gridColumns';
import { addFilter } from '../../domain/tables/filters';
import { createGridRowReference, listOutgoingLinks } from '../../domain/tables/links';
import { cycleSort, withFilters } from '../../domain/tables/tableViews';
import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import type { Filter } from '../../types/filter';
import type { GridCell, GridColumn } from '../../types/grid';
import type { RecordReference, TablePage, TableView } from '../../types/tableView';
import { EmptyPage } from './EmptyPage';

interface PageGridProps {
  page: TablePage;
  /** Differs from `page.view` while the next rows load. */
  view: TableView;
  disabled: boolean;
  onChange: (view: TableView) => void;
  onRefresh: () => Promise<void>;
}

interface CellTarget {
  column: GridColumn;
  cell: GridCell;
  record: RecordReference;
}

export function PageGrid({ page, view, disabled, onChange, onRefresh }: PageGridProps) {
  const { relation, rows } = page;
  const pushScreen = usePushTablesScreen();
  const [selection, setSelection] = useState<CellTarget | null>(null);
  const columns = useMemo(() => createGridColumns(relation), [relation]);
  const links = useMemo(
    () =>
      rows.map(cells =>
        columns.map(column =>
          column.isForeignKey ? listOutgoingLinks(relation, cells, column.name)[0] : undefined,
        ),
      ),
    [relation, rows, columns],
  );
  const sortColumnIndex = columns.findIndex(column => column.name === view.sortColumn);

  function findCellTarget(rowIndex: number, columnIndex: number): CellTarget | null {
    const cells = rows[rowIndex];
    const cell = cells?.[columnIndex];
    const column = columns[columnIndex];
    return cell && column
      ? { column, cell, record: createGridRowReference(relation, page.view, rowIndex, cells) }
      : null;
  }

  function openCell(rowIndex: number, columnIndex: number) {
    const record = links[rowIndex]?.[columnIndex] ?? findCellTarget(rowIndex, columnIndex)?.record;
    if (record) {
      pushScreen('RecordDetail', record);
    }
  }

  function sortByColumn(columnIndex: number) {
    const column = columns[columnIndex];
    if (column && !disabled) {
      onChange(cycleSort(view, column.name));
    }
  }

  function listCellActions({ column, cell, record }: CellTarget) {
    const filter: Filter =
      cell.text === null
        ? { column: column.name, op: 'isnull' }
        : { column: column.name, op: 'eq', value: cell.text };
    return [
      {
        label: 'Filter by this value',
        icon: 'filter-outline' as const,
        disabled: disabled || cell.isTruncated,
        onPress: () => onChange(withFilters(view, addFilter(view.filters, filter))),
      },
      {
        label: 'Open this row',
        icon: 'card-text-outline' as const,
        onPress: () => pushScreen('RecordDetail', record),
      },
    ];
  }

  return (
    <>
      <DataGrid
        columns={columns}
        rows={rows}
        sort={sortColumnIndex < 0 ? null : { columnIndex: sortColumnIndex, direction: view.sortDir }}
        scrollResetKey={JSON.stringify(page.view)}
        isLinkCell={(rowIndex, columnIndex) => links[rowIndex]?.[columnIndex] !== undefined}
        onHeaderPress={sortByColumn}
        onCellPress={openCell}
        onCellLongPress={(rowIndex, columnIndex) => setSelection(findCellTarget(rowIndex, columnIndex))}
        refreshControl={<PullToRefresh onRefresh={onRefresh} disabled={disabled} />}
        emptyContent={<EmptyPage page={page} disabled={disabled} onChange={onChange} />}
      />
      <CellSheet
        selection={selection}
        onClose={() => setSelection(null)}
        actions={selection ? listCellActions(selection) : []}
      />
    </>
  );
}
