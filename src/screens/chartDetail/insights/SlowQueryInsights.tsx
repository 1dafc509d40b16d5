import { useState } from 'react';

import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { formatValue } from '../../../domain/charts/formatValue';
import { createSqlPreview } from '../../../domain/insights/sqlPreview';
import {
  selectTopStatements,
  type StatementOrder,
  type StatementStatistics,
} from '../../../domain/insights/statementStatistics';
import { useStatementStatistics } from '../../../hooks/useInsights';
import { SLOW_QUERY_MEAN_MS } from '../../../sql/presetMetrics';
import { formatPlural } from '../../../utils/formatNumber';
import { InsightSection } from './InsightSection';
import { RankedRow } from './RankedRow';
import { StatementSheet } from './StatementSheet';
import { formatStatementTime } from './statementText';

const ORDER_OPTIONS = [
  { value: 'meanTimeMs', label: 'Mean time' },
  { value: 'totalTimeMs', label: 'Total time' },
] as const;

function describeStatement(statement: StatementStatistics, order: StatementOrder): string {
  const { callCount, meanTimeMs, totalTimeMs, databaseTimeMs } = statement;
  const otherTime =
    order === 'meanTimeMs'
      ? `${formatStatementTime(totalTimeMs)} total`
      : `${formatStatementTime(meanTimeMs)} mean`;
  const share = formatValue((100 * totalTimeMs) / databaseTimeMs, { kind: 'percent' }).text;
  return `${formatPlural(callCount, 'call')} · ${otherTime} · ${share} of query time`;
}

export function SlowQueryInsights() {
  const query = useStatementStatistics();
  const [order, setOrder] = useState<StatementOrder>('meanTimeMs');
  const [selectedStatement, setSelectedStatement] = useState<StatementStatistics | null>(null);
  return (
    <>
      <InsightSection title="Slowest statements" subject="statements" query={query}>
        {statements => (
          <>
            <SegmentedControl label="Order" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
            <ListGroup>
              {statements.length === 0 && (
                <ListRow
                  icon="timer-outline"
                  title="No statements recorded"
                  subtitle="They appear once pg_stat_statements has seen a query."
                />
              )}
              {selectTopStatements(statements, order).map((statement, _, ranking) => (
                <RankedRow
                  key={statement.id}
                  title={createSqlPreview(statement.query)}
                  titleVariant="mono"
                  valueText={formatStatementTime(statement[order])}
                  segments={[
                    {
                      value: statement[order],
                      tone: statement.meanTimeMs >= SLOW_QUERY_MEAN_MS ? 'warning' : 'secondaryText',
                    },
                  ]}
                  maxValue={ranking[0]![order]}
                  onPress={() => setSelectedStatement(statement)}
                >
                  <AppText variant="caption" color="secondaryText">
                    {describeStatement(statement, order)}
                  </AppText>
                </RankedRow>
              ))}
            </ListGroup>
          </>
        )}
      </InsightSection>
      <StatementSheet statement={selectedStatement} onClose={() => setSelectedStatement(null)} />
    </>
  );
}
