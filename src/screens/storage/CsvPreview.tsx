import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { CellSheet, type CellSelection } from '../../components/grid/CellSheet';
import { DataGrid } from '../../components/grid/DataGrid';
import { MAX_CSV_COLUMN_COUNT, type CsvTable } from '../../domain/buckets/csvTable';
import { spacing } from '../../theme/tokens';
import { formatPlural } from '../../utils/formatNumber';

export function CsvPreview({ table }: { table: CsvTable }) {
  const { titleLines, columns, rows, hasMoreColumns, hasInvalidQuotes } = table;
  const [selection, setSelection] = useState<CellSelection | null>(null);
  const selectCell = useCallback(
    (rowIndex: number, columnIndex: number) =>
      setSelection({ column: columns[columnIndex]!, cell: rows[rowIndex]![columnIndex]! }),
    [columns, rows],
  );
  const columnsText = hasMoreColumns
    ? `first ${MAX_CSV_COLUMN_COUNT} columns`
    : formatPlural(columns.length, 'column');

  return (
    <>
      {hasInvalidQuotes && (
        <Banner
          title="A quotation mark is not closed"
          message="Some cells may have run together. The Text view shows the file as it is."
          style={styles.block}
        />
      )}
      {titleLines.length > 0 && (
        <AppText variant="label" numberOfLines={5} style={styles.block}>
          {titleLines.join('\n')}
        </AppText>
      )}
      <DataGrid
        columns={columns}
        rows={rows}
        onCellPress={selectCell}
        emptyContent={<EmptyState icon="table-off" tone="secondaryText" title="No rows" />}
      />
      <AppText variant="caption" color="secondaryText" style={styles.summary}>
        {formatPlural(rows.length, 'row')} · {columnsText}
      </AppText>
      <CellSheet selection={selection} onClose={() => setSelection(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  summary: { paddingVertical: spacing.md, textAlign: 'center' },
});
