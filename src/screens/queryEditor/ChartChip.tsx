import { useState } from 'react';
import { Chip } from '../../components/common/Chip';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { PromoteSheet } from '../../components/queryCharts/PromoteSheet';
import type { RunSuccess } from '../../domain/queries/runQuery';
import { useRequireEntitlement } from '../../hooks/useEntitlement';
import type { QueryResult } from '../../types/grid';
import type { QueryEditor } from './useQueryEditor';

interface ChartChipProps {
  editor: QueryEditor;
  outcome: RunSuccess;
  result: QueryResult;
}

/** Opens the promote sheet. A chart runs the saved SQL, so the SQL of the result is saved first. */
export function ChartChip({ editor, outcome, result }: ChartChipProps) {
  const confirm = useConfirm();
  const requireEntitlement = useRequireEntitlement();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { savedQuery, values } = editor.form;
  const { sql, durationMs, finishedAt } = outcome;
  const isSqlSaved = savedQuery?.sql === sql;

  async function saveForChart(): Promise<boolean> {
    const isAllowed =
      !savedQuery ||
      (await confirm({
        title: 'Save your changes?',
        message: `A chart runs the saved version of “${savedQuery.name}”.`,
        confirmLabel: 'Save and chart',
      }));
    return isAllowed && (await editor.saveQuery()) !== null;
  }

  async function openSheet() {
    setIsSheetOpen((await requireEntitlement('charts')) && (isSqlSaved || (await saveForChart())));
  }

  return (
    <>
      <Chip
        label="Chart"
        icon="chart-line"
        disabled={!isSqlSaved && values.sql !== sql}
        onPress={openSheet}
      />
      {savedQuery && (
        <PromoteSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          savedQueryId={savedQuery.id}
          run={{ sql, result, durationMs, finishedAt }}
        />
      )}
    </>
  );
}
