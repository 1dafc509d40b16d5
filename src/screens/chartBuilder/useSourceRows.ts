import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ListRowProps } from '../../components/common/ListRow';
import { RELATION_KIND_STYLES } from '../../components/tables/relationLabels';
import { useRelations } from '../../hooks/useCatalog';
import { useActiveConnection } from '../../hooks/useConnections';
import { useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { classifySql } from '../../sql/userSql/classification';
import type { RelationSummary } from '../../types/catalog';
import type { RootNavigation } from '../../types/routes/root';
import { formatCompactCount } from '../../utils/formatNumber';

type SourceRow = Pick<ListRowProps, 'subtitle' | 'icon' | 'tone' | 'onPress'> & {
  id: string;
  name: string;
};

function describeRelation({ kind, estimatedRowCount }: RelationSummary): string {
  if (estimatedRowCount === null) {
    return RELATION_KIND_STYLES[kind].label;
  }
  return estimatedRowCount === 1 ? 'About 1 row' : `About ${formatCompactCount(estimatedRowCount)} rows`;
}

/** Partitions are left out: their parent covers them. */
export function useTableRows(schema: string) {
  const navigation = useNavigation<RootNavigation>();
  const { data: relations, error, isLoading, refetch } = useRelations(schema);
  const rows = useMemo(
    () =>
      relations
        ?.filter(relation => relation.partitionOf === null)
        .map(
          (relation): SourceRow => ({
            id: relation.name,
            name: relation.name,
            subtitle: describeRelation(relation),
            icon: RELATION_KIND_STYLES[relation.kind].icon,
            tone: 'violet',
            onPress: () => navigation.push('ChartBuilder', { schema, table: relation.name }),
          }),
        ),
    [relations, navigation, schema],
  );
  return { rows, error, isLoading, refetch };
}

/** Only reads can be charted. */
export function useQueryRows(onSelect: (queryId: string) => void): SourceRow[] {
  const queries = useRecords(useRuntime().stores.savedQueries, useActiveConnection().id);
  return useMemo(
    () =>
      queries
        .filter(query => classifySql(query.sql).isRead)
        .sort((left, right) => right.updatedAt - left.updatedAt)
        .map(({ id, name }) => ({
          id,
          name,
          icon: 'code-braces',
          tone: 'blue',
          onPress: () => onSelect(id),
        })),
    [queries, onSelect],
  );
}
