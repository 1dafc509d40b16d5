import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components/common/Banner';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { isLockTimeout, type RelationSize } from '../../../domain/insights/relations';
import { formatTableName } from '../../../domain/metrics/metricIds';
import { useActiveConnection } from '../../../hooks/useConnections';
import { useRelationSizes } from '../../../hooks/useInsights';
import type { RootNavigation } from '../../../types/routes/root';
import { formatBytes } from '../../../utils/formatNumber';
import { InsightSection } from './InsightSection';
import { LegendItem } from './ProportionBar';
import { RankedRow } from './RankedRow';
import { useOpenTable } from './useOpenTable';

function getTotalBytes({ tableBytes, indexBytes }: RelationSize): number {
  return tableBytes + indexBytes;
}

function LockedTableNotice() {
  const navigation = useNavigation<RootNavigation>();
  const connectionId = useActiveConnection().id;
  return (
    <Banner
      icon="lock-clock"
      title="A table is locked"
      message="Sizes cannot be read until another session releases its lock."
      action={{
        label: 'See who',
        onPress: () => navigation.push('ChartDetail', { connectionId, chartId: 'activeConnections' }),
      }}
    />
  );
}

export function SizeInsights() {
  const query = useRelationSizes();
  const openTable = useOpenTable();
  return (
    <InsightSection
      title="Largest tables"
      subject="sizes"
      query={query}
      errorNotice={isLockTimeout(query.error) && <LockedTableNotice />}
    >
      {relations => (
        <ListGroup>
          {relations.length === 0 && (
            <ListRow
              icon="table"
              title="No tables yet"
              subtitle="PostgreSQL’s own catalogue takes up the space."
            />
          )}
          {relations.map(relation => (
            <RankedRow
              key={`${relation.schema}.${relation.name}`}
              title={formatTableName(relation)}
              valueText={formatBytes(getTotalBytes(relation))}
              segments={[
                { value: relation.tableBytes, tone: 'blue' },
                { value: relation.indexBytes, tone: 'violet' },
              ]}
              maxValue={getTotalBytes(relations[0]!)}
              onPress={() => openTable(relation)}
            >
              <LegendItem tone="blue" label={`Table ${formatBytes(relation.tableBytes)}`} />
              <LegendItem tone="violet" label={`Indexes ${formatBytes(relation.indexBytes)}`} />
            </RankedRow>
          ))}
        </ListGroup>
      )}
    </InsightSection>
  );
}
