import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { formatValue } from '../../../domain/charts/formatValue';
import { computeRecentCacheHitPercent } from '../../../domain/insights/cacheRatios';
import { formatTableName } from '../../../domain/metrics/metricIds';
import { computeCacheHitPercent } from '../../../domain/metrics/metricValues';
import { useDiskReads } from '../../../hooks/useInsights';
import { useRecord } from '../../../hooks/useRecords';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatBytes, formatPlural } from '../../../utils/formatNumber';
import { FigureCard } from '../FigureCard';
import { InsightSection } from './InsightSection';
import { RankedRow } from './RankedRow';
import { useOpenTable } from './useOpenTable';

function formatPercent(percent: number | null): string {
  return formatValue(percent, { kind: 'percent' }).text;
}

export function CacheInsights({ connectionId }: { connectionId: string }) {
  const snapshot = useRecord(useRuntime().stores.metricSnapshots, connectionId);
  const query = useDiskReads();
  const openTable = useOpenTable();
  return (
    <>
      {snapshot && (
        <>
          <SectionLabel>Hit ratio</SectionLabel>
          <FigureCard
            figures={[
              { label: 'Since previous sample', text: formatPercent(computeRecentCacheHitPercent(snapshot)) },
              { label: 'Cumulative', text: formatPercent(computeCacheHitPercent(snapshot.heapBlocks)) },
            ]}
          />
        </>
      )}
      <InsightSection title="Most disk reads" subject="disk reads" query={query}>
        {tables => (
          <ListGroup>
            {tables.length === 0 && (
              <ListRow
                icon="check"
                title="No disk reads"
                subtitle="No table has been read from outside the cache."
              />
            )}
            {tables.map(table => (
              <RankedRow
                key={`${table.schema}.${table.name}`}
                title={formatTableName(table)}
                valueText={formatBytes(table.readBytes)}
                segments={[{ value: table.read, tone: 'accent' }]}
                maxValue={tables[0]!.read}
                onPress={() => openTable(table)}
              >
                <AppText variant="caption" color="secondaryText">
                  {formatPlural(table.read, 'block')} · {formatPercent(computeCacheHitPercent(table))} from
                  cache
                </AppText>
              </RankedRow>
            ))}
          </ListGroup>
        )}
      </InsightSection>
    </>
  );
}
