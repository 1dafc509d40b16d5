import { useState } from 'react';
import { ActionSheet } from '../../components/common/ActionSheet';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useCopyText } from '../../components/common/useCopyText';
import { formatRecordAsJson, getRecordSubtitle, getRecordTitle } from '../../domain/tables/recordText';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import type { RelationDetails } from '../../types/catalog';
import type { GridCell } from '../../types/grid';
import { useShareText } from './useShareText';

interface RecordHeaderProps {
  relation: RelationDetails;
  cells: GridCell[];
  onRefresh: () => void;
}

export function RecordHeader({ relation, cells, onRefresh }: RecordHeaderProps) {
  const copyText = useCopyText();
  const shareText = useShareText();
  const pushScreen = usePushTablesScreen();
  const canRunQueries = useCanRunQueries();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const title = getRecordTitle(relation, cells);
  const subtitle = getRecordSubtitle(relation, cells);
  const partialColumnNames = relation.columns
    .filter((_, index) => cells[index]?.isTruncated)
    .map(column => column.name);
  const partialNote =
    partialColumnNames.length > 0 ? `Only part of ${partialColumnNames.join(', ')} is included.` : undefined;

  function copyRecord() {
    copyText(
      formatRecordAsJson(relation, cells),
      partialNote ? `Copied as JSON. ${partialNote}` : 'Copied as JSON',
    );
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={
          <>
            <IconButton icon="content-copy" label="Copy record" onPress={copyRecord} />
            <IconButton icon="dots-horizontal" label="Record options" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        subtitle={subtitle}
        actions={[
          {
            label: 'Share as JSON',
            description: partialNote,
            icon: 'share-variant-outline',
            tone: 'blue',
            onPress: () => shareText(formatRecordAsJson(relation, cells)),
          },
          { label: 'Refresh', icon: 'refresh', disabled: !canRunQueries, onPress: onRefresh },
          {
            label: `Browse ${relation.name}`,
            icon: 'table',
            tone: 'violet',
            onPress: () => pushScreen('TableBrowser', { schema: relation.schema, table: relation.name }),
          },
        ]}
      />
    </>
  );
}
