import { useState } from 'react';
import { ListGroup } from '../../components/common/ListGroup';
import { CellSheet, type CellSelection } from '../../components/grid/CellSheet';
import { createGridColumns } from '../../components/tables/gridColumns';
import { listOutgoingLinks } from '../../domain/tables/links';
import { markPartialValue } from '../../domain/tables/recordText';
import type { RelationDetails } from '../../types/catalog';
import type { GridCell } from '../../types/grid';
import { RecordField } from './RecordField';
import { useShareText } from './useShareText';

export function RecordFields({ relation, cells }: { relation: RelationDetails; cells: GridCell[] }) {
  const shareText = useShareText();
  const [selection, setSelection] = useState<CellSelection | null>(null);

  function listActions({ text, isTruncated }: GridCell) {
    if (text === null) {
      return [];
    }
    return [
      {
        label: isTruncated ? 'Share this part' : 'Share',
        icon: 'share-variant-outline' as const,
        onPress: () => shareText(isTruncated ? markPartialValue(text) : text),
      },
    ];
  }

  return (
    <>
      <ListGroup>
        {createGridColumns(relation).map((column, index) => {
          const cell = cells[index];
          return (
            cell && (
              <RecordField
                key={column.name}
                column={column}
                cell={cell}
                isJson={relation.columns[index]?.category === 'json'}
                links={listOutgoingLinks(relation, cells, column.name)}
                onShowValue={() => setSelection({ column, cell })}
              />
            )
          );
        })}
      </ListGroup>
      <CellSheet
        selection={selection}
        onClose={() => setSelection(null)}
        actions={selection ? listActions(selection.cell) : []}
      />
    </>
  );
}
