import { Banner } from '../../../components/common/Banner';
import { Sheet } from '../../../components/common/Sheet';
import type { StatementStatistics } from '../../../domain/insights/statementStatistics';
import { formatPlural } from '../../../utils/formatNumber';
import { FigureCard } from '../FigureCard';
import { CopySqlButton } from './CopySqlButton';
import { SqlBlock } from './SqlBlock';
import { formatStatementTime } from './statementText';

interface StatementSheetProps {
  /** Null closes the sheet. */
  statement: StatementStatistics | null;
  onClose: () => void;
}

export function StatementSheet({ statement, onClose }: StatementSheetProps) {
  const subtitle = statement
    ? `${formatPlural(statement.callCount, 'call')} by ${statement.role} · ${formatPlural(
        statement.rowCount,
        'row',
      )}`
    : undefined;
  return (
    <Sheet isOpen={statement !== null} onClose={onClose} title="Statement" subtitle={subtitle}>
      {statement && (
        <>
          <FigureCard
            figures={[
              { label: 'Mean', text: formatStatementTime(statement.meanTimeMs) },
              { label: 'Slowest', text: formatStatementTime(statement.maxTimeMs) },
              { label: 'Total', text: formatStatementTime(statement.totalTimeMs) },
            ]}
          />
          {statement.isQueryTruncated && (
            <Banner icon="content-cut" title="Only the start of this statement is shown and copied" />
          )}
          <CopySqlButton sql={statement.query} />
          <SqlBlock sql={statement.query} />
        </>
      )}
    </Sheet>
  );
}
